import { reloadAppAsync } from "expo";
import { Platform } from "react-native";

import { getAndroidAudioRuntime } from "../../../modules/audio-runtime";
import type { Services } from "../../services/services";

/**
 * expo-speech shuts its engine down when the Android activity is destroyed, and never restarts it. The process can
 * outlive the activity, so the next activity would have no speech. A reload creates every native module again.
 */
export function registerSpeechRecovery({ appLifecycle, logger }: Pick<Services, "appLifecycle" | "logger">): void {
  if (Platform.OS !== "android") return;

  let isEngineShutDown = false;
  getAndroidAudioRuntime().addListener("onActivityDestroyed", () => {
    isEngineShutDown = true;
  });
  appLifecycle.addChangeListener((isInForeground) => {
    if (!isInForeground || !isEngineShutDown) return;
    reloadAppAsync("Restart the speech engine").catch((error: unknown) => logger.logError("reloadApp", error));
  });
}
