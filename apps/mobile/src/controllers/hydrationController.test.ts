import { describe, expect, it } from "vitest";

import { advanceTime, installFakeTime } from "../../test/fakeTime";
import { reopenApp } from "../../test/runtimeActions";
import { getCurrentStreak } from "../../test/runtimeQueries";
import { createTestProcess, launchApp, relaunchApp } from "../../test/testRuntime";

installFakeTime();

describe.each([
  ["a failed read", "readFailed", (storage) => (storage.failReads = true)],
  ["a newer format", "newerFormat", (storage) => storage.entries.set("lampway/days/2027-01", '{"version":2}')],
])("%s", (_case, expectedStatus, breakStorage) => {
  async function createUnreadableProcess() {
    const app = await createTestProcess({ scenario: "month" });
    breakStorage(app.storage);
    return app;
  }

  it(`sets the status to ${expectedStatus}`, async () => {
    const app = await createUnreadableProcess();

    await app.runtime.startApp();

    expect(app.runtime.stores.status.getState().hydration).toBe(expectedStatus);
  });

  it("is never overwritten", async () => {
    const app = await createUnreadableProcess();
    const initialEntries = new Map(app.storage.entries);

    await app.runtime.startApp();
    await app.runtime.settings.completeOnboarding(5000);
    await reopenApp(app);
    await advanceTime(60_000);

    expect(app.storage.entries).toEqual(initialEntries);
  });

  it("fails a headless run without clearing the widgets", async () => {
    const app = await createUnreadableProcess();

    expect(await app.runtime.synchronizeInBackground()).toBe(false);
    expect(app.log.getEvents()).toEqual([]);
  });
});

describe("after a failed read", () => {
  it("loads the records on the next foreground", async () => {
    const app = await createTestProcess({ scenario: "month" });
    app.storage.failReads = true;
    await app.runtime.startApp();

    app.storage.failReads = false;
    await reopenApp(app);

    expect(getCurrentStreak(app).current).toBe(12);
  });
});

describe("the damage notice", () => {
  async function findDamageInBackground() {
    const app = await createTestProcess({ scenario: "month" });
    app.storage.entries.set("lampway/days/2026-12", "{");
    await app.runtime.synchronizeInBackground();
    return app;
  }

  it("is shown at the launch after a headless run found the damage", async () => {
    const app = await relaunchApp(await findDamageInBackground());

    expect(app.runtime.stores.status.getState().hasDamageNotice).toBe(true);
  });

  it("stays dismissed after a relaunch", async () => {
    const firstApp = await findDamageInBackground();
    await firstApp.runtime.persistence.dismissDamageNotice();

    const app = await relaunchApp(firstApp);

    expect(app.runtime.stores.status.getState().hasDamageNotice).toBe(false);
  });

  it("is shown when a month that loads on demand is damaged", async () => {
    const app = await relaunchApp(await launchApp({ scenario: "year" }));
    app.storage.entries.set("lampway/days/2026-03", "{");

    await app.runtime.persistence.loadMonths(["2026-03"]);

    expect(app.runtime.stores.status.getState().hasDamageNotice).toBe(true);
  });
});
