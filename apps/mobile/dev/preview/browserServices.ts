import type { Day } from "date-fns";

import { createLogger } from "../../src/platform/logger";
import { createRandomSource } from "../../src/platform/randomSource";
import { createSharing } from "../../src/platform/sharing";
import { createSpeechEngine } from "../../src/platform/speech/speechEngine";
import { createSystemInfo } from "../../src/platform/systemInfo";
import type { Services } from "../../src/services/services";
import type { SpeechEngine } from "../../src/services/speechEngine";
import type { DeviceStore } from "../standIns/deviceState";
import type { EventLog } from "../standIns/eventLog";
import { createSilentSpeechEngine } from "../standIns/fakeSpeechEngine";
import type { StandIns } from "../standIns/standIns";
import { timeoutClock } from "../standIns/timeoutClock";
import { browserFileTransfer } from "./browserFileTransfer";
import { BrowserTimePicker } from "./BrowserTimePicker";

const SILENT_UTTERANCE_MS = 4_000;

/** Speaks aloud when the browser has an English voice of its own. A browser loads its voices after the page. */
export function createBrowserSpeechEngine(device: DeviceStore): SpeechEngine {
  const realEngine = createSpeechEngine();
  const silentEngine = createSilentSpeechEngine(device, timeoutClock, ({ rate }) => SILENT_UTTERANCE_MS / rate);
  const getEngine = (): SpeechEngine =>
    speechSynthesis.getVoices().some((voice) => voice.localService && voice.lang.startsWith("en"))
      ? realEngine
      : silentEngine;

  return {
    getVoices: () => getEngine().getVoices(),
    speak: (utterance) => getEngine().speak(utterance),
    stop: () => getEngine().stop(),
  };
}

/** expo-localization reads the `weekInfo` property, which browsers have replaced with this method. Sunday is 7 there. */
function getFirstWeekday(): Day {
  const locale: Intl.Locale & { getWeekInfo?(): { firstDay: number } } = new Intl.Locale(
    new Intl.DateTimeFormat().resolvedOptions().locale,
  );
  return ((locale.getWeekInfo?.().firstDay ?? 7) % 7) as Day;
}

type BrowserServices = Pick<
  Services,
  "audioSession" | "fileTransfer" | "logger" | "random" | "sharing" | "system" | "TimePicker"
>;

export function createBrowserServices({ audioSession, sharing }: StandIns, log: EventLog): BrowserServices {
  const chime = new Audio(require("../../assets/sounds/chime.wav"));

  function playChime(): Promise<void> {
    chime.play().catch((error) => console.info("The browser did not play the chime.", error));
    return audioSession.playChime();
  }

  return {
    audioSession: { ...audioSession, playChime },
    fileTransfer: browserFileTransfer,
    logger: createLogger(),
    random: createRandomSource(),
    sharing: { ...sharing, copyText: createSharing().copyText },
    system: { ...createSystemInfo(), getFirstWeekday, openSettings: async () => log.addEvent("openSettings") },
    TimePicker: BrowserTimePicker,
  };
}
