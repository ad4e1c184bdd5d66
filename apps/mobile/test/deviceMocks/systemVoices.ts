import { Platform } from "react-native";

export function createAppleVoice(identifier: string, language: string, quality = "Default") {
  return { identifier, name: identifier.split(".").at(-1), language, quality };
}

export function createAndroidVoice(identifier: string, language: string, quality = "Default") {
  return { identifier, name: identifier, language, quality };
}

/** The first voice is the device's default, and the first English one is unsuitable. */
export const SYSTEM_VOICES = Platform.select({
  ios: [
    createAppleVoice("com.apple.voice.compact.ru-RU.Milena", "ru-RU"),
    createAppleVoice("com.apple.speech.synthesis.voice.Bubbles", "en-US"),
    createAppleVoice("com.apple.voice.compact.en-GB.Daniel", "en-GB"),
    createAppleVoice("com.apple.voice.compact.en-US.Samantha", "en-US"),
  ],
  android: [
    createAndroidVoice("ru-ru-x-dfc-local", "ru-RU"),
    createAndroidVoice("en-us-x-iob-network", "en-US"),
    createAndroidVoice("en-gb-x-gba-local", "en-GB"),
    createAndroidVoice("en-us-x-sfg-local", "en-US"),
  ],
});
