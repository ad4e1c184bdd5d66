import { DEFAULT_SETTINGS, EMPTY_HISTORY_SUMMARY, listRecords } from "@lampway/core";
import { createDayRecord, createKeptVerse, createWalkSession } from "@lampway/core/test";
import { describe, expect, it } from "vitest";

import { createFakeKeyValueStorage } from "../../test/fakeKeyValueStorage";
import { readLaunchState } from "./readState";
import { NewerFormatError, serializeEnvelope } from "./valueFormat";
import { createValueStorage } from "./valueStorage";

const SETTINGS = { ...DEFAULT_SETTINGS, goalSteps: 6000, silenceSec: 60, onboarded: true, onboardedDate: "2026-12-30" };
const TRUNCATED_TEXT = '{"version":1,"data":[{"da';
const CHECKPOINT_ENTRY = {
  "lampway/history-checkpoint": serializeEnvelope({ ...EMPTY_HISTORY_SUMMARY, endDate: "2027-01-01" }),
};

function createStorage(overrides = {}) {
  const entries = {
    "lampway/settings": serializeEnvelope(SETTINGS),
    "lampway/days/2026-12": serializeEnvelope([createDayRecord({ date: "2026-12-31" })]),
    "lampway/days/2027-01": serializeEnvelope([createDayRecord({ goalSteps: 6000 })]),
    "lampway/kept/2026-12": serializeEnvelope([createKeptVerse({ date: "2026-12-31" })]),
  };
  return createFakeKeyValueStorage(Object.entries({ ...entries, ...overrides }));
}

function readState(storage) {
  return readLaunchState(createValueStorage({ storage, clock: { getTimeMs: () => 1234 } }));
}

function listDates(state) {
  return listRecords(state.daysByMonth).map((day) => day.date);
}

describe("valid data", () => {
  it("is a fresh install when storage is empty", async () => {
    expect(await readState(createFakeKeyValueStorage())).toMatchObject({
      settings: { onboarded: false, goalSteps: 10_000 },
    });
  });

  it("is read without a write", async () => {
    const storage = createStorage();

    await readState(storage);

    expect(storage.writtenKeys).toEqual([]);
  });

  it("leaves the months before the checkpoint unread", async () => {
    const state = await readState(createStorage(CHECKPOINT_ENTRY));

    expect([listDates(state), state.unloadedMonths]).toEqual([["2027-01-09"], ["2026-12"]]);
  });

  it("includes the kept verses of months before the checkpoint", async () => {
    const state = await readState(createStorage(CHECKPOINT_ENTRY));

    expect(listRecords(state.keptByMonth)).toHaveLength(1);
  });

  it("closes a killed walk at its last checkpoint", async () => {
    const walk = createWalkSession({ endedAt: null, checkpointAt: "2027-01-09T13:12:00.000Z" });

    const state = await readState(createStorage({ "lampway/walks/2027-01": serializeEnvelope([walk]) }));

    expect(listRecords(state.walksByMonth)).toMatchObject([{ endedAt: "2027-01-09T13:12:00.000Z" }]);
  });
});

describe("a damaged value", () => {
  it.each([TRUNCATED_TEXT, "", "null", "[]", '{"version":1,"data":{}}'])(
    "%j leaves other months readable",
    async (text) => {
      expect(listDates(await readState(createStorage({ "lampway/days/2026-12": text })))).toEqual(["2027-01-09"]);
    },
  );

  it("is copied to a quarantine key", async () => {
    const storage = createStorage({ "lampway/days/2026-12": TRUNCATED_TEXT });

    await readState(storage);

    expect(storage.entries.get("lampway/quarantine/1234/days/2026-12")).toBe(TRUNCATED_TEXT);
  });

  it("is not loaded as empty when its quarantine copy cannot be written", async () => {
    const storage = createStorage({ "lampway/days/2026-12": TRUNCATED_TEXT });
    storage.failWrites = true;

    await expect(readState(storage)).rejects.toThrow("failWrites");
  });

  it("is quarantined once", async () => {
    const storage = createStorage({ "lampway/days/2026-12": TRUNCATED_TEXT, "lampway/entitlement": TRUNCATED_TEXT });
    await readState(storage);
    storage.writtenKeys = [];

    await readState(storage);

    expect(storage.writtenKeys).toEqual([]);
  });

  it("keeps its valid records", async () => {
    const days = [createDayRecord({ date: "2027-01-07" }), null, createDayRecord({ steps: -1 })];

    const state = await readState(createStorage({ "lampway/days/2027-01": serializeEnvelope(days) }));

    expect(listDates(state)).toEqual(["2026-12-31", "2027-01-07"]);
  });

  it("keeps its valid settings", async () => {
    const storage = createStorage({ "lampway/settings": serializeEnvelope({ ...SETTINGS, speechRate: 9 }) });

    expect((await readState(storage)).settings).toMatchObject({ silenceSec: 60, speechRate: 1 });
  });

  it("in the settings is inferred from the day records", async () => {
    const { settings } = await readState(createStorage({ "lampway/settings": TRUNCATED_TEXT }));

    expect(settings).toMatchObject({ onboarded: true, onboardedDate: "2026-12-31", goalSteps: 6000 });
  });

  it("in both the settings and the recent days still leaves an onboarding date", async () => {
    const damagedEntries = { "lampway/settings": TRUNCATED_TEXT, "lampway/days/2027-01": TRUNCATED_TEXT };

    const { settings } = await readState(createStorage({ ...CHECKPOINT_ENTRY, ...damagedEntries }));

    expect(settings).toMatchObject({ onboarded: true, onboardedDate: "2026-12-01" });
  });

  it("in the checkpoint makes every month load", async () => {
    const state = await readState(createStorage({ "lampway/history-checkpoint": TRUNCATED_TEXT }));

    expect(listDates(state)).toEqual(["2026-12-31", "2027-01-09"]);
  });

  it("in the entitlement grants nothing", async () => {
    const state = await readState(createStorage({ "lampway/entitlement": serializeEnvelope({ tier: "plus" }) }));

    expect(state.entitlement).toBeNull();
  });
});

describe("a newer format version", () => {
  it.each(["settings", "entitlement", "history-checkpoint", "days/2027-01", "kept/2027-01", "walks/2027-01"])(
    "in %s rejects the read",
    async (name) => {
      const storage = createStorage({ [`lampway/${name}`]: '{"version":2,"data":[]}' });

      await expect(readState(storage)).rejects.toBeInstanceOf(NewerFormatError);
    },
  );
});
