import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from "expo-haptics";
import { Platform } from "react-native";

import type { Haptics, Logger } from "../services/services";

const CONFIRM_MIN_API_LEVEL = 30;

// On Android, `notificationAsync` and `selectionAsync` drive the raw vibrator, which expo-haptics advises against.
function performSuccessFeedback(): Promise<void> {
  if (Platform.OS !== "android") return notificationAsync(NotificationFeedbackType.Success);
  return performAndroidHapticsAsync(
    Platform.Version >= CONFIRM_MIN_API_LEVEL ? AndroidHaptics.Confirm : AndroidHaptics.Long_Press,
  );
}

function performSelectionFeedback(): Promise<void> {
  return Platform.OS === "android" ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick) : selectionAsync();
}

export function createHaptics(logger: Logger): Haptics {
  return {
    playSuccess() {
      performSuccessFeedback().catch((error: unknown) => logger.logError("haptics.playSuccess", error));
    },
    playSelection() {
      performSelectionFeedback().catch((error: unknown) => logger.logError("haptics.playSelection", error));
    },
  };
}
