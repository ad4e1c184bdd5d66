import { describe, expect, it } from "vitest";

import { generateVerses, serializeVerses } from "./generateVerses";
import { parsePassageList } from "./passageList";
import { KING_JAMES_VERSION, WORLD_ENGLISH_BIBLE } from "./translationSources";

/** Generates `passageList` from a book named Sample, whose first chapter holds `verseTexts`. */
function generateSample(passageList, verseTexts, source = WORLD_ENGLISH_BIBLE) {
  const markupByReference = new Map(verseTexts.map((text, index) => [`Sample 1:${index + 1}`, text]));
  return generateVerses(parsePassageList(passageList), markupByReference, source);
}

describe("generateVerses", () => {
  it("joins the verses of a range into one text", () => {
    expect(generateSample("Sample 1:1-2 weary", ["“Turn left,", "then rest.”"])).toEqual({
      verses: [
        {
          id: "sample-1-1-2",
          book: "Sample",
          chapter: 1,
          verse: "1-2",
          text: "Turn left, then rest.",
          moods: ["weary"],
        },
      ],
      errors: [],
    });
  });

  it("keeps the text of a retired passage", () => {
    expect(generateSample("Sample 1:1", ["Turn left."]).verses).toMatchObject([{ text: "Turn left.", moods: [] }]);
  });

  it("joins a word that the King James module splits", () => {
    const { verses } = generateSample("Sample 1:1", ["Walk <w>bold</w> <w>ly</w>."], KING_JAMES_VERSION);

    expect(verses[0].text).toBe("Walk boldly.");
  });

  it("names every unknown reference", () => {
    expect(generateSample("Smaple 1:1\nSample 2:1\nSample 1:1-2", ["Turn left."]).errors).toEqual([
      "Smaple 1:1 (World English Bible): unknown reference",
      "Sample 2:1 (World English Bible): unknown reference",
      "Sample 1:1-2 (World English Bible): unknown reference",
    ]);
  });

  it("treats a verse that holds only a note as unknown", () => {
    expect(generateSample("Sample 1:1", ["<note>Moved.</note>"]).errors).toEqual([
      "Sample 1:1 (World English Bible): unknown reference",
    ]);
  });

  it("rejects a verse with a stray USFM marker", () => {
    expect(generateSample("Sample 1:1", ["Turn \\nd leftpathgate."], KING_JAMES_VERSION).errors).toEqual([
      "Sample 1:1 (King James Version): the module's text is corrupt",
    ]);
  });

  it("accepts 320 characters", () => {
    expect(generateSample("Sample 1:1", [`${"A".repeat(319)}.`]).errors).toEqual([]);
  });

  it("rejects 321 characters", () => {
    expect(generateSample("Sample 1:1", [`${"A".repeat(320)}.`]).errors).toEqual([
      "Sample 1:1 (World English Bible): 321 characters, maximum 320",
    ]);
  });
});

describe("sentence boundaries", () => {
  it.each([
    ["with a lowercase letter", ["Turn left.", "then rest."]],
    ["after a comma", ["When it rains,", "I rest."]],
  ])("rejects a passage that starts %s", (_, verseTexts) => {
    expect(generateSample("Sample 1:2", verseTexts).errors).toEqual([
      "Sample 1:2 (World English Bible): starts inside a sentence",
    ]);
  });

  it.each([
    ["after a closed quotation", ["Ann said, “Turn left.”", "I rest."]],
    ["a quotation after a comma", ["Ann said,", "“Turn left.”"]],
  ])("accepts a passage that starts %s", (_, verseTexts) => {
    expect(generateSample("Sample 1:2", verseTexts).errors).toEqual([]);
  });

  it("rejects a passage that continues a sentence of the previous chapter", () => {
    const markupByReference = new Map([
      ["Sample 1:1", "Turn left."],
      ["Sample 1:2", "When it rains,"],
      ["Sample 2:1", "I rest."],
    ]);

    const { errors } = generateVerses(parsePassageList("Sample 2:1"), markupByReference, WORLD_ENGLISH_BIBLE);

    expect(errors).toEqual(["Sample 2:1 (World English Bible): starts inside a sentence"]);
  });

  it("rejects a final semicolon in the World English Bible", () => {
    expect(generateSample("Sample 1:1", ["Turn left;"]).errors).toEqual([
      "Sample 1:1 (World English Bible): ends inside a sentence",
    ]);
  });

  it("accepts a final semicolon in the King James Version", () => {
    expect(generateSample("Sample 1:1", ["Turn left;"], KING_JAMES_VERSION).errors).toEqual([]);
  });

  it("rejects a final comma in the King James Version", () => {
    expect(generateSample("Sample 1:1", ["Turn left,"], KING_JAMES_VERSION).errors).toEqual([
      "Sample 1:1 (King James Version): ends inside a sentence",
    ]);
  });
});

describe("serializeVerses", () => {
  it("writes one passage a line", () => {
    const { verses } = generateSample("Sample 1:1 weary\nSample 1:2", ["Left.", "Right."]);

    expect(serializeVerses(verses).split("\n")).toEqual([
      "[",
      '{"id":"sample-1-1","book":"Sample","chapter":1,"verse":"1","text":"Left.","moods":["weary"]},',
      '{"id":"sample-1-2","book":"Sample","chapter":1,"verse":"2","text":"Right.","moods":[]}',
      "]",
      "",
    ]);
  });
});
