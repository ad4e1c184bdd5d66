import { formatSpeech } from "@lampway/core";
import { createDayRecord } from "@lampway/core/test";
import { describe, expect, it, vi } from "vitest";

import { advanceTime, installFakeTime } from "../../../test/fakeTime";
import { takeSteps } from "../../../test/runtimeActions";
import {
  getAudioTimeline,
  getToday,
  getTodayVerses,
  listEventTexts,
  listSpokenIndexes,
} from "../../../test/runtimeQueries";
import { launchApp, relaunchApp } from "../../../test/testRuntime";
import { getVerseLibrary } from "../../storage/verseLibraries";

installFakeTime();

async function unsealVerses(verseCount, options) {
  const app = await launchApp({ days: [createDayRecord()], ...options });
  await takeSteps(app, verseCount * 2000);
  return app;
}

describe("the playback queue", () => {
  it("plays a chime before each automatic reading under one duck", async () => {
    const app = await unsealVerses(2);

    await advanceTime(60_000);

    expect(getAudioTimeline(app)).toEqual([
      [0, "audioDuck"],
      [0, "chime"],
      [1000, "speechStart"],
      [11_000, "speechEnd"],
      [11_000, "chime"],
      [12_000, "speechStart"],
      [22_000, "speechEnd"],
      [22_000, "audioRestore"],
    ]);
  });

  it("plays no chime before a tapped verse", async () => {
    const app = await launchApp({ days: [createDayRecord({ unsealedCount: 1 })] });

    void app.runtime.playback.playVerse(getTodayVerses(app)[0]);
    await advanceTime(1000);

    expect(getAudioTimeline(app)).toEqual([
      [0, "audioDuck"],
      [0, "speechStart"],
    ]);
  });

  it("is replaced by a tapped verse", async () => {
    const app = await unsealVerses(2);
    await advanceTime(3000);

    void app.runtime.playback.playVerse(getTodayVerses(app)[0]);
    await advanceTime(60_000);

    expect(listSpokenIndexes(app)).toEqual([1, 1]);
  });

  it("gives a tap its own audio session, which ignores the silent switch", async () => {
    const app = await unsealVerses(1);
    const duckOtherAudio = vi.spyOn(app.audioSession, "duckOtherAudio");

    void app.runtime.playback.playVerse(getTodayVerses(app)[0]);
    await advanceTime(1000);

    expect(duckOtherAudio.mock.calls).toEqual([["tap"]]);
  });

  it("reads the chosen translation", async () => {
    const app = await unsealVerses(1, { settings: { translation: "kjv" } });

    await advanceTime(1000);

    expect(listEventTexts(app, "speechStart")).toEqual([formatSpeech(getVerseLibrary("kjv").getVerse("psalm-94-19"))]);
  });

  it.each([
    [10_999, false],
    [11_000, true],
  ])("at %i ms of an 11-second reading has stored spoken as %s", async (elapsedMs, expectedSpoken) => {
    const app = await unsealVerses(1);

    await advanceTime(elapsedMs);

    expect(getToday(await relaunchApp(app)).milestones[0].spoken).toBe(expectedSpoken);
  });
});

describe.each([
  ["Stop", (app) => app.runtime.playback.stopPlayback()],
  ["a call", (app) => app.audioSession.emitInterruption("interruption")],
  ["headphone removal", (app) => app.audioSession.emitInterruption("headphonesRemoved")],
])("%s", (_case, interruptPlayback) => {
  async function interruptAfter(elapsedMs) {
    const app = await unsealVerses(2);
    await advanceTime(elapsedMs);
    interruptPlayback(app);
    await advanceTime(60_000);
    return app;
  }

  it("ends all audio 2 s into a verse", async () => {
    expect(getAudioTimeline(await interruptAfter(3000)).slice(3)).toEqual([
      [3000, "speechEnd"],
      [3000, "audioRestore"],
    ]);
  });

  it("during the chime prevents the verse", async () => {
    expect(getAudioTimeline(await interruptAfter(500)).slice(2)).toEqual([[500, "audioRestore"]]);
  });

  it("leaves the verse unspoken although the engine reports completion", async () => {
    expect(getToday(await interruptAfter(3000)).milestones[0].spoken).toBe(false);
  });
});

describe.each([
  ["fail", "failed"],
  ["timeout", "failed"],
  ["muted", "muted"],
])("the speech mode %s", (speechMode, cause) => {
  async function failReadings() {
    const app = await unsealVerses(2, { device: { speechMode } });
    await advanceTime(60_000);
    return app;
  }

  it("offers the first verse for a tap", async () => {
    const app = await failReadings();

    expect(app.runtime.stores.playback.getState()).toMatchObject({
      activeVerse: null,
      unheard: { verse: { index: 1 }, cause },
    });
  });

  it("leaves other audio restored", async () => {
    expect((await failReadings()).audioSession.isDucking()).toBe(false);
  });

  it("is cleared by a tap that succeeds", async () => {
    const app = await failReadings();
    app.device.setState({ speechMode: "succeed" });

    const outcome = app.runtime.playback.playVerse(getTodayVerses(app)[0]);
    await advanceTime(10_000);

    expect([await outcome, app.runtime.stores.playback.getState().unheard]).toEqual(["completed", null]);
  });
});
