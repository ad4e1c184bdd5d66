import { createAudioSessionDriver } from "../../../test/deviceMocks/audioSessionDriver";
import { describeOnPlatform } from "../../../test/deviceMocks/describeOnPlatform";
import { getEventTypes, phone } from "../../../test/deviceMocks/phone";
import {
  destroyActivity,
  endCall,
  lockScreen,
  removeHeadphones,
  startCall,
  takeAudioFocus,
} from "../../../test/deviceMocks/phoneActions";

jest.mock("expo-audio", () => require("../../../test/deviceMocks/expoAudio"));
jest.mock("../../../modules/audio-runtime", () => require("../../../test/deviceMocks/audioRuntime"));

let causes;
let session;
let unsubscribe;

beforeEach(() => {
  causes = [];
  session = createAudioSessionDriver();
  unsubscribe = session.addInterruptionListener((cause) => causes.push(cause));
});

it("reports headphone removal once to each listener", () => {
  session.addInterruptionListener((cause) => causes.push(cause));

  removeHeadphones();

  expect(causes).toEqual(["headphonesRemoved", "headphonesRemoved"]);
});

it("removes its native listeners with the last listener", () => {
  unsubscribe();

  expect(phone.moduleEvents.eventNames()).toEqual([]);
});

it("reports a call during a reading", async () => {
  await session.duckOtherAudio("tap");

  startCall();

  expect(causes).toEqual(["interruption"]);
});

it.each(["telephone", "voip"])("reports a %s call between the verses of a walk", async (call) => {
  await session.startBackgroundSession();
  lockScreen();
  await jest.advanceTimersByTimeAsync(5_500);

  startCall(call);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(causes).toEqual(["interruption"]);
});

it("does not duck other audio again when the call ends", async () => {
  await session.duckOtherAudio("tap");
  startCall();
  await session.restoreOtherAudio();

  endCall();

  expect(phone.music).toBe("playing");
});

describeOnPlatform("android", () => {
  it.each([
    ["gain", ["interruption"]],
    ["transient", ["interruption"]],
    ["transientMayDuck", []],
  ])("reports another app's %s focus request during a reading as %j", async (requestType, expectedCauses) => {
    await session.duckOtherAudio("tap");

    takeAudioFocus(requestType);

    expect(causes).toEqual(expectedCauses);
  });

  it("ducks music that the user starts during a walk's verse", async () => {
    await session.startBackgroundSession();
    await session.duckOtherAudio("walk");

    takeAudioFocus("gain");
    await jest.advanceTimersByTimeAsync(100);

    expect([phone.music, causes]).toEqual(["ducked", []]);
  });

  it.each(["telephone", "voip"])("refuses a reading during a %s call, without changing its audio", async (call) => {
    startCall(call);

    await expect(session.duckOtherAudio("automatic")).rejects.toThrow("A call is in progress");

    expect(getEventTypes()).toEqual([]);
  });

  it("reports refused focus as an interruption", async () => {
    lockScreen();

    await expect(session.duckOtherAudio("tap")).rejects.toThrow("Audio focus was refused");

    expect(causes).toEqual(["interruption"]);
  });

  it("keeps polling for calls after a failed query", async () => {
    phone.failureCounts.getAudioManagerModeAsync = 1;
    await session.startBackgroundSession();

    startCall();
    await jest.advanceTimersByTimeAsync(1_500);

    expect([session.loggedOperations, causes]).toEqual([["detectCall"], ["interruption"]]);
  });

  it("reports a destroyed activity as an interruption", () => {
    destroyActivity();

    expect(causes).toEqual(["interruption"]);
  });
});
