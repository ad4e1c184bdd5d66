import { createAudioSessionDriver } from "../../../test/deviceMocks/audioSessionDriver";
import { describeOnPlatform } from "../../../test/deviceMocks/describeOnPlatform";
import { getEventTypes, phone } from "../../../test/deviceMocks/phone";

jest.mock("expo-audio", () => require("../../../test/deviceMocks/expoAudio"));
jest.mock("../../../modules/audio-runtime", () => require("../../../test/deviceMocks/audioRuntime"));

let session;

beforeEach(() => {
  session = createAudioSessionDriver();
});

it("makes no native call when it is created", () => {
  expect([jest.getTimerCount(), phone.players.size, phone.moduleEvents.eventNames().length]).toEqual([0, 0, 0]);
});

it("reports the media volume", async () => {
  phone.volume = 0.25;
  await session.duckOtherAudio("tap");

  expect(await session.getOutputVolume()).toBe(0.25);
});

it("ducks other audio for each reading", async () => {
  await session.duckOtherAudio("tap");
  await session.restoreOtherAudio();
  await session.duckOtherAudio("tap");
  await session.restoreOtherAudio();

  expect(getEventTypes()).toEqual(["audioDuck", "audioRestore", "audioDuck", "audioRestore"]);
});

it("keeps other audio ducked after the chime ends", async () => {
  await session.duckOtherAudio("tap");

  await session.playChime();
  await jest.advanceTimersByTimeAsync(5_000);

  expect(getEventTypes()).toEqual(["audioDuck", "chime"]);
});

it("restores other audio while the chime is playing", async () => {
  await session.duckOtherAudio("tap");
  await session.playChime();

  await session.restoreOtherAudio();

  expect(phone.music).toBe("playing");
});

it("leaves other audio alone when the mode cannot be set", async () => {
  phone.failureCounts.setAudioModeAsync = Infinity;

  await expect(session.duckOtherAudio("tap")).rejects.toThrow("setAudioModeAsync failed");

  expect(getEventTypes()).toEqual([]);
});

it("plays the next reading normally after a failure", async () => {
  phone.failureCounts.setAudioModeAsync = 1;
  await expect(session.duckOtherAudio("tap")).rejects.toThrow();

  await session.duckOtherAudio("tap");
  await session.playChime();

  expect(getEventTypes()).toEqual(["audioDuck", "chime"]);
});

it("ignores a restore that follows no duck", async () => {
  await session.restoreOtherAudio();

  expect(getEventTypes()).toEqual([]);
});

describeOnPlatform("ios", () => {
  it.each([
    ["automatic", false],
    ["tap", true],
  ])("sets playsInSilentMode for the trigger %s to %s", async (trigger, expectedValue) => {
    await session.duckOtherAudio(trigger);

    expect(phone.audioMode.playsInSilentMode).toBe(expectedValue);
  });

  it("mixes an automatic reading with other audio", async () => {
    await session.duckOtherAudio("automatic");
    await session.playChime();

    expect(getEventTypes()).toEqual(["chime"]);
  });

  it("retries a deactivation that rejects as busy", async () => {
    await session.duckOtherAudio("tap");
    phone.failureCounts.setIsAudioActiveAsync = 5;

    await session.restoreOtherAudio();

    expect(phone.music).toBe("playing");
  });

  it("logs a deactivation that never succeeds", async () => {
    await session.duckOtherAudio("tap");
    phone.failureCounts.setIsAudioActiveAsync = Infinity;

    await session.restoreOtherAudio();

    expect(session.loggedOperations).toEqual(["deactivateAudioSession"]);
  });

  it("restores other audio when no background task is granted", async () => {
    await session.duckOtherAudio("tap");
    phone.failureCounts.beginBackgroundTaskAsync = 1;

    await session.restoreOtherAudio();

    expect(phone.music).toBe("playing");
  });
});

describeOnPlatform("android", () => {
  it("ducks other audio for an automatic reading", async () => {
    await session.duckOtherAudio("automatic");

    expect(phone.music).toBe("ducked");
  });
});
