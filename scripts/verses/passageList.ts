import { MOODS, type Mood } from "../../packages/core/src/verses/verse";

export interface Passage {
  id: string;
  reference: string;
  book: string;
  chapter: number;
  firstVerse: number;
  lastVerse: number;
  /** Empty for a retired passage. */
  moods: Mood[];
}

const MAX_MOOD_COUNT = 3;
const PASSAGE_LINE = /^((.+?) (\d+):(\d+)(?:-(\d+))?)(?:\s+(.+))?$/;

function parseMoods(moodList: string | undefined, reference: string): Mood[] {
  const moods = (moodList?.split(/\s+/) ?? []).map((name) => {
    const mood = MOODS.find((candidate) => candidate === name);
    if (mood === undefined) throw new Error(`${reference}: unknown mood "${name}"`);
    return mood;
  });
  if (moods.length > MAX_MOOD_COUNT || new Set(moods).size < moods.length) {
    throw new Error(`${reference}: expected at most ${MAX_MOOD_COUNT} distinct moods, received "${moodList}"`);
  }
  return moods;
}

function parsePassage(line: string): Passage {
  const match = PASSAGE_LINE.exec(line);
  if (!match) throw new Error(`Expected "Book C:V[-V] [mood ...]", received "${line}"`);

  const [, reference = "", book = "", chapter, firstVerse, lastVerse, moodList] = match;
  if (lastVerse !== undefined && Number(lastVerse) <= Number(firstVerse)) {
    throw new Error(`${reference}: the last verse must be greater than the first`);
  }
  return {
    id: reference.toLowerCase().replace(/[ :]/g, "-"),
    reference,
    book,
    chapter: Number(chapter),
    firstVerse: Number(firstVerse),
    lastVerse: Number(lastVerse ?? firstVerse),
    moods: parseMoods(moodList, reference),
  };
}

/** Parses one passage a line, ignoring blank lines and lines that start with `#`. */
export function parsePassageList(passageList: string): Passage[] {
  return passageList
    .split("\n")
    .map((line) => line.trim())
    .filter((line) => line !== "" && !line.startsWith("#"))
    .map(parsePassage);
}
