import { describe, expect, it } from "vitest";

import { createDayRecord } from "../../test/builders";
import { getAutoplayPendingVerses, getMilestones, getUnsealedVerses, unsealPassedMilestones } from "./milestones";

const UNSEAL_OPTIONS = { tier: "plus", nowMs: Date.parse("2027-01-09T20:00:00Z"), autoplayPending: true };

describe("getMilestones", () => {
  it("puts a threshold at each quarter of the goal", () => {
    const milestones = getMilestones(createDayRecord({ goalSteps: 1500 }), "free");

    expect(milestones.map((milestone) => milestone.thresholdSteps)).toEqual([375, 750, 1125, 1500]);
  });

  it.each([
    ["locks the last two on the free tier", "free", 0, ["sealed", "sealed", "locked", "locked"]],
    ["locks none on Plus", "plus", 1, ["unsealed", "sealed", "sealed", "sealed"]],
    ["keeps a verse unsealed after Plus expires", "free", 3, ["unsealed", "unsealed", "unsealed", "locked"]],
  ])("%s", (_case, tier, unsealedCount, expectedStates) => {
    const milestones = getMilestones(createDayRecord({ unsealedCount }), tier);

    expect(milestones.map((milestone) => milestone.state)).toEqual(expectedStates);
  });

  it("exposes no verse id", () => {
    const milestones = getMilestones(createDayRecord(), "free");

    expect(milestones[2]).toEqual({ date: "2027-01-09", index: 3, thresholdSteps: 6000, state: "locked" });
  });
});

describe("getUnsealedVerses", () => {
  it("omits every verse that is not unsealed", () => {
    const day = createDayRecord({ steps: 8000, mood: "weary", unsealedCount: 1 });

    expect(getUnsealedVerses(day)).toEqual([{ date: "2027-01-09", index: 1, verseId: "psalm-94-19", mood: "weary" }]);
  });
});

describe("unsealPassedMilestones", () => {
  it.each([
    [1999, "plus", []],
    [2000, "plus", [1]],
    [6100, "plus", [1, 2, 3]],
    [8000, "plus", [1, 2, 3, 4]],
    [8000, "free", [1, 2]],
  ])("at %i steps on the %s tier unseals %j", (steps, tier, expectedIndexes) => {
    const day = unsealPassedMilestones(createDayRecord({ steps }), { ...UNSEAL_OPTIONS, tier });

    expect(getUnsealedVerses(day).map((verse) => verse.index)).toEqual(expectedIndexes);
  });

  it("keeps the time of an earlier unseal", () => {
    const day = unsealPassedMilestones(createDayRecord({ steps: 4000, unsealedCount: 1 }), UNSEAL_OPTIONS);

    const unsealTimes = day.milestones.map((record) => record.unsealedAt);
    expect(unsealTimes).toEqual(["2027-01-09T11:00:00.000Z", "2027-01-09T20:00:00.000Z", null, null]);
  });

  it("marks only the new verse for autoplay", () => {
    const day = unsealPassedMilestones(createDayRecord({ steps: 4000, unsealedCount: 1 }), UNSEAL_OPTIONS);

    expect(getAutoplayPendingVerses(day).map((verse) => verse.index)).toEqual([2]);
  });
});
