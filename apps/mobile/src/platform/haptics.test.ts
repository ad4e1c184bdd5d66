import { notificationAsync, performAndroidHapticsAsync, selectionAsync } from "expo-haptics";
import { Platform } from "react-native";

import { createHaptics } from "./haptics";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

const logger = { logError: jest.fn() };
const haptics = createHaptics(logger);

if (Platform.OS === "ios") {
  it("plays the success notification feedback", () => {
    haptics.playSuccess();

    expect(notificationAsync).toHaveBeenLastCalledWith("success");
  });

  it("plays the selection feedback", () => {
    haptics.playSelection();

    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });
} else {
  it.each([
    [30, "confirm"],
    [29, "long-press"],
  ])("plays success on API level %i as %s", (apiLevel, expectedType) => {
    jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);

    haptics.playSuccess();

    expect(performAndroidHapticsAsync).toHaveBeenLastCalledWith(expectedType);
  });

  it("plays a selection as a clock tick", () => {
    haptics.playSelection();

    expect(performAndroidHapticsAsync).toHaveBeenLastCalledWith("clock-tick");
  });
}

it("logs a failure", async () => {
  const error = new Error("HapticsNotSupportedException");
  jest.mocked(Platform.OS === "ios" ? notificationAsync : performAndroidHapticsAsync).mockRejectedValueOnce(error);

  haptics.playSuccess();
  await new Promise(setImmediate);

  expect(logger.logError).toHaveBeenCalledWith("haptics.playSuccess", error);
});
