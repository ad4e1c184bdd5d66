import { useEffect, useState } from "react";

import { useRuntime } from "../providers/RuntimeProvider";
import { useAppStore } from "./useAppStore";

/** Returns the time, refreshed every `intervalMs` while the app is in the foreground. */
export function useCurrentTimeMs(intervalMs: number): number {
  const { clock } = useRuntime().services;
  const isInForeground = useAppStore("status", (state) => state.isInForeground);
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());

  useEffect(() => {
    if (!isInForeground) return;
    let cancelTimer = clock.startTimer(0, refreshTime);
    function refreshTime(): void {
      setTimeMs(clock.getTimeMs());
      cancelTimer = clock.startTimer(intervalMs, refreshTime);
    }
    return () => cancelTimer();
  }, [clock, intervalMs, isInForeground]);

  return timeMs;
}
