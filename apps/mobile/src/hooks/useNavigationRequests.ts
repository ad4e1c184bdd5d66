import { router, usePathname } from "expo-router";
import { useEffect } from "react";

import { getVersePath } from "../navigation";
import { useRuntime } from "../providers/RuntimeProvider";
import { useAppStore } from "./useAppStore";

/** Opens the screens that controllers request, such as the verse of an automatic reading. */
export function useNavigationRequests(): void {
  const { stores } = useRuntime();
  const request = useAppStore("navigation", (state) => state.request);
  // On iOS, a new modal screen would dismiss the file picker without settling its promise.
  const isPickingFile = useAppStore("status", (state) => state.isPickingFile);
  const isOnVerseScreen = usePathname().startsWith("/verse/");

  useEffect(() => {
    if (request === null || isPickingFile) return;
    stores.navigation.setState({ request: null });
    if (request.screen === "today") router.navigate("/today");
    else if (isOnVerseScreen) router.setParams({ date: request.milestone.date, index: `${request.milestone.index}` });
    else router.navigate(getVersePath(request.milestone));
  }, [request, isPickingFile, isOnVerseScreen, stores]);
}
