import { describe, expect, it } from "vitest";

import { createDayRecord } from "../../test/builders";
import { getRemainingSilenceMs, getWalkDurationMs, startWalk, transitionWalk } from "./walkMachine";

const SPEECH_FINISHED = { type: "speechFinished", silenceMs: 30_000 };
const SILENCE_ELAPSED = { type: "silenceElapsed" };
const PAUSE = { type: "pause", cause: "user" };
const RESUME = { type: "resume" };
const END = { type: "end" };

function createDayUpdate(steps, date = "2027-01-09") {
  return { type: "dayUpdated", day: createDayRecord({ date, steps, unsealedCount: Math.floor(steps / 2000) }) };
}

/** Starts a walk at time 0. `events` maps a time in seconds to its event. */
function runWalk(startSteps, events = {}) {
  return Object.entries(events).reduce(
    (walk, [seconds, event]) => transitionWalk(walk, event, Number(seconds) * 1000),
    startWalk("walk-id", createDayUpdate(startSteps).day, 0),
  );
}

describe("quarters", () => {
  it("speaks a quarter when the day's total passes it", () => {
    const walk = runWalk(1900, { 60: createDayUpdate(2000) });

    expect(walk.phase).toMatchObject({ state: "speaking", verse: { index: 1 } });
  });

  it("starts with the first quarter already passed", () => {
    expect(runWalk(4100).phase).toMatchObject({ state: "speaking", verse: { index: 1 } });
  });

  it("holds the silence although another quarter has passed", () => {
    expect(runWalk(2000, { 11: SPEECH_FINISHED, 20: createDayUpdate(4000) }).phase.state).toBe("silence");
  });

  it("speaks the next passed quarter after the silence", () => {
    const walk = runWalk(4100, { 11: SPEECH_FINISHED, 41: SILENCE_ELAPSED });

    expect(walk.phase).toMatchObject({ state: "speaking", verse: { index: 2 } });
  });

  it("continues after the goal is reached", () => {
    const events = Array.from({ length: 4 }, () => [SPEECH_FINISHED, SILENCE_ELAPSED]).flat();

    expect(runWalk(8000, events).phase).toEqual({ state: "walking" });
  });

  it("plays the new day's quarters after midnight", () => {
    const walk = runWalk(2000, { 11: SPEECH_FINISHED, 41: SILENCE_ELAPSED, 900: createDayUpdate(2000, "2027-01-10") });

    expect(walk.session.playedMilestones).toEqual([
      { date: "2027-01-09", index: 1 },
      { date: "2027-01-10", index: 1 },
    ]);
  });
});

describe("session steps", () => {
  it("exclude the steps before the walk", () => {
    expect(runWalk(1000, { 60: createDayUpdate(1100) }).session.sessionSteps).toBe(100);
  });

  it("exclude the steps of a pause", () => {
    const walk = runWalk(0, { 10: PAUSE, 20: createDayUpdate(500), 30: RESUME, 40: createDayUpdate(520) });

    expect(walk.session.sessionSteps).toBe(20);
  });

  it("continue across midnight", () => {
    const walk = runWalk(1000, {
      60: createDayUpdate(1100),
      120: createDayUpdate(0, "2027-01-10"),
      180: createDayUpdate(50, "2027-01-10"),
    });

    expect(walk.session.sessionSteps).toBe(150);
  });
});

describe("pause", () => {
  it("stops the duration", () => {
    expect(getWalkDurationMs(runWalk(0, { 10: PAUSE, 100: RESUME }), 105_000)).toBe(15_000);
  });

  it("triggers no quarter", () => {
    expect(runWalk(0, { 10: PAUSE, 20: createDayUpdate(2000) }).session.playedMilestones).toEqual([]);
  });

  it("ignores speech that finishes late", () => {
    expect(runWalk(2000, { 3: PAUSE, 4: SPEECH_FINISHED }).phase.state).toBe("paused");
  });

  it("keeps its first cause", () => {
    expect(runWalk(0, { 3: PAUSE, 4: { type: "pause", cause: "interruption" } }).phase.cause).toBe("user");
  });

  it("starts after 30 minutes without a step", () => {
    const walk = runWalk(0, { 60: createDayUpdate(10), 1860: createDayUpdate(10) });

    expect(walk.phase).toMatchObject({ state: "paused", cause: "inactivity" });
  });

  it("does not start one second earlier", () => {
    expect(runWalk(0, { 60: createDayUpdate(10), 1859: createDayUpdate(10) }).phase.state).toBe("walking");
  });
});

describe("resume", () => {
  it("restarts the interrupted verse", () => {
    expect(runWalk(4000, { 3: PAUSE, 60: RESUME }).phase).toMatchObject({ state: "speaking", verse: { index: 1 } });
  });

  it("continues the remaining silence", () => {
    expect(getRemainingSilenceMs(runWalk(2000, { 11: SPEECH_FINISHED, 21: PAUSE, 500: RESUME }), 500_000)).toBe(20_000);
  });

  it("plays the quarter passed during the pause", () => {
    const walk = runWalk(0, { 10: PAUSE, 20: createDayUpdate(2000), 30: RESUME });

    expect(walk.phase).toMatchObject({ state: "speaking", verse: { index: 1 } });
  });

  it("restarts the inactivity timeout", () => {
    const walk = runWalk(0, { 1800: createDayUpdate(0), 1900: RESUME, 1902: createDayUpdate(0) });

    expect(walk.phase.state).toBe("walking");
  });
});

describe("end", () => {
  it("records the verse that was being spoken", () => {
    expect(runWalk(4000, { 3: END }).session).toMatchObject({
      endedAt: "1970-01-01T00:00:03.000Z",
      playedMilestones: [{ date: "2027-01-09", index: 1 }],
    });
  });

  it("happens to a walk left paused for three hours", () => {
    expect(runWalk(0, { 60: PAUSE, 10_800: createDayUpdate(0) }).phase.state).toBe("ended");
  });

  it("does not happen to a walk paused shortly before midnight", () => {
    expect(runWalk(0, { 60: PAUSE, 600: createDayUpdate(0, "2027-01-10") }).phase.state).toBe("paused");
  });

  it("is final", () => {
    const walk = runWalk(0, { 3: END });

    expect(transitionWalk(walk, createDayUpdate(2000), 9000)).toBe(walk);
  });

  it("records no negative duration after the clock moves back", () => {
    expect(runWalk(0, { [-3600]: END }).session.durationMs).toBe(0);
  });
});
