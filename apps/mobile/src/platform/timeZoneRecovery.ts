import { reloadAppAsync } from "expo";
import { getCalendars } from "expo-localization";

import type { Runtime } from "../controllers/runtime";

/**
 * Hermes caches the UTC offset and React Native never resets that cache, so `Date` ignores a time-zone change.
 * A reload creates a new engine. It would also end a walk, so it waits for a foreground event without one.
 */
export function registerTimeZoneRecovery({ services, stores }: Runtime): void {
  const launchTimeZone = getCalendars()[0].timeZone;
  services.appLifecycle.addChangeListener((isInForeground) => {
    if (!isInForeground || stores.walks.getState().activeWalk !== null) return;
    if (getCalendars()[0].timeZone === launchTimeZone) return;
    reloadAppAsync("Apply the new time zone").catch((error: unknown) => services.logger.logError("reloadApp", error));
  });
}
