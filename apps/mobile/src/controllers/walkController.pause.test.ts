import { describe, expect, it, vi } from "vitest";

import { advanceTime, delayCalls, flushPromises, installFakeTime } from "../../test/fakeTime";
import { launchWalk, moveToBackground, takeSteps } from "../../test/runtimeActions";
import { getAudioTimeline, getTodayVerses, listSpokenIndexes } from "../../test/runtimeQueries";
import { launchApp } from "../../test/testRuntime";

installFakeTime();

function getPhase(app) {
  return app.runtime.stores.walks.getState().activeWalk.phase;
}

async function playFirstQuarter(elapsedMs) {
  const app = await launchWalk();
  await takeSteps(app, 2000);
  await advanceTime(elapsedMs);
  return app;
}

describe.each([
  ["Pause", (app) => app.runtime.walk.pauseWalk("user")],
  ["End", (app) => app.runtime.walk.endWalk()],
])("%s", (_case, stopWalk) => {
  it.each([
    ["the chime", 500],
    ["the verse", 3000],
    ["the silence", 20_000],
  ])("during %s restores other audio at once", async (_phase, elapsedMs) => {
    const app = await playFirstQuarter(elapsedMs);

    stopWalk(app);
    await advanceTime(60_000);

    expect(getAudioTimeline(app).at(-1)).toEqual([elapsedMs, "audioRestore"]);
  });

  it("releases everything that runs in the background", async () => {
    const app = await playFirstQuarter(20_000);
    await moveToBackground(app);

    stopWalk(app);
    await flushPromises();

    expect(app.audioSession.hasBackgroundSession()).toBe(false);
    expect(app.stepSource.isWatched()).toBe(false);
    expect(vi.getTimerCount()).toBe(0);
  });
});

describe("a walk pauses by itself", () => {
  it.each(["interruption", "headphonesRemoved"])("on the event %s", async (cause) => {
    const app = await launchWalk();

    app.audioSession.emitInterruption(cause);

    expect(getPhase(app)).toMatchObject({ state: "paused", cause });
  });

  it("after 30 minutes without a step in the background", async () => {
    const app = await launchWalk();
    await moveToBackground(app);

    await advanceTime(1_800_000);

    expect(getPhase(app)).toMatchObject({ state: "paused", cause: "inactivity" });
  });

  it("when the background session cannot start", async () => {
    const app = await launchApp({ scenario: "plus" });
    app.audioSession.startBackgroundSession = () => Promise.reject(new Error("service refused"));

    await app.runtime.walk.beginWalk();
    await flushPromises();

    expect(getPhase(app)).toMatchObject({ state: "paused", cause: "audioFailure" });
  });
});

describe("a milestone passed during a pause", () => {
  async function passMilestoneInPause() {
    const app = await launchWalk();
    app.runtime.walk.pauseWalk("user");
    await takeSteps(app, 2000);
    await advanceTime(60_000);
    return app;
  }

  it("unseals silently", async () => {
    const app = await passMilestoneInPause();

    expect(getTodayVerses(app)).toHaveLength(1);
    expect(getAudioTimeline(app)).toEqual([]);
  });

  it("is read on resume", async () => {
    const app = await passMilestoneInPause();

    await app.runtime.walk.resumeWalk();
    await advanceTime(60_000);

    expect(listSpokenIndexes(app)).toEqual([1]);
  });
});

describe("resumeWalk", () => {
  async function pauseFirstQuarter(elapsedMs) {
    const app = await playFirstQuarter(elapsedMs);
    app.runtime.walk.pauseWalk("user");
    await advanceTime(300_000);
    app.log.clearEvents();
    return app;
  }

  it("restarts the verse although it follows the pause at once", async () => {
    const app = await playFirstQuarter(3000);

    app.runtime.walk.pauseWalk("user");
    await app.runtime.walk.resumeWalk();
    await advanceTime(60_000);

    expect(listSpokenIndexes(app)).toEqual([1, 1]);
    expect(getAudioTimeline(app).at(-1)).toEqual([44_000, "audioRestore"]);
  });

  it("ducks other audio for the remaining silence", async () => {
    const app = await pauseFirstQuarter(21_000);

    await app.runtime.walk.resumeWalk();
    await advanceTime(60_000);

    expect(getAudioTimeline(app)).toEqual([
      [0, "audioDuck"],
      [20_000, "audioRestore"],
    ]);
  });

  it("leaves out the steps of the pause that history reports late", async () => {
    const app = await pauseFirstQuarter(60_000);
    app.stepSource.addSteps(700, Date.now());

    await app.runtime.walk.resumeWalk();
    await advanceTime(60_000);

    expect(app.runtime.walk.endWalk().sessionSteps).toBe(2000);
  });

  it("is cancelled when the headphones are removed while it waits for the step count", async () => {
    const app = await pauseFirstQuarter(3000);
    delayCalls(app.stepSource, "queryStepCount", 2000);

    void app.runtime.walk.resumeWalk();
    app.audioSession.emitInterruption("headphonesRemoved");
    await advanceTime(60_000);

    expect(getAudioTimeline(app)).toEqual([]);
  });
});
