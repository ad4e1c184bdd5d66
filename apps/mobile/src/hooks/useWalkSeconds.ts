import type { Walk } from "@lampway/core";

import { useAppStore } from "./useAppStore";
import { useCurrentTimeMs } from "./useCurrentTimeMs";

/** Under a second, so that timer drift never makes a displayed clock skip a figure. */
const REFRESH_INTERVAL_MS = 250;

/** Returns a time of the active walk in seconds, computed from the walk's timestamps as the clock advances. */
export function useWalkSeconds(getMilliseconds: (walk: Walk, nowMs: number) => number): number {
  const nowMs = useCurrentTimeMs(REFRESH_INTERVAL_MS);
  return useAppStore("walks", ({ activeWalk }) =>
    activeWalk ? Math.round(getMilliseconds(activeWalk, nowMs) / 1000) : 0,
  );
}
