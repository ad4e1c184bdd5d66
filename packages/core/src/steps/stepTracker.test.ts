import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { applyBaselineHistory, applyCounterReading, applyHistoryTotal, createStepTracker } from "./stepTracker";

/** `counterValues` maps a time in seconds to the counter's value. */
function applyReadings(tracker, counterValues, hasHistory = true) {
  return Object.entries(counterValues).reduce(
    (current, [seconds, counterValue]) =>
      applyCounterReading(current, { timestampMs: Number(seconds) * 1000, counterValue }, hasHistory),
    tracker,
  );
}

describe("applyCounterReading", () => {
  const tracker = applyReadings(createStepTracker(4120), { 0: 90_000 });

  it("adds nothing for the first reading", () => {
    expect(tracker.totalSteps).toBe(4120);
  });

  it("adds the counter's advance since the baseline", () => {
    expect(applyReadings(tracker, { 5: 90_010, 10: 90_025 }).totalSteps).toBe(4145);
  });

  it("continues the day after a reboot restarts the counter", () => {
    expect(applyReadings(tracker, { 60: 0, 120: 100, 180: 200, 240: 300 }).totalSteps).toBe(4420);
  });

  it("is not inflated by a spike of the counter", () => {
    const spikedTracker = applyReadings(createStepTracker(3500), { 0: 3500, 30: 22_300, 60: 3560 });

    expect(applyHistoryTotal(spikedTracker, 3560).totalSteps).toBe(3560);
  });

  it.each([
    [2, 70, 4190],
    [2, 71, 4120],
    [3600, 110, 4230],
    [3600, 111, 4120],
  ])("with history, after %i s, gives a jump of %i a total of %i", (seconds, stepDelta, expectedTotal) => {
    expect(applyReadings(tracker, { [seconds]: 90_000 + stepDelta }).totalSteps).toBe(expectedTotal);
  });

  it.each([
    [3060, 7180],
    [3061, 4120],
  ])("without history, after 600 s, gives a jump of %i a total of %i", (stepDelta, expectedTotal) => {
    expect(applyReadings(tracker, { 600: 90_000 + stepDelta }, false).totalSteps).toBe(expectedTotal);
  });

  it.each([-1, 90_000.5, NaN, Infinity])("ignores the counter value %d", (counterValue) => {
    expect(applyReadings(tracker, { 5: counterValue })).toBe(tracker);
  });

  it("counts steps once when the clock moves back before the baseline", () => {
    const movedTracker = applyReadings(tracker, { [-60]: 90_030 });

    expect(applyBaselineHistory(movedTracker, 4150).totalSteps).toBe(4150);
  });
});

describe("step history", () => {
  const tracker = applyReadings(createStepTracker(1000), { 0: 0, 10: 50 });

  it("adds live steps to a count that arrives late for the baseline", () => {
    expect(applyBaselineHistory(tracker, 1200).totalSteps).toBe(1250);
  });

  it("adds no live steps to a total that already includes them", () => {
    expect(applyReadings(applyHistoryTotal(tracker, 1080), { 20: 80 }).totalSteps).toBe(1080);
  });

  describe.each([applyBaselineHistory, applyHistoryTotal])("%o", (applyHistory) => {
    it.each([900, -1, 2000.5, NaN, 300_001])("ignores the count %d", (stepCount) => {
      expect(applyHistory(tracker, stepCount)).toBe(tracker);
    });
  });

  it("never exceeds the steps taken, whatever its lag", () => {
    const interval = fc.record({ stepDelta: fc.nat(200), lagSteps: fc.nat(500), hasRestarted: fc.boolean() });

    const property = fc.property(fc.array(interval, { maxLength: 60, size: "max" }), (intervals) => {
      let current = createStepTracker(0);
      let counterValue = 0;
      const actualTotals = [];
      intervals.forEach(({ stepDelta, lagSteps, hasRestarted }, seconds) => {
        actualTotals.push((actualTotals.at(-1) ?? 0) + stepDelta);
        counterValue = hasRestarted ? 0 : counterValue + stepDelta;
        current = applyReadings(current, { [seconds]: counterValue });
        const historyTotal = actualTotals[seconds] - lagSteps;
        const baselineTotal = actualTotals[current.live.baseline.timestampMs / 1000];
        current = applyBaselineHistory(applyHistoryTotal(current, historyTotal), Math.min(historyTotal, baselineTotal));

        expect(current.totalSteps).toBeLessThanOrEqual(actualTotals[seconds]);
      });
    });

    fc.assert(property, { seed: 1 });
  });
});
