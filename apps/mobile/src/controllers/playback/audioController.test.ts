import { describe, expect, it, vi } from "vitest";

import { advanceTime, delayCalls, flushPromises, installFakeTime } from "../../../test/fakeTime";
import { createTestProcess } from "../../../test/testRuntime";
import { createAudioController } from "./audioController";

installFakeTime();

async function createAudio() {
  const { audioSession, runtime } = await createTestProcess();
  return { audioSession, audio: createAudioController(runtime.services) };
}

describe("other audio", () => {
  it("stays ducked while a second owner retains it", async () => {
    const { audio, audioSession } = await createAudio();
    audio.retainAudio("walk");
    audio.retainAudio("playback");
    await audio.duckOtherAudio("walk");

    audio.releaseAudio("playback");
    await flushPromises();

    expect(audioSession.isDucking()).toBe(true);
  });

  it("is restored when its owner releases it during a slow duck", async () => {
    const { audio, audioSession } = await createAudio();
    delayCalls(audioSession, "duckOtherAudio", 500);
    audio.retainAudio("playback");
    void audio.duckOtherAudio("tap");

    audio.releaseAudio("playback");
    await advanceTime(500);

    expect(audioSession.isDucking()).toBe(false);
  });

  it("is restored when a duck succeeds after its timeout", async () => {
    const { audio, audioSession } = await createAudio();
    delayCalls(audioSession, "duckOtherAudio", 20_000);
    audio.retainAudio("playback");

    void audio.duckOtherAudio("tap").catch(() => audio.releaseAudio("playback"));
    await advanceTime(20_000);

    expect(audioSession.isDucking()).toBe(false);
  });
});

describe("the background session", () => {
  async function stopWalkAudio(audio) {
    await audio.startBackgroundSession();
    audio.retainAudio("walk");
    await audio.duckOtherAudio("walk");
    audio.stopBackgroundSession();
    audio.releaseAudio("walk");
  }

  it("lasts until other audio is restored", async () => {
    const { audio, audioSession } = await createAudio();
    delayCalls(audioSession, "restoreOtherAudio", 500);
    await stopWalkAudio(audio);

    await advanceTime(499);
    expect(audioSession.hasBackgroundSession()).toBe(true);

    await advanceTime(1);
    expect(audioSession.hasBackgroundSession()).toBe(false);
  });

  it("stops although restoring other audio fails", async () => {
    const { audio, audioSession } = await createAudio();
    vi.spyOn(audioSession, "restoreOtherAudio").mockRejectedValue(new Error("session is busy"));

    await stopWalkAudio(audio);
    await flushPromises();

    expect(audioSession.hasBackgroundSession()).toBe(false);
  });

  it("stops when its start succeeds after the timeout", async () => {
    const { audio, audioSession } = await createAudio();
    delayCalls(audioSession, "startBackgroundSession", 20_000);

    void audio.startBackgroundSession().catch(audio.stopBackgroundSession);
    await advanceTime(20_000);

    expect(audioSession.hasBackgroundSession()).toBe(false);
  });
});
