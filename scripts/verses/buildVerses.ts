import { readFileSync, writeFileSync } from "node:fs";

import { MOODS, TRANSLATIONS } from "../../packages/core/src/verses/verse";
import { generateVerses, serializeVerses } from "./generateVerses";
import { findOverlapErrors, findRemovedIdErrors } from "./listValidation";
import { parsePassageList } from "./passageList";
import { readSwordModule } from "./swordModule";
import { KING_JAMES_VERSION, WORLD_ENGLISH_BIBLE } from "./translationSources";

const PASSAGE_LIST_URL = new URL("passages.txt", import.meta.url);
const RELEASED_IDS_URL = new URL("released-ids.txt", import.meta.url);
const OUTPUT_DIRECTORY_URL = new URL("../../packages/core/src/verses/data/", import.meta.url);
const SOURCES = { web: WORLD_ENGLISH_BIBLE, kjv: KING_JAMES_VERSION };
/** Settings shows it in each translation, from a file of its own, so that only the chosen library is loaded. */
const SAMPLE_VERSE_ID = "psalm-23-1";

const passages = parsePassageList(readFileSync(PASSAGE_LIST_URL, "utf8"));
const releasedIds = readFileSync(RELEASED_IDS_URL, "utf8").match(/\S+/g) ?? [];
const libraries = TRANSLATIONS.map((translation) => {
  const source = SOURCES[translation];
  const markupByReference = readSwordModule(source.moduleName, source.debianPackage);
  return { translation, source, ...generateVerses(passages, markupByReference, source) };
});

const errors = [
  ...findOverlapErrors(passages),
  ...findRemovedIdErrors(passages, releasedIds),
  ...libraries.flatMap((library) => library.errors),
];
if (errors.length > 0) {
  console.error(errors.join("\n"));
  process.exit(1);
}

for (const { source, verses } of libraries) {
  writeFileSync(new URL(source.outputFileName, OUTPUT_DIRECTORY_URL), serializeVerses(verses));
}
const samples = libraries.map(({ translation, verses }) => [
  translation,
  verses.find(({ id }) => id === SAMPLE_VERSE_ID),
]);
writeFileSync(
  new URL("translation-samples.json", OUTPUT_DIRECTORY_URL),
  `${JSON.stringify(Object.fromEntries(samples))}\n`,
);
writeFileSync(RELEASED_IDS_URL, passages.map((passage) => `${passage.id}\n`).join(""));

console.log(`${passages.length} passages`);
for (const mood of MOODS) {
  console.log(`${mood}: ${passages.filter((passage) => passage.moods.includes(mood)).length}`);
}
