export interface TranslationSource {
  name: string;
  moduleName: string;
  debianPackage: string;
  outputFileName: string;
  /** The punctuation that a passage may end with. */
  endPunctuation: string[];
  /** The punctuation that the verse before a passage may end with. */
  precedingPunctuation: string[];
  /** Phrases in which the module's word tagging splits a word with a space. */
  spacingRepairs: [splitPhrase: string, repairedPhrase: string][];
}

export const WORLD_ENGLISH_BIBLE: TranslationSource = {
  name: "World English Bible",
  moduleName: "engWEB2015eb",
  debianPackage: "sword-text-web",
  outputFileName: "world-english-bible.json",
  endPunctuation: [".", "?", "!"],
  precedingPunctuation: [".", "?", "!", ":"],
  spacingRepairs: [],
};

// The 1769 punctuation separates complete sentences with colons and semicolons.
export const KING_JAMES_VERSION: TranslationSource = {
  name: "King James Version",
  moduleName: "engKJV2006eb",
  debianPackage: "sword-text-kjv",
  outputFileName: "king-james-version.json",
  endPunctuation: [".", "?", "!", ":", ";"],
  // It has no quotation marks: speech starts with a capital after a comma.
  precedingPunctuation: [".", "?", "!", ":", ";", ","],
  spacingRepairs: [
    ["bold ly", "boldly"],
    ["what soever", "whatsoever"],
    ["abounding there in", "abounding therein"],
    ["carry no thing", "carry nothing"],
    ["which can not", "which cannot"],
    ["he can not deny", "he cannot deny"],
  ],
};
