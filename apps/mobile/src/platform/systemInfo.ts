import type { Day } from "date-fns";
import Constants from "expo-constants";
import { openSettings } from "expo-linking";
import { getCalendars, Weekday } from "expo-localization";

import type { SystemInfo } from "../services/services";

export function createSystemInfo(): SystemInfo {
  return {
    appVersion: Constants.expoConfig?.version ?? "",
    // expo-localization numbers the weekdays from 1, and date-fns from 0.
    getFirstWeekday: () => ((getCalendars()[0].firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY) as Day,
    uses24HourClock: () => getCalendars()[0].uses24hourClock ?? false,
    openSettings,
  };
}
