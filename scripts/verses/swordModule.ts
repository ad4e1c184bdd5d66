import { execFileSync } from "node:child_process";

/** OSIS markup by single-verse reference ("1 John 4:18"), in canonical order. */
export type MarkupByReference = ReadonlyMap<string, string>;

const MAX_EXPORT_BYTES = 128 * 1024 * 1024;

// Verse 0 holds a book or chapter introduction, so the pattern skips it.
const VERSE_ENTRY = /^\$\$\$(.+) (\d+:[1-9]\d*)\n(.+)$/gm;

function normalizeBookName(swordBookName: string): string {
  return swordBookName
    .replace(/^I+(?= )/, (romanNumeral) => String(romanNumeral.length))
    .replace(/^Psalms$/, "Psalm")
    .replace(/^Revelation of John$/, "Revelation");
}

/** Parses `mod2imp` output: a `$$$Book C:V` line, then that verse's markup on one line. */
export function parseModuleExport(moduleExport: string): MarkupByReference {
  const markupByReference = new Map<string, string>();
  for (const [, book = "", chapterAndVerse, markup = ""] of moduleExport.matchAll(VERSE_ENTRY)) {
    markupByReference.set(`${normalizeBookName(book)} ${chapterAndVerse}`, markup);
  }
  return markupByReference;
}

export function readSwordModule(moduleName: string, debianPackage: string): MarkupByReference {
  try {
    return parseModuleExport(
      execFileSync("mod2imp", [moduleName], {
        encoding: "utf8",
        maxBuffer: MAX_EXPORT_BYTES,
        stdio: "pipe",
      }),
    );
  } catch (cause) {
    throw new Error(`mod2imp ${moduleName} failed: it needs the Debian packages libsword-utils and ${debianPackage}`, {
      cause,
    });
  }
}
