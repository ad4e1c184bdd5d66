import { router, usePathname } from "expo-router";
import { useEffect } from "react";

import { getVersePath } from "../navigation";
import { useRuntime } from "../providers/RuntimeProvider";
import { useAppStore } from "./useAppStore";

/** Opens the screens that controllers request, such as the verse of an automatic reading. */
export function useNavigationRequests(): void {
  const { stores } = useRuntime();
  const request = useAppStore("navigation", (state) => state.request);
  const isOnVerseScreen = usePathname().startsWith("/verse/");

  useEffect(() => {
    if (request === null) return;
    stores.navigation.setState({ request: null });
    if (request.screen === "today") router.dismissTo("/");
    else if (isOnVerseScreen) router.setParams({ date: request.milestone.date, index: `${request.milestone.index}` });
    else router.push(getVersePath(request.milestone));
  }, [request, isOnVerseScreen, stores]);
}
