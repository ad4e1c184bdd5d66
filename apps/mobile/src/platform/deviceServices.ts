import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Services } from "../services/services";
import { createAppLifecycle } from "./appLifecycle";
import { createAudioSession } from "./audio/audioSession";
import { createBilling } from "./billing/billing";
import { createClock } from "./clock";
import { DeviceTimePicker } from "./DeviceTimePicker";
import { createFileTransfer } from "./fileTransfer";
import { createHaptics } from "./haptics";
import { createKeepAwake } from "./keepAwake";
import { createLogger } from "./logger";
import { createNotifier } from "./notifier";
import { createRandomSource } from "./randomSource";
import { createSharing } from "./sharing";
import { createSpeechEngine } from "./speech/speechEngine";
import { createStepSource } from "./steps/stepSource";
import { createSystemInfo } from "./systemInfo";
import { createWidgetPublisher } from "./widgets/widgetPublisher";

export function createDeviceServices(): Services {
  const clock = createClock();
  const logger = createLogger();
  return {
    appLifecycle: createAppLifecycle(),
    audioSession: createAudioSession(clock, logger),
    billing: createBilling(clock, logger),
    clock,
    fileTransfer: createFileTransfer(),
    haptics: createHaptics(logger),
    keepAwake: createKeepAwake(logger),
    logger,
    notifier: createNotifier(),
    random: createRandomSource(),
    sharing: createSharing(),
    speechEngine: createSpeechEngine(),
    stepSource: createStepSource(logger),
    storage: AsyncStorage,
    system: createSystemInfo(),
    TimePicker: DeviceTimePicker,
    widgetPublisher: createWidgetPublisher(),
  };
}
