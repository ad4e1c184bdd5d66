import { createDayRecord } from "@lampway/core/test";
import { describe, expect, it, vi } from "vitest";

import { advanceTime, installFakeTime } from "../../test/fakeTime";
import { reopenApp, takeSteps } from "../../test/runtimeActions";
import { getCurrentStreak, getToday, loadAllRecords } from "../../test/runtimeQueries";
import { launchApp, relaunchApp } from "../../test/testRuntime";

installFakeTime();

function createMetDays(dates) {
  return dates.map((date) => createDayRecord({ date, steps: 8000, unsealedCount: 2 }));
}

describe("midnight with the app open", () => {
  it.each([
    ["a 24-hour day", "2027-01-09", "2027-01-10"],
    ["a 23-hour day", "2027-03-14", "2027-03-15"],
    ["a 25-hour day", "2027-11-07", "2027-11-08"],
  ])("ends %s on time", async (_case, date, nextDate) => {
    vi.setSystemTime(`${date}T23:59:50`);
    const app = await launchApp();

    await advanceTime(9999);
    expect(getToday(app).date).toBe(date);

    await advanceTime(1);
    expect(getToday(app).date).toBe(nextDate);
  });

  it("gives each day its own steps", async () => {
    vi.setSystemTime("2027-01-09T23:59:50");
    const app = await launchApp();
    await takeSteps(app, 1500);

    await advanceTime(10_000);
    await takeSteps(app, 20);

    expect((await loadAllRecords(app)).days.map((day) => day.steps)).toEqual([1500, 20]);
  });

  it("starts the new day without motion permission", async () => {
    vi.setSystemTime("2027-01-09T23:59:50");
    const app = await launchApp({ device: { motionStatus: "denied" } });

    await advanceTime(10_000);

    expect(getToday(app).date).toBe("2027-01-10");
  });
});

describe("a time-zone change", () => {
  it("uses the new local date", async () => {
    const app = await launchApp();

    vi.stubEnv("TZ", "Pacific/Auckland");
    await reopenApp(app);

    expect(getToday(app).date).toBe("2027-01-10");
  });

  it("reopens the record of a date that comes back", async () => {
    const app = await launchApp({ days: [createDayRecord({ steps: 2500, mood: "weary", unsealedCount: 1 })] });
    vi.stubEnv("TZ", "Pacific/Auckland");
    await reopenApp(app);

    vi.stubEnv("TZ", "America/New_York");
    await reopenApp(app);

    expect(getToday(app)).toEqual(createDayRecord({ steps: 2500, mood: "weary", unsealedCount: 1 }));
  });

  it("keeps the count when the new midnight is after the steps", async () => {
    vi.setSystemTime("2027-01-09T01:00");
    const app = await launchApp();
    await takeSteps(app, 1200);
    await reopenApp(app, "2027-01-09T09:00");

    vi.stubEnv("TZ", "America/Los_Angeles");
    await reopenApp(app);

    expect(getToday(app).steps).toBe(1200);
  });
});

describe("a future record", () => {
  const days = createMetDays(["2027-01-08", "2027-01-09", "2027-01-10", "2027-01-11"]);

  it("is left out of the streak", async () => {
    expect(getCurrentStreak(await launchApp({ days }))).toEqual({ current: 2, best: 2 });
  });

  it("counts once its date arrives", async () => {
    const app = await launchApp({ days });

    vi.setSystemTime("2027-01-11T09:00");

    expect(getCurrentStreak(await relaunchApp(app))).toEqual({ current: 4, best: 4 });
  });
});

describe("the history checkpoint", () => {
  const days = createMetDays(["2026-06-29", "2026-06-30", "2026-07-01", "2026-07-02"]);

  it("supplies the best streak of months that are not loaded", async () => {
    const app = await relaunchApp(await launchApp({ days }));

    expect(app.runtime.stores.days.getState().unloadedMonths).toEqual(["2026-06", "2026-07"]);
    expect(getCurrentStreak(app)).toEqual({ current: 0, best: 4 });
  });

  it("is rebuilt when the clock moves back into those months", async () => {
    const app = await relaunchApp(await launchApp({ days }));

    await reopenApp(app, "2026-07-01T09:00");

    expect(getCurrentStreak(app)).toEqual({ current: 3, best: 3 });
  });

  it("protects those months when they cannot be read after the clock moves back", async () => {
    const app = await relaunchApp(await launchApp({ days }));
    app.storage.failReads = true;

    await reopenApp(app, "2026-07-01T09:00");
    await takeSteps(app, 2500);

    expect(app.storage.writtenKeys).toEqual([]);
  });
});
