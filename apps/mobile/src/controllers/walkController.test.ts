import { describe, expect, it } from "vitest";

import { advanceTime, flushPromises, installFakeTime } from "../../test/fakeTime";
import { launchWalk, moveToBackground, takeSteps } from "../../test/runtimeActions";
import { getAudioTimeline, getTodayVerses, listSpokenIndexes, loadAllRecords } from "../../test/runtimeQueries";
import { launchApp, relaunchApp } from "../../test/testRuntime";

installFakeTime();

describe("beginWalk", () => {
  it.each([
    ["needsPlus", { scenario: "free" }],
    ["needsSteps", { scenario: "plus", device: { motionStatus: "denied" } }],
  ])("starts no walk when it resolves to %s", async (expectedResult, options) => {
    const app = await launchApp(options);

    expect(await app.runtime.walk.beginWalk()).toBe(expectedResult);
    expect(app.runtime.stores.walks.getState().activeWalk).toBeNull();
  });

  it("starts one walk on repeated taps", async () => {
    const app = await launchApp({ scenario: "plus" });

    await Promise.all([app.runtime.walk.beginWalk(), app.runtime.walk.beginWalk()]);
    await app.runtime.walk.beginWalk();

    expect((await loadAllRecords(app)).walks).toHaveLength(1);
  });

  describe("with earlier steps that history reports late", () => {
    async function beginAfterLateSteps(scenario = "plus") {
      const app = await launchApp({ scenario });
      app.stepSource.addSteps(2100, Date.parse("2027-01-09T08:00"));
      await app.runtime.walk.beginWalk();
      await advanceTime(60_000);
      return app;
    }

    it("leaves them out of the session", async () => {
      const app = await beginAfterLateSteps();

      expect(app.runtime.walk.endWalk()).toMatchObject({ startSteps: 2100, sessionSteps: 0 });
    });

    it("does not open their verse over the walk", async () => {
      const app = await beginAfterLateSteps();

      expect(app.runtime.stores.navigation.getState().request).toBeNull();
    });

    it.each(["plus", "free"])("reads their verse once on the %s tier", async (scenario) => {
      expect(listSpokenIndexes(await beginAfterLateSteps(scenario))).toEqual([1]);
    });
  });
});

describe("a quarter", () => {
  it.each([
    [15, 26_000],
    [30, 41_000],
    [60, 71_000],
  ])("with a silence of %i s restores other audio at %i ms", async (silenceSec, restoreTimeMs) => {
    const app = await launchWalk({ settings: { silenceSec } });

    await takeSteps(app, 2000);
    await advanceTime(90_000);

    expect(getAudioTimeline(app)).toEqual([
      [0, "audioDuck"],
      [0, "chime"],
      [1000, "speechStart"],
      [11_000, "speechEnd"],
      [restoreTimeMs, "audioRestore"],
    ]);
  });

  it("is replayed with its silence by a second walk", async () => {
    const app = await launchWalk();
    await takeSteps(app, 4000);
    await advanceTime(90_000);
    app.runtime.walk.endWalk();
    app.log.clearEvents();

    await app.runtime.walk.beginWalk();
    await advanceTime(90_000);

    expect(listSpokenIndexes(app)).toEqual([1, 2]);
    expect(getAudioTimeline(app).at(-1)).toEqual([82_000, "audioRestore"]);
  });

  it("is read instead of notified in the background, from history alone", async () => {
    const app = await launchWalk();
    await moveToBackground(app);

    app.stepSource.addSteps(2000, Date.now());
    await advanceTime(3000);

    expect(listSpokenIndexes(app)).toEqual([1]);
    expect(app.notifier.scheduleCalls).toEqual([]);
  });

  it.each(["fail", "timeout", "muted"])("does not stop the walk in the speech mode %s", async (speechMode) => {
    const app = await launchWalk({ device: { speechMode } });
    await takeSteps(app, 4000);
    await advanceTime(10_000);

    app.device.setState({ speechMode: "succeed" });
    await advanceTime(60_000);

    expect(listSpokenIndexes(app)).toEqual([2]);
  });
});

describe("when Plus ends during a walk", () => {
  async function revokePlusDuringWalk() {
    const app = await launchWalk();
    app.billing.revokePurchase();
    await flushPromises();
    return app;
  }

  it("the walk still plays all four quarters", async () => {
    const app = await revokePlusDuringWalk();

    await takeSteps(app, 8000);
    await advanceTime(180_000);

    expect(listSpokenIndexes(app)).toEqual([1, 2, 3, 4]);
  });

  it("steps after the walk unseal only the free verses", async () => {
    const app = await revokePlusDuringWalk();
    app.runtime.walk.endWalk();

    await takeSteps(app, 8000);

    expect(getTodayVerses(app)).toHaveLength(2);
  });
});

describe("a killed walk", () => {
  async function killDuringSilence() {
    const app = await launchWalk();
    await takeSteps(app, 2000);
    await advanceTime(20_000);
    return relaunchApp(app);
  }

  it("ends at its last checkpoint with the quarters that it played", async () => {
    expect((await loadAllRecords(await killDuringSilence())).walks).toMatchObject([
      { endedAt: "2027-01-09T14:00:12.000Z", sessionSteps: 2000, playedMilestones: [{ date: "2027-01-09", index: 1 }] },
    ]);
  });

  it("is not read again at the next launch", async () => {
    const app = await killDuringSilence();

    await advanceTime(60_000);

    expect(getAudioTimeline(app)).toEqual([]);
  });
});
