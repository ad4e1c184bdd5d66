import { describe, expect, it } from "vitest";

import { groupByMonth, listRecords, removeRecord, upsertRecord } from "./monthlyRecords";

const RECORDS_BY_MONTH = groupByMonth([
  { id: "c", date: "2027-01-09" },
  { id: "b", date: "2027-01-01" },
  { id: "a", date: "2026-12-31" },
]);

describe("listRecords", () => {
  it("orders the records by date", () => {
    expect(listRecords(RECORDS_BY_MONTH).map((record) => record.id)).toEqual(["a", "b", "c"]);
  });
});

describe("upsertRecord", () => {
  const updated = upsertRecord(RECORDS_BY_MONTH, { id: "c", date: "2027-01-10" }, "id");

  it("replaces the record that has the same key", () => {
    expect(updated["2027-01"].map((record) => record.date)).toEqual(["2027-01-10", "2027-01-01"]);
  });

  it("keeps the identity of the other months", () => {
    expect(updated["2026-12"]).toBe(RECORDS_BY_MONTH["2026-12"]);
  });
});

describe("removeRecord", () => {
  it("keeps an emptied month, so that the removal is written", () => {
    expect(removeRecord(RECORDS_BY_MONTH, { id: "a", date: "2026-12-31" }, "id")["2026-12"]).toEqual([]);
  });
});
