import { describe, expect, it, vi } from "vitest";

import { advanceTime, installFakeTime } from "../../test/fakeTime";
import { reopenApp, takeSteps } from "../../test/runtimeActions";
import { getToday, getTodayVerses, listSpokenIndexes } from "../../test/runtimeQueries";
import { launchApp, relaunchApp } from "../../test/testRuntime";

installFakeTime();

describe("onboarding", () => {
  async function startOnboarding(earlierStepCount = 0) {
    const app = await launchApp({ scenario: "fresh" });
    await app.runtime.steps.requestPermission();
    await takeSteps(app, earlierStepCount);
    return app;
  }

  it("stores nothing before it ends", async () => {
    const app = await startOnboarding(4300);

    await reopenApp(app);
    await app.runtime.synchronizeInBackground();

    expect([...app.storage.entries.keys()]).toEqual([]);
  });

  it("stores the goal", async () => {
    const app = await startOnboarding();

    await app.runtime.settings.completeOnboarding(8000);

    expect(getToday(await relaunchApp(app))).toMatchObject({ goalSteps: 8000, steps: 0 });
  });

  it("unseals what the day's earlier steps pass", async () => {
    const app = await startOnboarding(4300);

    await app.runtime.settings.completeOnboarding(8000);

    expect(getTodayVerses(app)).toHaveLength(2);
  });

  it("autoplays only what later steps unseal", async () => {
    const app = await startOnboarding(2300);
    await app.runtime.settings.completeOnboarding(8000);

    await takeSteps(app, 2000);
    await advanceTime(60_000);

    expect(listSpokenIndexes(app)).toEqual([2]);
  });

  it("applies the chosen goal to an earlier date that travel brings back", async () => {
    vi.setSystemTime("2027-01-09T01:00");
    const app = await startOnboarding();
    await app.runtime.settings.completeOnboarding(4000);

    vi.stubEnv("TZ", "America/Los_Angeles");
    await reopenApp(app);

    expect(getToday(app)).toMatchObject({ date: "2027-01-08", goalSteps: 4000 });
  });
});

describe("the daily reminder", () => {
  it("is scheduled once, at the latest saved time", async () => {
    const app = await launchApp({ settings: { reminderTime: "07:30" } });

    await app.runtime.settings.saveReminderTime("18:00");

    expect(app.notifier.listActive()).toMatchObject([{ time: { type: "daily", timeOfDay: "18:00" } }]);
  });

  it("is cancelled when it is turned off", async () => {
    const app = await launchApp({ settings: { reminderTime: "07:30" } });

    await app.runtime.settings.saveReminderTime(null);

    expect(app.notifier.listActive()).toEqual([]);
  });

  it("is rescheduled on each foreground", async () => {
    const app = await launchApp({ settings: { reminderTime: "07:30" } });

    await reopenApp(app);

    expect(app.notifier.scheduleCalls).toHaveLength(2);
  });

  it.each([
    ["granted", 1],
    ["denied", 0],
  ])("with permission %s at the prompt is scheduled %i times", async (notificationPromptResult, expectedCount) => {
    const app = await launchApp({ device: { notificationPermission: "undetermined", notificationPromptResult } });

    await app.runtime.settings.saveReminderTime("07:30");

    expect(app.runtime.stores.status.getState().notificationPermission).toBe(notificationPromptResult);
    expect(app.notifier.scheduleCalls).toHaveLength(expectedCount);
  });
});
