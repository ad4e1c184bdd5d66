import { Platform } from "react-native";

import { describeOnPlatform } from "../../../test/deviceMocks/describeOnPlatform";
import { phone, resetPhone, waitUntilSettled } from "../../../test/deviceMocks/phone";
import { createSpeechEngine } from "./speechEngine";

jest.mock("expo-localization", () => ({ getLocales: () => [{ languageTag: "ru-RU" }] }));
jest.mock("expo-speech", () => require("../../../test/deviceMocks/expoSpeech"));

const US_VOICE_ID = Platform.select({ ios: "com.apple.voice.compact.en-US.Samantha", android: "en-us-x-sfg-local" });
const UK_VOICE_ID = Platform.select({ ios: "com.apple.voice.compact.en-GB.Daniel", android: "en-gb-x-gba-local" });

let speechEngine;

beforeEach(() => {
  resetPhone();
  speechEngine = createSpeechEngine();
});

/** Returns the list to which the name of each callback is appended when it is called. */
function speakSample(overrides = {}) {
  const callbackNames = [];
  speechEngine.speak({
    text: "Sample text",
    voiceId: null,
    rate: 1,
    onStart: () => callbackNames.push("onStart"),
    onDone: () => callbackNames.push("onDone"),
    onError: () => callbackNames.push("onError"),
    ...overrides,
  });
  return callbackNames;
}

it("does not start the engine when it is created", () => {
  expect(jest.getTimerCount()).toBe(0);
});

it("lists the English offline voices", async () => {
  const voices = await waitUntilSettled(speechEngine.getVoices());

  expect(voices.map((voice) => voice.id)).toEqual([US_VOICE_ID, UK_VOICE_ID]);
});

it("defaults to an English offline voice on a device set to Russian", async () => {
  speakSample();
  await jest.runAllTimersAsync();

  expect(phone.speech.startedUtterances).toMatchObject([{ voice: { identifier: US_VOICE_ID } }]);
});

it("passes the utterance's settings to the engine", async () => {
  speakSample({ voiceId: UK_VOICE_ID, rate: 0.8 });
  await jest.runAllTimersAsync();

  expect(phone.speech.startedUtterances).toMatchObject([
    {
      text: "Sample text",
      voice: { identifier: UK_VOICE_ID },
      options: { rate: 0.8, useApplicationAudioSession: true },
    },
  ]);
});

it("reports the progress of an utterance", async () => {
  const callbackNames = speakSample();
  await jest.runAllTimersAsync();

  expect(callbackNames).toEqual(["onStart", "onDone"]);
});

it("fails instead of reading English with another language's voice", async () => {
  phone.voices = phone.voices.filter((voice) => voice.language === "ru-RU");

  const callbackNames = speakSample();
  await jest.runAllTimersAsync();

  expect(callbackNames).toEqual(["onError"]);
});

it("speaks again after the voice list failed once", async () => {
  phone.failureCounts.getAvailableVoicesAsync = 1;
  const firstCallbackNames = speakSample();
  await jest.runAllTimersAsync();

  const secondCallbackNames = speakSample();
  await jest.runAllTimersAsync();

  expect([firstCallbackNames, secondCallbackNames]).toEqual([["onError"], ["onStart", "onDone"]]);
});

it("stops an utterance in progress", async () => {
  speakSample();
  await jest.advanceTimersByTimeAsync(2_000);

  await waitUntilSettled(speechEngine.stop());

  expect(phone.speech.queue).toEqual([]);
});

it("cancels an utterance that is waiting for the engine to start", async () => {
  speakSample();

  await waitUntilSettled(speechEngine.stop());
  await jest.runAllTimersAsync();

  expect(phone.speech.startedUtterances).toEqual([]);
});

describeOnPlatform("android", () => {
  it("stays in English when the voice id is unknown", async () => {
    speakSample({ voiceId: "uninstalled-voice" });
    await jest.runAllTimersAsync();

    expect(phone.speech.startedUtterances).toMatchObject([{ voice: { language: "en-US" } }]);
  });

  it("reports an engine error", async () => {
    phone.speech.engine = "failing";

    const callbackNames = speakSample();
    await jest.runAllTimersAsync();

    expect(callbackNames).toEqual(["onError"]);
  });
});
