import { createDayRecord } from "@lampway/core/test";

import { START_TIME, type TestOptions } from "./testRuntime";

/** Today at `steps` of 8,000, with the verses of `VERSE_IDS` and a pedometer history that agrees. */
export function createTodayOptions(steps: number, dayOverrides: Parameters<typeof createDayRecord>[0] = {}) {
  return {
    days: [createDayRecord({ steps, ...dayOverrides })],
    device: { stepSamples: [{ timestampMs: START_TIME.getTime() - 60_000, stepCount: steps }] },
  } satisfies TestOptions;
}

/** A day whose goal was met, with no verse unsealed. */
export function createMetDay(date: string) {
  return createDayRecord({ date, steps: 8000 });
}

export const YESTERDAY_VERSE_IDS = ["psalm-23-1", "isaiah-41-10", "psalm-118-24", "genesis-1-31"];

export function createYesterday(unsealedCount: number) {
  return createDayRecord({
    date: "2027-01-08",
    steps: 2000 * unsealedCount,
    unsealedCount,
    verseIds: YESTERDAY_VERSE_IDS,
  });
}
