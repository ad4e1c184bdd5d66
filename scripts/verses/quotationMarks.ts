// ’ is an apostrophe before a letter ("don’t") or after an s ("eagles’ wings").
const QUOTATION_MARK = /[“”‘]|(?<!s)’(?!\p{L})/gu;

const OPENING_BY_CLOSING_MARK = new Map([
  ["”", "“"],
  ["’", "‘"],
]);

type IndexPair = [openingIndex: number, closingIndex: number];

function findMatchedPairs(text: string): IndexPair[] {
  const pairs: IndexPair[] = [];
  const openMarks: { mark: string; index: number }[] = [];
  for (const { 0: mark, index } of text.matchAll(QUOTATION_MARK)) {
    const openingMark = OPENING_BY_CLOSING_MARK.get(mark);
    const innermost = openMarks.at(-1);
    if (openingMark === undefined) {
      // A speech repeats its opening mark at each new paragraph; the repeat opens nothing.
      if (innermost?.mark !== mark) openMarks.push({ mark, index });
    } else if (innermost?.mark === openingMark) {
      pairs.push([innermost.index, index]);
      openMarks.pop();
    }
  }
  return pairs;
}

function enclosesWholeText(text: string, [openingIndex, closingIndex]: IndexPair): boolean {
  return !/\p{L}/u.test(text.slice(0, openingIndex) + text.slice(closingIndex));
}

/** Removes the quotation marks that the excerpt leaves unmatched or that enclose all of it. */
export function removeExcessQuotationMarks(excerpt: string): string {
  const retainedIndexes = findMatchedPairs(excerpt)
    .filter((pair) => !enclosesWholeText(excerpt, pair))
    .flat();
  return excerpt.replace(QUOTATION_MARK, (mark, index: number) => (retainedIndexes.includes(index) ? mark : ""));
}
