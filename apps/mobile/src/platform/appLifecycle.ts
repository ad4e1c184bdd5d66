import { AppState, type AppStateStatus } from "react-native";

import type { AppLifecycle } from "../services/services";

// iOS is "inactive" behind a system prompt. Android has no such state: a paused activity is "background".
function isForegroundStatus(status: AppStateStatus): boolean {
  return status === "active" || status === "inactive";
}

/**
 * A headless run starts in "background" and stays there. A launch by the user can start there too, when JavaScript
 * loads before the activity resumes or the scene activates; a change event follows.
 */
export function createAppLifecycle(): AppLifecycle {
  function isInForeground(): boolean {
    return isForegroundStatus(AppState.currentState);
  }

  return {
    isInForeground,
    addChangeListener(listener) {
      let wasInForeground = isInForeground();
      const subscription = AppState.addEventListener("change", (status) => {
        const isNowInForeground = isForegroundStatus(status);
        if (isNowInForeground === wasInForeground) return;
        wasInForeground = isNowInForeground;
        listener(isNowInForeground);
      });
      return () => subscription.remove();
    },
  };
}
