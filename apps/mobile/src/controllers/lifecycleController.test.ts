import { describe, expect, it, vi } from "vitest";

import { advanceTime, delayCalls, installFakeTime } from "../../test/fakeTime";
import { getToday, listEventTexts, listSpokenIndexes } from "../../test/runtimeQueries";
import { createTestProcess, relaunchApp } from "../../test/testRuntime";

installFakeTime();

async function createProcessAfterSteps(options) {
  const app = await createTestProcess(options);
  app.stepSource.addSteps(4300, Date.parse("2027-01-09T08:00"));
  return app;
}

describe("a cold headless run", () => {
  it("has sent its notification when it resolves", async () => {
    const app = await createProcessAfterSteps();
    delayCalls(app.notifier, "schedule", 500);

    const notificationCount = app.runtime.synchronizeInBackground().then(() => app.notifier.scheduleCalls.length);
    await advanceTime(500);

    expect(await notificationCount).toBe(1);
  });

  it("sends one notification when it runs twice at once", async () => {
    const app = await createProcessAfterSteps();

    await Promise.all([app.runtime.synchronizeInBackground(), app.runtime.synchronizeInBackground()]);

    expect(app.notifier.scheduleCalls).toHaveLength(1);
  });

  it("sends no second notification from the next process", async () => {
    const firstApp = await createProcessAfterSteps();
    await firstApp.runtime.synchronizeInBackground();
    const app = firstApp.killProcess();

    await app.runtime.synchronizeInBackground();

    expect(app.notifier.scheduleCalls).toEqual([]);
  });

  it("sends no notification for an unseal that was not stored", async () => {
    const app = await createProcessAfterSteps();
    app.storage.failWrites = true;

    await app.runtime.synchronizeInBackground();

    expect(app.notifier.scheduleCalls).toEqual([]);
  });

  it.each([
    ["notifier", "schedule"],
    ["widgetPublisher", "publishSnapshot"],
    ["stepSource", "getStatus"],
  ])("succeeds when %s.%s rejects", async (serviceName, methodName) => {
    const app = await createProcessAfterSteps();
    app[serviceName][methodName] = () => Promise.reject(new Error("call failed"));

    expect(await app.runtime.synchronizeInBackground()).toBe(true);
  });
});

describe("a headless run at the same time as a launch", () => {
  async function runConcurrently() {
    const app = await createProcessAfterSteps();
    delayCalls(app.storage, "setItem", 50);
    await Promise.all([
      app.runtime.synchronizeInBackground(),
      app.runtime.startApp(),
      app.runtime.today.saveMood({ mood: "weary", note: "" }),
      advanceTime(60_000),
    ]);
    return app;
  }

  it("reads each verse once instead of notifying", async () => {
    const app = await runConcurrently();

    expect(listSpokenIndexes(app)).toEqual([1, 2]);
    expect(listEventTexts(app, "notify")).toEqual([]);
  });

  it("loses no write", async () => {
    const app = await runConcurrently();
    app.device.setState({ stepSamples: [] });

    expect(getToday(await relaunchApp(app))).toMatchObject({ steps: 4300, mood: "weary" });
  });
});

describe("a launch", () => {
  it("does not wait for the store", async () => {
    const app = await createProcessAfterSteps({ device: { billingMode: "timeout" } });

    await app.runtime.startApp();

    expect(getToday(app).steps).toBe(4300);
  });

  it("counts steps at the next poll when the permission query fails once", async () => {
    const app = await createProcessAfterSteps();
    vi.spyOn(app.stepSource, "getStatus").mockRejectedValueOnce(new Error("query failed"));

    await app.runtime.startApp();
    await advanceTime(30_000);

    expect(getToday(app).steps).toBe(4300);
  });
});
