import { getUnsealedVerses } from "@lampway/core";

import { registerHeadlessTasks } from "../../src/platform/headlessTasks";
import { createWidgetPublisher } from "../../src/platform/widgets/widgetPublisher";
import { selectToday } from "../../src/stores/daySelectors";
import { collectProps, installWidget, resetLauncher, runWidgetTask } from "../deviceMocks/androidLauncher";
import {
  BackgroundTaskResult,
  resetTaskScheduler,
  runBackgroundTask,
  taskScheduler,
} from "../deviceMocks/backgroundTasks";
import { describeOnPlatform } from "../deviceMocks/describeOnPlatform";
import { resetWidgetExtension, widgetExtension } from "../deviceMocks/extensionStorage";
import { createTestProcess, START_TIME } from "../testRuntime";

jest.mock("@bacons/apple-targets", () => require("../deviceMocks/extensionStorage").requireAppleTargets());
jest.mock("expo-background-task", () => require("../deviceMocks/backgroundTasks"));
jest.mock("expo-task-manager", () => require("../deviceMocks/backgroundTasks"));
jest.mock("react-native-android-widget", () => require("../deviceMocks/androidLauncher").requireWidgetLibrary());

/** Does what the entry file does in a process that the system started with no UI. */
function startHeadless(app) {
  app.appLifecycle.setInForeground(false);
  registerHeadlessTasks(app.runtime);
  return app;
}

async function createHeadlessProcess({ stepCount = 0, ...options } = {}) {
  const app = await createTestProcess({ ...options, services: { widgetPublisher: createWidgetPublisher() } });
  app.stepSource.addSteps(stepCount, Date.now() - 60_000);
  return startHeadless(app);
}

function openApp(app) {
  app.appLifecycle.setInForeground(true);
  return app.runtime.startApp();
}

/** Kills the process, as the system may once a task has resolved, and returns what it had stored. */
async function readStoredDay(app) {
  const { runtime } = app.killProcess();
  await runtime.hydration.ensureHydrated();
  const today = selectToday(runtime.stores.days.getState());
  return { steps: today.steps, mood: today.mood, unsealedCount: getUnsealedVerses(today).length };
}

function getEventTexts(app, eventType) {
  return app.log
    .getEvents()
    .filter(({ type }) => type === eventType)
    .map(({ text }) => text);
}

async function waitForMicrotasks(count) {
  for (let index = 0; index < count; index++) await Promise.resolve();
}

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  resetLauncher();
  resetTaskScheduler();
  resetWidgetExtension();
});

afterEach(() => jest.useRealTimers());

function describeSynchronization(runTask) {
  describe("from a cold start", () => {
    it("stores what the steps unseal before it resolves", async () => {
      const app = await createHeadlessProcess({ stepCount: 2100 });

      await runTask();

      expect(await readStoredDay(app)).toMatchObject({ steps: 2100, unsealedCount: 1 });
    });

    it("stores a count that passes no milestone", async () => {
      const app = await createHeadlessProcess({ stepCount: 700 });

      await runTask();

      expect(await readStoredDay(app)).toMatchObject({ steps: 700, unsealedCount: 0 });
    });

    it("sends one notification for two milestones", async () => {
      const app = await createHeadlessProcess({ stepCount: 4300 });

      await runTask();

      expect(getEventTexts(app, "notify")).toEqual(["You’ve unsealed 2 verses. Tap to hear them."]);
    });

    it("does not speak", async () => {
      const app = await createHeadlessProcess({ stepCount: 2100 });

      await runTask();
      await jest.advanceTimersByTimeAsync(60_000);

      expect(getEventTexts(app, "speechStart")).toEqual([]);
    });

    it("does not repeat the notification of an earlier process", async () => {
      const firstProcess = await createHeadlessProcess({ stepCount: 2100 });
      await runTask();
      const app = startHeadless(firstProcess.killProcess());

      await runTask();

      expect(getEventTexts(app, "notify")).toEqual([]);
    });

    it("sends a notification whose tap reads the verse once in a new process", async () => {
      const firstProcess = await createHeadlessProcess({ stepCount: 2100 });
      await runTask();
      const app = firstProcess.killProcess();

      app.notifier.tapNotification(firstProcess.notifier.listActive()[0].id);
      await openApp(app);
      await jest.advanceTimersByTimeAsync(60_000);

      expect(getEventTexts(app, "speechStart")).toHaveLength(1);
    });

    it("writes nothing before onboarding", async () => {
      const app = await createHeadlessProcess({ scenario: "fresh", stepCount: 4300 });

      await runTask();

      expect(app.storage.writtenKeys).toEqual([]);
    });

    it("writes nothing when storage cannot be read", async () => {
      const app = await createHeadlessProcess({ stepCount: 4300 });
      app.storage.failReads = true;

      await runTask();

      expect(app.storage.writtenKeys).toEqual([]);
    });
  });

  // A run takes about 100 microtasks, so these offsets start the second operation in each of its phases.
  describe.each([0, 20, 40, 60, 80, 100])("overlapped after %i microtasks", (microtaskCount) => {
    async function runConcurrently(runOther) {
      const app = await createHeadlessProcess({ stepCount: 2100 });
      await Promise.all([runTask(), waitForMicrotasks(microtaskCount).then(() => runOther(app))]);
      return app;
    }

    it("sends no second notification with a second run", async () => {
      const app = await runConcurrently(() => runTask());

      expect(getEventTexts(app, "notify")).toHaveLength(1);
    });

    it("stores the later count of a second run", async () => {
      const app = await runConcurrently(({ stepSource }) => {
        stepSource.addSteps(500);
        return runTask();
      });

      expect(await readStoredDay(app)).toMatchObject({ steps: 2600, unsealedCount: 1 });
    });

    it("loses no write of the foreground", async () => {
      const app = await runConcurrently((app) =>
        Promise.all([openApp(app), app.runtime.today.saveMood({ mood: "weary", note: "" })]),
      );

      expect(await readStoredDay(app)).toEqual({ steps: 2100, mood: "weary", unsealedCount: 1 });
    });

    it("sends no second notification with the foreground", async () => {
      const app = await runConcurrently(openApp);

      expect(getEventTexts(app, "notify").length).toBeLessThanOrEqual(1);
    });

    it("lets the foreground read the verse once", async () => {
      const app = await runConcurrently(openApp);

      await jest.advanceTimersByTimeAsync(60_000);

      expect(getEventTexts(app, "speechStart")).toHaveLength(1);
    });
  });
}

