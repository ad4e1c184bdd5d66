/** A mock of expo-speech: `jest.mock("expo-speech", () => require(".../expoSpeech"))`. */
import { Platform } from "react-native";

import { defineAsyncFunctions, phone, recordEvent, runOrDefer, startSystemTimer, systemEvents } from "./phone";

const ENGINE_START_MS = 700;
const SYNTHESIS_LATENCY_MS = 250;
const UTTERANCE_DURATION_MS = 10_000;

/** Android binds to its engine on first use. */
async function startEngine() {
  if (phone.speech.engine !== "notStarted") return;
  await new Promise<void>((resolve) => startSystemTimer(ENGINE_START_MS, resolve));
  phone.speech.engine = "ready";
}

function selectVoice({ voice: voiceId, language }) {
  const requestedVoice = phone.voices.find((voice) => voice.identifier === voiceId);
  if (requestedVoice || (voiceId && Platform.OS === "ios")) return requestedVoice;
  // Android understands only a bare language code, and falls back to the device's own voice.
  const languagePrefix = Platform.OS === "android" ? `${language}-` : language;
  return phone.voices.find((voice) => voice.language.startsWith(languagePrefix)) ?? phone.voices[0];
}

function endUtterance(callback?: () => void) {
  const utterance = phone.speech.queue.shift();
  clearTimeout(utterance.timeout);
  if (phone.speech.startedUtterances.includes(utterance)) recordEvent("speechEnd");
  runOrDefer(() => callback?.());
}

function startNextUtterance() {
  const [utterance] = phone.speech.queue;
  if (!utterance) return;
  utterance.timeout = startSystemTimer(SYNTHESIS_LATENCY_MS, () => {
    phone.speech.startedUtterances.push(utterance);
    recordEvent("speechStart");
    utterance.timeout = startSystemTimer(UTTERANCE_DURATION_MS, () => {
      endUtterance(utterance.options.onDone);
      startNextUtterance();
    });
    runOrDefer(() => utterance.options.onStart?.());
  });
}

/** An unknown voice id on iOS, and an engine that was shut down on Android, call no callback. */
export function speak(text: string, options) {
  void startEngine().then(() => {
    if (phone.speech.engine === "failing" && Platform.OS === "android") options.onError?.(new Error("Engine failed"));
    const voice = selectVoice(options);
    if (!voice || phone.speech.engine !== "ready") return;
    phone.speech.queue.push({ text, options, voice });
    if (phone.speech.queue.length === 1) startNextUtterance();
  });
}

export const { getAvailableVoicesAsync, stop } = defineAsyncFunctions({
  async getAvailableVoicesAsync() {
    await startEngine();
    if (phone.speech.engine === "shutDown") throw new Error("The engine is not bound");
    return phone.voices;
  },
  /** Misses an utterance that is waiting for the engine to start. iOS reports a stopped utterance as done. */
  stop() {
    for (const { options } of [...phone.speech.queue]) {
      endUtterance(Platform.OS === "ios" ? options.onDone : options.onStopped);
    }
  },
});

systemEvents.on("activityDestroyed", () => {
  phone.speech.engine = "shutDown";
});
