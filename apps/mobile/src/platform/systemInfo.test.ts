import { getCalendars } from "expo-localization";
import { Linking } from "react-native";

import { createSystemInfo } from "./systemInfo";

jest.mock("expo-constants", () => ({ expoConfig: { version: "1.2.3" } }));
jest.mock("expo-localization", () => ({ ...jest.requireActual("expo-localization"), getCalendars: jest.fn() }));

const systemInfo = createSystemInfo();

function setCalendar(calendar) {
  jest.mocked(getCalendars).mockReturnValue([calendar]);
}

it("reads the version from the app configuration", () => {
  expect(systemInfo.appVersion).toBe("1.2.3");
});

it.each([
  [1, 0],
  [2, 1],
  [7, 6],
  [null, 0],
])("converts firstWeekday %s to day index %i", (firstWeekday, expectedDayIndex) => {
  setCalendar({ firstWeekday });

  expect(systemInfo.getFirstWeekday()).toBe(expectedDayIndex);
});

it.each([
  [true, true],
  [false, false],
  [null, false],
])("converts uses24hourClock %s to %s", (uses24hourClock, expectedValue) => {
  setCalendar({ uses24hourClock });

  expect(systemInfo.uses24HourClock()).toBe(expectedValue);
});

it("opens the system settings", async () => {
  await systemInfo.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
