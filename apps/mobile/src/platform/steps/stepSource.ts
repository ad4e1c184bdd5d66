import { Platform } from "react-native";

import type { Logger } from "../../services/services";
import type { StepSource } from "../../services/stepSource";
import { createAndroidStepSource } from "./androidStepSource";
import { createIosStepSource } from "./iosStepSource";

export function createStepSource(logger: Logger): StepSource {
  return Platform.OS === "android" ? createAndroidStepSource(logger) : createIosStepSource();
}
