import { createDayRecord } from "@lampway/core/test";
import { describe, expect, it, vi } from "vitest";

import { advanceTime, flushPromises, installFakeTime } from "../../test/fakeTime";
import { moveToBackground, reopenApp, takeSteps } from "../../test/runtimeActions";
import { getAudioTimeline, listSpokenIndexes } from "../../test/runtimeQueries";
import { launchApp, relaunchApp } from "../../test/testRuntime";

installFakeTime();

async function unsealInBackground(stepCount, options) {
  const app = await launchApp(options);
  await moveToBackground(app);
  await takeSteps(app, stepCount);
  await app.runtime.synchronizeInBackground();
  return app;
}

function getNavigationRequest(app) {
  return app.runtime.stores.navigation.getState().request;
}

describe("milestones crossed in the foreground", () => {
  it("are read in order", async () => {
    const app = await launchApp({ scenario: "plus" });

    await takeSteps(app, 6000);
    await advanceTime(60_000);

    expect(listSpokenIndexes(app)).toEqual([1, 2, 3]);
  });

  it("show each verse as its reading starts", async () => {
    const app = await launchApp();

    await takeSteps(app, 4000);
    expect(getNavigationRequest(app)).toMatchObject({ screen: "verse", milestone: { index: 1 } });

    await advanceTime(11_000);
    expect(getNavigationRequest(app)).toMatchObject({ screen: "verse", milestone: { index: 2 } });
  });

  it("send no notification", async () => {
    const app = await launchApp();

    await takeSteps(app, 2000);

    expect(app.notifier.scheduleCalls).toEqual([]);
  });

  it("wait for a tap once their reading is stopped", async () => {
    const app = await launchApp();
    await takeSteps(app, 4000);
    await advanceTime(2000);

    app.runtime.playback.stopPlayback();
    await reopenApp(app);
    await advanceTime(60_000);

    expect(listSpokenIndexes(app)).toEqual([1]);
  });
});

describe("milestones crossed in the background", () => {
  it.each([
    [2000, "You’ve unsealed a verse. Tap to hear it."],
    [8000, "You’ve unsealed 2 verses. Tap to hear them."],
  ])("at %i steps send one notification without verse text", async (stepCount, body) => {
    expect((await unsealInBackground(stepCount)).notifier.scheduleCalls).toMatchObject([{ body }]);
  });

  it("send no notification without permission", async () => {
    const app = await unsealInBackground(2000, { device: { notificationPermission: "denied" } });

    expect(app.notifier.scheduleCalls).toEqual([]);
  });

  it("make no sound", async () => {
    const app = await unsealInBackground(2000);

    await advanceTime(60_000);

    expect(getAudioTimeline(app)).toEqual([]);
  });

  it("are read once after the next launch", async () => {
    const app = await relaunchApp(await unsealInBackground(4000));

    await advanceTime(60_000);
    await reopenApp(app);
    await advanceTime(60_000);

    expect(listSpokenIndexes(app)).toEqual([1, 2]);
  });

  it("lose their notification when the app opens", async () => {
    const app = await unsealInBackground(4000);

    await reopenApp(app);

    expect(app.notifier.listActive()).toEqual([]);
  });

  it("are not read on a later day", async () => {
    const app = await unsealInBackground(2000);

    await reopenApp(app, "2027-01-10T09:00");

    expect(getAudioTimeline(app)).toEqual([]);
  });
});

describe("a notification tap", () => {
  it("reads its verse first on a cold start", async () => {
    const app = (await unsealInBackground(4000)).killProcess();

    app.notifier.tapNotification("milestone_2027-01-09_2");
    await app.runtime.startApp();
    await advanceTime(60_000);

    expect(listSpokenIndexes(app)).toEqual([2, 1]);
  });

  it("reads each verse once when it arrives after the foreground event", async () => {
    const app = await unsealInBackground(4000);

    await reopenApp(app);
    app.notifier.tapNotification(app.notifier.scheduleCalls[0].id);
    await advanceTime(60_000);

    expect(listSpokenIndexes(app)).toEqual([1, 2]);
  });

  it("reads each verse once when it arrives before the foreground event", async () => {
    const app = await unsealInBackground(4000);

    app.notifier.tapNotification(app.notifier.scheduleCalls[0].id);
    await reopenApp(app);
    await advanceTime(60_000);

    expect(listSpokenIndexes(app)).toEqual([1, 2]);
  });

  it("plays as a tap, which ignores the iPhone's silent switch", async () => {
    const app = await unsealInBackground(2000);
    const duckOtherAudio = vi.spyOn(app.audioSession, "duckOtherAudio");

    await reopenApp(app);
    app.notifier.tapNotification(app.notifier.scheduleCalls[0].id);
    await advanceTime(60_000);

    expect(duckOtherAudio).toHaveBeenLastCalledWith("tap");
  });

  it("opens a verse of a month that is not loaded", async () => {
    const app = await relaunchApp(
      await launchApp({ days: [createDayRecord({ date: "2026-06-01", unsealedCount: 1 })] }),
    );

    app.notifier.tapNotification("milestone_2026-06-01_1");
    await flushPromises();

    expect(getNavigationRequest(app)).toMatchObject({ screen: "verse", milestone: { date: "2026-06-01", index: 1 } });
  });

  it.each([
    ["a day that was reset", "milestone_2027-01-08_1"],
    ["a locked verse", "milestone_2027-01-09_3"],
    ["the reminder", "daily-reminder"],
  ])("opens Today for %s", async (_case, id) => {
    const app = await launchApp({ days: [createDayRecord({ steps: 6100, unsealedCount: 2 })] });

    app.notifier.tapNotification(id);
    await flushPromises();

    expect(getNavigationRequest(app)).toEqual({ screen: "today" });
  });
});

it("withdraws the offer to hear a verse on the next day", async () => {
  const app = await launchApp({ device: { speechMode: "muted" } });
  app.stepSource.addSteps(2000);
  await flushPromises();
  expect(app.runtime.stores.playback.getState().unheard).not.toBeNull();

  await reopenApp(app, "2027-01-10T09:00");

  expect(app.runtime.stores.playback.getState().unheard).toBeNull();
});
