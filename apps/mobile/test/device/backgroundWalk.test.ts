import { Platform } from "react-native";

import { createAudioSession } from "../../src/platform/audio/audioSession";
import { createClock } from "../../src/platform/clock";
import { createSpeechEngine } from "../../src/platform/speech/speechEngine";
import { createStepSource } from "../../src/platform/steps/stepSource";
import { selectToday } from "../../src/stores/daySelectors";
import { describeOnPlatform } from "../deviceMocks/describeOnPlatform";
import { getEventTypes, phone, resetPhone, waitUntilSettled } from "../deviceMocks/phone";
import * as user from "../deviceMocks/phoneActions";
import { launchApp, START_TIME } from "../testRuntime";

jest.mock("expo-audio", () => require("../deviceMocks/expoAudio"));
jest.mock("expo-localization", () => ({ getLocales: () => [{ languageTag: "en-US" }] }));
jest.mock("expo-sensors", () => require("../deviceMocks/expoSensors"));
jest.mock("expo-speech", () => require("../deviceMocks/expoSpeech"));
jest.mock("../../modules/audio-runtime", () => require("../deviceMocks/audioRuntime"));
jest.mock("../../modules/step-counter", () => require("../deviceMocks/stepCounter"));

const VERSE_EVENTS = ["audioDuck", "chime", "speechStart", "speechEnd", "audioRestore"];

let app;
let logError;

beforeEach(() => {
  resetPhone(START_TIME);
  logError = jest.fn();
});

afterEach(() => expect(logError).not.toHaveBeenCalled());

/** Runs the real controllers over the real adapters. The goal is 1,000 steps, so a quarter is 250. */
async function launchOnPhone() {
  const clock = createClock();
  const logger = { logError };
  const services = {
    audioSession: createAudioSession(clock, logger),
    clock,
    logger,
    speechEngine: createSpeechEngine(),
    stepSource: createStepSource(logger),
  };
  const settings = { goalSteps: 1_000, silenceSec: 30 };
  app = await waitUntilSettled(launchApp({ scenario: "plus", settings, services }));
}

function setScreenLocked(isLocked) {
  if (isLocked) user.lockScreen();
  else user.unlockScreen();
  app.appLifecycle.setInForeground(!isLocked);
}

async function startBackgroundWalk() {
  await launchOnPhone();
  await waitUntilSettled(app.runtime.walk.beginWalk());
  await jest.advanceTimersByTimeAsync(1_000);
  setScreenLocked(true);
}

async function walkUntilSpeechStarts() {
  for (let stepCount = 0; phone.events.at(-1)?.type !== "speechStart"; stepCount += 2) {
    if (stepCount > 300) throw new Error(`Speech did not start within ${stepCount} steps`);
    await user.walkSteps(2);
  }
}

function getWalkPhase() {
  return app.runtime.stores.walks.getState().activeWalk.phase;
}

function getSpokenFlags() {
  return selectToday(app.runtime.stores.days.getState()).milestones.map((milestone) => milestone.spoken);
}

function getIntervalMs(startType, endType) {
  const getTimestampMs = (type) => phone.events.find((event) => event.type === type).timestampMs;
  return getTimestampMs(endType) - getTimestampMs(startType);
}

async function expectAudioReleased() {
  await jest.advanceTimersByTimeAsync(3_000);
  expect(phone).toMatchObject({
    music: "playing",
    players: new Set(),
    speech: { queue: [] },
    ios: { isSessionActive: false, backgroundTaskIds: new Set() },
    android: { hasFocus: false, isServiceRunning: false },
  });
}

