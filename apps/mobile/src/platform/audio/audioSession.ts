import { Platform } from "react-native";

import type { AudioSession } from "../../services/audioSession";
import type { Clock } from "../../services/clock";
import type { Logger } from "../../services/services";
import { createAndroidAudioSession } from "./androidAudioSession";
import { createIosAudioSession } from "./iosAudioSession";

export function createAudioSession(clock: Clock, logger: Logger): AudioSession {
  return Platform.OS === "android" ? createAndroidAudioSession(clock, logger) : createIosAudioSession(clock, logger);
}
