import { describe, expect, it, vi } from "vitest";

import { advanceTime, flushPromises, installFakeTime } from "../../test/fakeTime";
import { moveToBackground, reopenApp, takeSteps } from "../../test/runtimeActions";
import { listEventTexts } from "../../test/runtimeQueries";
import { launchApp, relaunchApp } from "../../test/testRuntime";

installFakeTime();

function listSnapshots(app) {
  return listEventTexts(app, "widget").map((text) => JSON.parse(text));
}

async function launchBeforeMidnight() {
  vi.setSystemTime("2027-01-09T23:55");
  const app = await launchApp();
  await takeSteps(app, 500);
  app.log.clearEvents();
  return app;
}

describe("the widget snapshot", () => {
  it.each([
    ["an unseal", (app) => takeSteps(app, 1500), { steps: 2000 }],
    ["a date change", () => advanceTime(300_000), { date: "2027-01-10", steps: 0 }],
    ["a move to the background", moveToBackground, { steps: 500 }],
    ["a headless run", (app) => app.runtime.synchronizeInBackground(), { steps: 500 }],
  ])("is published on %s", async (_case, changeState, expectedSnapshot) => {
    const app = await launchBeforeMidnight();

    await changeState(app);

    expect(listSnapshots(app).at(-1)).toMatchObject(expectedSnapshot);
  });

  it("is not published for steps alone", async () => {
    const app = await launchBeforeMidnight();

    await takeSteps(app, 1000);
    await advanceTime(60_000);

    expect(listSnapshots(app)).toEqual([]);
  });

  it("holds the streak of the days that a date change backfills", async () => {
    const app = await launchBeforeMidnight();
    app.stepSource.addSteps(9000, Date.parse("2027-01-10T12:00"));

    await reopenApp(app, "2027-01-11T09:00");

    expect(listSnapshots(app).at(-1)).toMatchObject({ date: "2027-01-11", streak: 1 });
  });

  it("is published on the first launch of a date", async () => {
    const firstApp = await launchBeforeMidnight();
    vi.setSystemTime("2027-01-10T09:00");

    const app = await relaunchApp(firstApp);
    await flushPromises();

    expect(listSnapshots(app).at(-1)).toMatchObject({ date: "2027-01-10" });
  });
});