describe("background task", () => {
  describeSynchronization(runBackgroundTask);

  it("is registered for every 15 minutes", async () => {
    await createHeadlessProcess();

    expect(taskScheduler.registration.minimumInterval).toBe(15);
  });

  it("logs a failed registration", async () => {
    taskScheduler.registrationError = new Error("Background tasks are restricted");

    const app = await createHeadlessProcess();
    await jest.advanceTimersByTimeAsync(0);

    expect(app.loggedErrors).toMatchObject([{ operation: "background task registration" }]);
  });

  it.each([
    { failReads: false, resultName: "Success" },
    { failReads: true, resultName: "Failed" },
  ])("returns $resultName when failReads is $failReads", async ({ failReads, resultName }) => {
    const app = await createHeadlessProcess();
    app.storage.failReads = failReads;

    expect(await runBackgroundTask()).toBe(BackgroundTaskResult[resultName]);
  });

  describeOnPlatform("ios", () => {
    it("reloads the widgets with the new count before it resolves", async () => {
      await createHeadlessProcess({ stepCount: 700 });

      await runBackgroundTask();

      expect(JSON.parse(widgetExtension.reloadedDefaults["group.app.lampway.mobile/snapshot"]).steps).toBe(700);
    });
  });

  describeOnPlatform("android", () => {
    it("redraws the widgets with the new count before it resolves", async () => {
      await createHeadlessProcess({ stepCount: 700 });
      const widget = installWidget("StepsWidget");

      await runBackgroundTask();

      expect(collectProps(widget.viewTree, "text")).toEqual(["700", "0 days"]);
    });
  });
});

describeOnPlatform("android", () => {
  describe("widget task", () => {
    describeSynchronization(() => runWidgetTask(installWidget("StepsWidget")));

    it.each(["WIDGET_ADDED", "WIDGET_UPDATE", "WIDGET_RESIZED"])("draws the new count on %s", async (widgetAction) => {
      await createHeadlessProcess({ stepCount: 2100 });
      const widget = installWidget("StepsWidget");

      await runWidgetTask(widget, widgetAction);

      expect(collectProps(widget.viewTree, "text")).toEqual(["2,100", "0 days"]);
    });

    it("draws a widget that is added while the snapshot is unchanged", async () => {
      await createHeadlessProcess({ stepCount: 700 });
      await runBackgroundTask();
      const widget = installWidget("StepsWidget");

      await runWidgetTask(widget, "WIDGET_ADDED");

      expect(collectProps(widget.viewTree, "text")).toEqual(["700", "0 days"]);
    });

    it("does not synchronize on WIDGET_DELETED", async () => {
      const app = await createHeadlessProcess({ stepCount: 2100 });

      await runWidgetTask(installWidget("StepsWidget"), "WIDGET_DELETED");

      expect(app.storage.writtenKeys).toEqual([]);
    });

    it("draws an empty ring with the streak kept at 00:01 after a met day", async () => {
      const firstProcess = await createHeadlessProcess({ stepCount: 8380 });
      const widget = installWidget("StepsWidget");
      await runWidgetTask(widget);
      startHeadless(firstProcess.killProcess());
      jest.setSystemTime(new Date(2027, 0, 10, 0, 1));

      await runWidgetTask(widget);

      expect(collectProps(widget.viewTree, "text")).toEqual(["0", "1 day"]);
    });

    it("draws the empty widget when storage cannot be read", async () => {
      const app = await createHeadlessProcess();
      app.storage.failReads = true;
      const widget = installWidget("StepsWidget");

      await runWidgetTask(widget, "WIDGET_ADDED");

      expect(collectProps(widget.viewTree, "text")).toEqual(["Open Lampway"]);
    });
  });
});
