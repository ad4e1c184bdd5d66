import { createAudioSessionDriver } from "../../../test/deviceMocks/audioSessionDriver";
import { describeOnPlatform } from "../../../test/deviceMocks/describeOnPlatform";
import { getEventTypes, phone } from "../../../test/deviceMocks/phone";
import { lockScreen } from "../../../test/deviceMocks/phoneActions";
import { createClock } from "../clock";

jest.mock("expo-audio", () => require("../../../test/deviceMocks/expoAudio"));
jest.mock("../../../modules/audio-runtime", () => require("../../../test/deviceMocks/audioRuntime"));

let session;

beforeEach(() => {
  session = createAudioSessionDriver();
});

/** Locks the screen, and returns whether a one-minute timer still fires. */
async function canRunInBackground() {
  lockScreen();
  const onElapsed = jest.fn();
  createClock().startTimer(60_000, onElapsed);
  await jest.advanceTimersByTimeAsync(60_000);
  return onElapsed.mock.calls.length === 1;
}

it("keeps the app running with the screen locked", async () => {
  await session.startBackgroundSession();

  expect(await canRunInBackground()).toBe(true);
});

it("leaves other audio alone between verses", async () => {
  await session.startBackgroundSession();
  await session.stopBackgroundSession();

  expect(getEventTypes()).toEqual([]);
});

it("lets the system suspend the app once it is stopped", async () => {
  await session.startBackgroundSession();

  await session.stopBackgroundSession();

  expect(await canRunInBackground()).toBe(false);
});

it("holds no timer, player or background task once it is stopped", async () => {
  await session.startBackgroundSession();

  await session.stopBackgroundSession();
  await jest.advanceTimersByTimeAsync(2_010);

  expect([jest.getTimerCount(), phone.players.size, phone.ios.backgroundTaskIds.size]).toEqual([0, 0, 0]);
});

it.each(["walk", "tap", "automatic"])("outlasts a reading with the trigger %s", async (trigger) => {
  await session.startBackgroundSession();
  lockScreen();
  await jest.advanceTimersByTimeAsync(10_000);

  await session.duckOtherAudio(trigger);
  await jest.advanceTimersByTimeAsync(40_000);
  await session.restoreOtherAudio();

  expect(getEventTypes()).toEqual(["audioDuck", "audioRestore"]);
  expect(await canRunInBackground()).toBe(true);
});

it("does not end the ducking of a reading that it overlaps", async () => {
  await session.duckOtherAudio("tap");

  await session.startBackgroundSession();
  await session.stopBackgroundSession();

  expect(getEventTypes()).toEqual(["audioDuck"]);
});

describeOnPlatform("ios", () => {
  it.each(["setAudioModeAsync", "play"])("returns to mixing when %s fails during a duck", async (functionName) => {
    await session.startBackgroundSession();
    phone.failureCounts[functionName] = 1;

    await expect(session.duckOtherAudio("walk")).rejects.toThrow();

    expect([phone.music, await canRunInBackground()]).toEqual(["playing", true]);
  });

  it.each(["setAudioModeAsync", "play"])("returns to mixing when %s fails during a restore", async (functionName) => {
    await session.startBackgroundSession();
    await session.duckOtherAudio("walk");
    phone.failureCounts[functionName] = 1;

    await expect(session.restoreOtherAudio()).rejects.toThrow();

    expect([phone.music, await canRunInBackground()]).toEqual(["playing", true]);
  });

  it("reports an interruption when the loop cannot restart", async () => {
    const listener = jest.fn();
    session.addInterruptionListener(listener);
    await session.startBackgroundSession();
    phone.failureCounts.play = Infinity;

    await expect(session.duckOtherAudio("walk")).rejects.toThrow();

    expect(listener.mock.calls).toEqual([["interruption"]]);
  });

  it("deactivates the session when the loop cannot start", async () => {
    phone.failureCounts.play = Infinity;

    await expect(session.startBackgroundSession()).rejects.toThrow("play failed");

    expect(phone.ios.isSessionActive).toBe(false);
  });
});

describeOnPlatform("android", () => {
  it("starts no poll when the service cannot start", async () => {
    phone.pedometer.permission = "denied";

    await expect(session.startBackgroundSession()).rejects.toThrow("ACTIVITY_RECOGNITION");

    expect(jest.getTimerCount()).toBe(0);
  });
});
