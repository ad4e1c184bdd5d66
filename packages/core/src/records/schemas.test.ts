import { describe, expect, it } from "vitest";

import { createDayRecord, library } from "../../test/builders";
import { DEFAULT_SETTINGS } from "../settings/settings";
import { createRecordSchemas, parseMilestoneKey, settingsSchema } from "./schemas";

describe("parseMilestoneKey", () => {
  it("parses the text of a link", () => {
    expect(parseMilestoneKey({ date: "2027-01-09", index: "3" })).toEqual({ date: "2027-01-09", index: 3 });
  });

  it.each([
    { date: "2027-02-30", index: "1" },
    { date: "2027-01-09", index: "0" },
    { date: "2027-01-09", index: "5" },
    { date: "2027-01-09", index: ["1"] },
    {},
  ])("returns null for %j", (parts) => {
    expect(parseMilestoneKey(parts)).toBeNull();
  });
});

describe("settingsSchema", () => {
  it.each([{ speechRate: 0.8 }, { speechRate: 1.2 }, { reminderTime: "23:59" }])("accepts %j", (overrides) => {
    expect(settingsSchema.safeParse({ ...DEFAULT_SETTINGS, ...overrides }).success).toBe(true);
  });

  it.each([{ goalSteps: 0 }, { speechRate: 1.3 }, { silenceSec: 45 }, { reminderTime: "24:00" }, { translation: "x" }])(
    "rejects %j",
    (overrides) => {
      expect(settingsSchema.safeParse({ ...DEFAULT_SETTINGS, ...overrides }).success).toBe(false);
    },
  );
});

describe("the day schema", () => {
  const schema = createRecordSchemas(library).day;
  const { milestones } = createDayRecord();

  it("counts a note in code points", () => {
    expect(schema.safeParse(createDayRecord({ moodNote: "🙏".repeat(140) })).success).toBe(true);
  });

  it("reads a blank note as null", () => {
    expect(schema.parse(createDayRecord({ moodNote: " " })).moodNote).toBeNull();
  });

  it.each([
    ["an impossible date", { date: "2027-02-30" }],
    ["an impossible count", { steps: 300_001 }],
    ["an unknown mood", { mood: "hungry" }],
    ["an overlong note", { moodNote: "a".repeat(141) }],
    ["three milestones", { milestones: milestones.slice(0, 3) }],
    ["milestones out of order", { milestones: [...milestones].reverse() }],
  ])("rejects %s", (_case, overrides) => {
    expect(schema.safeParse(createDayRecord(overrides)).success).toBe(false);
  });
});