describe("a walk with the screen locked", () => {
  beforeEach(startBackgroundWalk);

  it("reads all four quarters over other audio", async () => {
    await user.walkSteps(1_100);

    expect(getEventTypes()).toEqual([...VERSE_EVENTS, ...VERSE_EVENTS, ...VERSE_EVENTS, ...VERSE_EVENTS]);
    expect(getSpokenFlags()).toEqual([true, true, true, true]);
  });

  it("keeps other audio ducked for the 30 seconds of silence", async () => {
    await user.walkSteps(400);

    expect(Math.round(getIntervalMs("speechEnd", "audioRestore") / 1_000)).toBe(30);
  });

  it("releases the audio when it ends during a verse", async () => {
    await walkUntilSpeechStarts();
    setScreenLocked(false);

    app.runtime.walk.endWalk();

    await expectAudioReleased();
  });

  it("pauses after 30 minutes without a step", async () => {
    await jest.advanceTimersByTimeAsync(31 * 60_000);

    await expectAudioReleased();
    expect(getWalkPhase()).toMatchObject({ state: "paused", cause: "inactivity" });
  });

  describe.each([
    ["a call", user.startCall, "interruption"],
    ["headphone removal", user.removeHeadphones, "headphonesRemoved"],
  ])("%s", (_description, interruptAudio, expectedCause) => {
    it.each([
      ["between verses", () => user.walkSteps(100)],
      ["during a verse", walkUntilSpeechStarts],
      ["during the silence", () => user.walkSteps(310)],
    ])("pauses the walk %s", async (_phase, reachPhase) => {
      await reachPhase();

      interruptAudio();

      await expectAudioReleased();
      expect(getWalkPhase()).toMatchObject({ state: "paused", cause: expectedCause });
    });

    it("leaves the interrupted verse unspoken", async () => {
      await walkUntilSpeechStarts();

      interruptAudio();
      await user.walkSteps(100);

      expect(getSpokenFlags()).toEqual([false, false, false, false]);
    });

    it("does not stop a resumed walk from reading all four quarters", async () => {
      await walkUntilSpeechStarts();
      interruptAudio();
      await user.walkSteps(300);
      user.endCall();

      setScreenLocked(false);
      await waitUntilSettled(app.runtime.walk.resumeWalk());
      await jest.advanceTimersByTimeAsync(1_000);
      setScreenLocked(true);
      await user.walkSteps(600);

      expect(getSpokenFlags()).toEqual([true, true, true, true]);
      expect(phone.music).toBe("playing");
    });
  });
});

describe("a reading outside a walk", () => {
  beforeEach(launchOnPhone);

  it("plays the unsealed verse without stopping other audio", async () => {
    await user.walkSteps(300);

    // On iOS an automatic reading mixes, so that it obeys the silent switch.
    expect(getEventTypes()).toEqual(Platform.OS === "ios" ? ["chime", "speechStart", "speechEnd"] : VERSE_EVENTS);
    await expectAudioReleased();
  });

  it("stops for a call", async () => {
    await walkUntilSpeechStarts();

    user.startCall();

    await expectAudioReleased();
  });

  it("waits for a tap when the phone was muted after launch", async () => {
    phone.volume = 0;

    await user.walkSteps(300);

    expect(app.runtime.stores.playback.getState().unheard).toMatchObject({ cause: "muted" });
  });

  it("plays on a tap once the volume is raised", async () => {
    phone.volume = 0;
    phone.ios.sessionVolume = 0;
    await user.walkSteps(300);
    const { verse } = app.runtime.stores.playback.getState().unheard;

    phone.volume = 0.5;

    expect(await waitUntilSettled(app.runtime.playback.playVerse(verse))).toBe("completed");
  });
});

describeOnPlatform("android", () => {
  it("reads all four quarters without Google Play services", async () => {
    phone.android.hasPlayServices = false;
    await startBackgroundWalk();

    await user.walkSteps(1_100);

    expect(getSpokenFlags()).toEqual([true, true, true, true]);
  });

  it("releases the audio when the app is swiped away during a verse", async () => {
    await startBackgroundWalk();
    await walkUntilSpeechStarts();

    user.destroyActivity();

    await expectAudioReleased();
  });
});
