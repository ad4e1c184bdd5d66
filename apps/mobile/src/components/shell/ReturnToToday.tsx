import { router } from "expo-router";
import { useEffect } from "react";

/** Closes every screen above the tabs. A `Redirect` would put a second copy of the tabs on the stack. */
export function ReturnToToday(): null {
  useEffect(() => {
    router.dismissTo("/");
  }, []);
  return null;
}
