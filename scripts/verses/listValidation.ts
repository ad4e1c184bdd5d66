import type { Passage } from "./passageList";

function hasOverlap(first: Passage, second: Passage): boolean {
  // A retired passage may overlap the wider or narrower range that replaces it.
  if (first.moods.length === 0 || second.moods.length === 0) return first.id === second.id;
  return (
    first.book === second.book &&
    first.chapter === second.chapter &&
    first.firstVerse <= second.lastVerse &&
    second.firstVerse <= first.lastVerse
  );
}

export function findOverlapErrors(passages: Passage[]): string[] {
  return passages.flatMap((passage, index) =>
    passages
      .slice(0, index)
      .filter((earlierPassage) => hasOverlap(earlierPassage, passage))
      .map((earlierPassage) => `${passage.reference}: overlaps ${earlierPassage.reference}`),
  );
}

export function findRemovedIdErrors(passages: Passage[], releasedIds: string[]): string[] {
  const listedIds = new Set(passages.map((passage) => passage.id));
  return releasedIds
    .filter((id) => !listedIds.has(id))
    .map((id) => `${id}: released id is missing; to retire it, list its reference with no moods`);
}
