import { describe, expect, it } from "vitest";

import { createKeptVerse } from "../../test/builders";
import { listRecords } from "../records/monthlyRecords";
import { addKeptVerse } from "./keptVerse";

describe("addKeptVerse", () => {
  const keptByMonth = addKeptVerse({}, createKeptVerse({ id: "first", date: "2026-10-01", source: "reveal" }));

  it("keeps a verse once, although it unsealed in two months", () => {
    const updated = addKeptVerse(keptByMonth, createKeptVerse({ id: "second", source: "deck" }));

    expect(listRecords(updated)).toMatchObject([{ id: "first", date: "2026-10-01", source: "reveal" }]);
  });

  it("sets the source to walk when a walk keeps the verse again", () => {
    const updated = addKeptVerse(keptByMonth, createKeptVerse({ id: "second", source: "walk" }));

    expect(listRecords(updated)).toMatchObject([{ id: "first", date: "2026-10-01", source: "walk" }]);
  });

  it("adds a different verse", () => {
    const updated = addKeptVerse(keptByMonth, createKeptVerse({ id: "second", verseId: "psalm-23-1" }));

    expect(listRecords(updated)).toMatchObject([{ id: "first" }, { id: "second" }]);
  });
});
