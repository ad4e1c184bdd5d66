import { describe, expect, it, vi } from "vitest";

import { advanceTime, delayCalls, installFakeTime } from "../../../test/fakeTime";
import { moveToBackground, reopenApp, takeSteps } from "../../../test/runtimeActions";
import { getToday, getTodayVerses } from "../../../test/runtimeQueries";
import { launchApp, relaunchApp } from "../../../test/testRuntime";

installFakeTime();

async function launchAfterSteps(stepCount) {
  return launchApp({ device: { stepSamples: [{ timestampMs: Date.parse("2027-01-09T07:00"), stepCount }] } });
}

async function emitCounterValues(app, counterValues) {
  for (const counterValue of counterValues) {
    app.stepSource.emitCounterValue(counterValue);
    await advanceTime(1000);
  }
}

describe("today's count", () => {
  it("unseals two verses for 4,300 steps taken before the first launch", async () => {
    expect(getTodayVerses(await launchAfterSteps(4300))).toHaveLength(2);
  });

  it("includes live steps that history does not hold yet", async () => {
    const app = await launchAfterSteps(1000);

    await emitCounterValues(app, [500, 520, 540]);

    expect(getToday(app).steps).toBe(1040);
  });

  it("counts live steps once when history catches up", async () => {
    const app = await launchAfterSteps(1000);
    await emitCounterValues(app, [500, 540]);

    app.stepSource.addSteps(40, Date.now());
    await advanceTime(30_000);
    await emitCounterValues(app, [550]);

    expect(getToday(app).steps).toBe(1050);
  });

  it("drops a history answer for a baseline that was replaced", async () => {
    const app = await launchAfterSteps(1000);
    await emitCounterValues(app, [500]);
    delayCalls(app.stepSource, "queryStepCount", 5000);
    await advanceTime(29_000);

    vi.setSystemTime("2027-01-09T08:00");
    await emitCounterValues(app, [0]);
    await takeSteps(app, 40);
    await advanceTime(10_000);

    expect(getToday(app).steps).toBe(1040);
  });

  it("drops a history answer that arrives after midnight", async () => {
    vi.setSystemTime("2027-01-09T23:59:28");
    const app = await launchAfterSteps(4300);
    delayCalls(app.stepSource, "queryStepCount", 5000);

    await advanceTime(60_000);

    expect(getToday(app)).toMatchObject({ date: "2027-01-10", steps: 0 });
  });

  it("drops a reading that waits past midnight behind a slow write", async () => {
    vi.setSystemTime("2027-01-09T23:59:57");
    const app = await launchAfterSteps(1000);
    delayCalls(app.storage, "setItem", 5000);

    await takeSteps(app, 1000);
    await takeSteps(app, 10);
    await advanceTime(60_000);

    expect(getToday(app)).toMatchObject({ date: "2027-01-10", steps: 0 });
  });

  it("starts a new baseline on foreground", async () => {
    const app = await launchAfterSteps(1000);
    await emitCounterValues(app, [10]);

    await reopenApp(app);
    await emitCounterValues(app, [50]);

    expect(getToday(app).steps).toBe(1000);
  });

  it("recovers unsaved steps from history after a kill", async () => {
    const app = await launchAfterSteps(1000);
    await takeSteps(app, 40);

    expect(getToday(await relaunchApp(app)).steps).toBe(1040);
  });

  it.each([
    ["rejects", () => Promise.reject(new Error("query failed"))],
    ["never settles", () => new Promise(() => {})],
    ["returns NaN", async () => NaN],
  ])("is kept when the pedometer query %s", async (_case, queryStepCount) => {
    const app = await launchAfterSteps(1000);
    app.stepSource.queryStepCount = queryStepCount;

    await Promise.all([app.runtime.steps.synchronizeSteps(), advanceTime(10_000)]);

    expect(getToday(app).steps).toBe(1000);
  });
});

describe("motion permission", () => {
  it.each(["denied", "noSensor"])("leaves the count at 0 with the status %s", async (motionStatus) => {
    const app = await launchApp({ device: { motionStatus } });

    await takeSteps(app, 4300);
    await advanceTime(30_000);

    expect(getToday(app).steps).toBe(0);
  });

  it("keeps today's count when it is revoked", async () => {
    const app = await launchAfterSteps(1500);

    app.device.setState({ motionStatus: "denied" });
    await reopenApp(app);
    await takeSteps(app, 1000);

    expect(getToday(app).steps).toBe(1500);
  });

  it("blocks unsealing when it is revoked", async () => {
    const app = await launchAfterSteps(1500);
    app.device.setState({ motionStatus: "denied" });
    await reopenApp(app);

    await app.runtime.today.saveGoal(2000);

    expect(getTodayVerses(app)).toEqual([]);
  });

  it("is read again on return from the system settings", async () => {
    const app = await launchApp({ device: { motionStatus: "denied" } });

    app.device.setState({ motionStatus: "available" });
    await reopenApp(app);

    expect(app.runtime.stores.status.getState().stepSourceStatus).toBe("available");
  });
});

describe("the live counter", () => {
  it("is released in the background", async () => {
    const app = await launchApp();

    await moveToBackground(app);

    expect(app.stepSource.isWatched()).toBe(false);
  });

  it("without history, supplies the steps taken in the background", async () => {
    const app = await launchApp({ device: { motionStatus: "liveOnly" } });
    await emitCounterValues(app, [500]);

    await reopenApp(app, "2027-01-09T09:30");
    await emitCounterValues(app, [2000]);

    expect(getToday(app).steps).toBe(1500);
  });

  it("without history, continues from the stored count after a relaunch", async () => {
    const firstApp = await launchApp({ device: { motionStatus: "liveOnly" } });
    await emitCounterValues(firstApp, [500, 540]);
    await moveToBackground(firstApp);

    const app = await relaunchApp(firstApp);
    await emitCounterValues(app, [0, 30]);

    expect(getToday(app).steps).toBe(70);
  });
});
