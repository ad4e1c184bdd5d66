import { describe, expect, it } from "vitest";

import { extractVerseText } from "./osisText";

const NOTE = '<note placement="foot"><reference type="annotateRef">1:1 </reference>or, road</note>';

describe("extractVerseText", () => {
  it.each([
    ["a psalm title", '<title canonical="true" type="psalm">A title.</title> The path is dry.'],
    ["an acrostic letter", "<title><foreign>נ NUN.</foreign></title> The path is dry."],
    ["a speaker heading", "<speaker>Friends</speaker> The path is dry."],
    ["a colophon", 'The path is dry. <chapter eID="1"/> <title>Sent <transChange>by</transChange> post.</title>'],
    ["a pilcrow", '<q marker="" who="Jesus">¶ The path is dry.</q>'],
    ["a footnote", `The path is dry.${NOTE}`],
    ["a marked Selah", 'The path is dry. <l sID="1" type="selah"/>Selah.<l eID="1" type="selah"/>'],
    ["an unmarked Selah", "The path is dry. Selah:"],
    ["the musical term before a Selah", "The path is dry. Higgaion. Selah."],
  ])("removes %s", (_, markup) => {
    expect(extractVerseText(markup)).toBe("The path is dry.");
  });

  it("keeps Selah as a place name", () => {
    expect(extractVerseText("We walked from Selah to the coast.")).toBe("We walked from Selah to the coast.");
  });

  it("keeps the capitals of the divine name", () => {
    expect(extractVerseText("Type <divineName><w>LORD’s</w></divineName> here.")).toBe("Type LORD’s here.");
  });

  it("capitalizes a divine name that the source marks in lowercase", () => {
    expect(extractVerseText("Type <divineName>Lord</divineName> here.")).toBe("Type LORD here.");
  });

  it("keeps the words that translators added", () => {
    expect(extractVerseText('The path <transChange type="added">is</transChange> dry.')).toBe("The path is dry.");
  });

  it("joins a word that the markup splits", () => {
    expect(extractVerseText("<w>Don</w>’<w>t</w> <w>run</w>.")).toBe("Don’t run.");
  });

  it("separates poetry lines with one space", () => {
    expect(extractVerseText('Left foot,<l eID="1"/><l sID="2"/>right foot.')).toBe("Left foot, right foot.");
  });

  it("joins poetry lines at a dash with no space", () => {
    expect(extractVerseText('Left foot—<l eID="1"/> <l sID="2"/>right foot.')).toBe("Left foot—right foot.");
  });

  it("restores the space that the source drops after a note", () => {
    expect(extractVerseText(`The path${NOTE}is dry.`)).toBe("The path is dry.");
  });

  it("restores that space after a closing quotation mark", () => {
    expect(extractVerseText(`“Left,${NOTE}”said Ann.`)).toBe("“Left,” said Ann.");
  });

  it("leaves no space between a note and the next punctuation mark", () => {
    expect(extractVerseText(`Which path ${NOTE} ?`)).toBe("Which path?");
  });
});
