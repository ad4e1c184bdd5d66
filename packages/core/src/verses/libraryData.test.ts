import { readFileSync } from "node:fs";
import { describe, expect, it } from "vitest";

import kingJamesVersion from "./data/king-james-version.json";
import worldEnglishBible from "./data/world-english-bible.json";
import { formatShareText } from "./formatShareText";
import { formatSpeech } from "./formatSpeech";
import { MOODS } from "./verse";

const RELEASED_IDS_URL = new URL("../../../../scripts/verses/released-ids.txt", import.meta.url);

function hasUnbalancedQuotationMarks(text) {
  return text.split("“").length !== text.split("”").length;
}

describe("verse library", () => {
  it("has at least 800 passages in the pool", () => {
    expect(worldEnglishBible.filter(({ moods }) => moods.length > 0).length).toBeGreaterThanOrEqual(800);
  });

  it.each(MOODS)("has four %s passages a day for 61 days", (mood) => {
    expect(worldEnglishBible.filter(({ moods }) => moods.includes(mood)).length).toBeGreaterThanOrEqual(244);
  });

  it("differs between the translations only in its text", () => {
    const omitText = (verse) => ({ ...verse, text: undefined });

    expect(kingJamesVersion.map(omitText)).toEqual(worldEnglishBible.map(omitText));
  });

  it.each([
    ["Yahweh", worldEnglishBible],
    ["LORD", kingJamesVersion],
  ])("keeps the divine name %s", (divineName, verses) => {
    expect(verses.find(({ id }) => id === "psalm-23-1").text).toContain(divineName);
  });
});

describe.each([
  ["World English Bible", worldEnglishBible],
  ["King James Version", kingJamesVersion],
])("%s", (_, verses) => {
  const texts = verses.map(({ text }) => text);

  it("resolves every released id", () => {
    const releasedIds = readFileSync(RELEASED_IDS_URL, "utf8").match(/\S+/g);

    expect(verses.map(({ id }) => id)).toEqual(releasedIds);
  });

  it("has only URL-safe ids", () => {
    expect(verses.filter(({ id }) => !/^[a-z0-9-]+$/.test(id))).toEqual([]);
  });

  it("has no text over 320 characters", () => {
    expect(texts.filter((text) => text.length > 320)).toEqual([]);
  });

  it("has no text under two references", () => {
    expect(texts.filter((text, index) => texts.indexOf(text) !== index)).toEqual([]);
  });

  it.each([
    ["markup, digits or foreign letters", /[^A-Za-z ,.;:?!’‘“”()—-]/],
    ["musical directions or psalm titles", /Selah|Higgaion|Chief Musician|music director|A Psalm (of|by)/i],
    ["a missing space", /[,.;:?!”][A-Za-z“]|[a-z][A-Z“]/],
    ["an excess space", /^ | $| [ ,.;:?!”’]|[“‘] /],
  ])("has no text with %s", (_, pattern) => {
    expect(texts.filter((text) => pattern.test(text))).toEqual([]);
  });

  it("shares every passage with balanced quotation marks", () => {
    expect(verses.map(formatShareText).filter(hasUnbalancedQuotationMarks)).toEqual([]);
  });

  it("shares no passage with doubled quotation marks", () => {
    expect(verses.map(formatShareText).filter((shareText) => /““|””/.test(shareText))).toEqual([]);
  });

  it("speaks no word in capitals", () => {
    expect(verses.map(formatSpeech).filter((speech) => /[A-Z]{2}/.test(speech))).toEqual([]);
  });
});
