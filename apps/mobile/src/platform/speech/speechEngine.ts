import { getLocales } from "expo-localization";
import * as Speech from "expo-speech";
import { Platform } from "react-native";

import type { SpeechEngine, Utterance, Voice } from "../../services/speechEngine";
import { selectVoices } from "./selectVoices";

// On Android, expo-speech reads "en-US" as an unknown language and falls back to the device locale.
const LANGUAGE = Platform.OS === "android" ? "en" : "en-US";

export function createSpeechEngine(): SpeechEngine {
  let defaultVoice: Voice | undefined;
  let latestUtterance: Utterance | null = null;

  async function getVoices(): Promise<Voice[]> {
    const voices = selectVoices(await Speech.getAvailableVoicesAsync(), getLocales()[0].languageTag);
    defaultVoice = voices[0];
    return voices;
  }

  async function startUtterance(utterance: Utterance): Promise<void> {
    // Listing the voices also waits for Android's engine to start. `stop` cannot cancel speech queued before that.
    if (defaultVoice === undefined) await getVoices();
    if (utterance !== latestUtterance) return;
    if (defaultVoice === undefined) throw new Error("The speech engine has no English offline voice");

    Speech.speak(utterance.text, {
      language: LANGUAGE,
      // The system's own default can be a network or novelty voice.
      voice: utterance.voiceId ?? defaultVoice.id,
      rate: utterance.rate,
      useApplicationAudioSession: true,
      onStart: utterance.onStart,
      onDone: utterance.onDone,
      onError: utterance.onError,
    });
  }

  return {
    getVoices,
    speak(utterance) {
      latestUtterance = utterance;
      startUtterance(utterance).catch(utterance.onError);
    },
    stop() {
      latestUtterance = null;
      return Speech.stop();
    },
  };
}
