import { describe, expect, it } from "vitest";

import { createDayRecord, createKeptVerse, createWalkSession, library } from "../../test/builders";
import { DEFAULT_SETTINGS } from "../settings/settings";
import { isBackupTooLarge, parseBackup, serializeBackup } from "./backupFile";

const BACKUP = {
  exportedAt: "2027-01-09T14:00:00.000Z",
  settings: DEFAULT_SETTINGS,
  days: [createDayRecord({ mood: "weary", moodNote: 'Café, "late"\n🙏', unsealedCount: 1 })],
  keptVerses: [createKeptVerse()],
  walks: [createWalkSession()],
};
const BACKUP_TEXT = serializeBackup(BACKUP);
const BACKUP_JSON = JSON.parse(BACKUP_TEXT);

function parseText(text) {
  return parseBackup(new TextEncoder().encode(text), library);
}

function replaceFields(fields) {
  return JSON.stringify({ ...BACKUP_JSON, ...fields });
}

function reverseKeys(_key, value) {
  return value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

describe("parseBackup", () => {
  it.each([
    ["no change", BACKUP_TEXT],
    ["a byte-order mark", `\uFEFF${BACKUP_TEXT}`],
    ["indentation", JSON.stringify(BACKUP_JSON, null, "\t")],
    ["CRLF line endings", `${JSON.stringify(BACKUP_JSON, null, 2)}\n`.replaceAll("\n", "\r\n")],
    ["reordered keys", JSON.stringify(BACKUP_JSON, reverseKeys)],
    ["an added entitlement", replaceFields({ entitlement: { tier: "plus", lifetime: true } })],
  ])("reads the same backup from a file with %s", (_case, text) => {
    expect(parseText(text)).toEqual({ status: "valid", backup: BACKUP });
  });

  it.each([
    ["a blank file", "empty", " \n"],
    ["a truncated file", "truncated", BACKUP_TEXT.slice(0, 400)],
    ["a truncated file with reordered keys", "truncated", JSON.stringify(BACKUP_JSON, reverseKeys, 2).slice(0, 400)],
    ["another app's JSON", "otherFormat", '{"version":1,"days":[]}'],
    ["a backup with an added comment", "truncated", `// Comment\n${BACKUP_TEXT}`],
    ["another app's JSON Lines", "otherFormat", '{"steps":1}\n{"steps":2}'],
    ["an RTF document", "otherFormat", "{\\rtf1\\ansi Text}"],
    ["a JSON null", "otherFormat", "null"],
    ["a CSV file", "otherFormat", "date,steps\n2027-01-09,8000"],
    ["a newer format", "newerVersion", replaceFields({ version: 2, days: "changed" })],
    ["an unknown verse", "newerVersion", replaceFields({ keptVerses: [createKeptVerse({ verseId: "unknown" })] })],
  ])("rejects %s with the cause %s", (_case, cause, text) => {
    expect(parseText(text)).toEqual({ status: "rejected", rejection: { cause } });
  });

  it("rejects a file that is not UTF-8", () => {
    const result = parseBackup(Buffer.from(`\uFEFF${BACKUP_TEXT}`, "utf16le"), library);

    expect(result.rejection).toEqual({ cause: "notUtf8" });
  });

  it("rejects a file that ends inside a character as truncated", () => {
    const bytes = Buffer.from(BACKUP_TEXT);

    const result = parseBackup(bytes.subarray(0, bytes.indexOf("🙏") + 2), library);

    expect(result.rejection).toEqual({ cause: "truncated" });
  });

  it.each([
    ["days.1.steps", { days: [createDayRecord(), createDayRecord({ steps: -1 })] }],
    ["version", { version: "1" }],
  ])("names %s as the path of an invalid value", (path, fields) => {
    expect(parseText(replaceFields(fields)).rejection).toEqual({ cause: "invalidValue", path });
  });
});

describe("isBackupTooLarge", () => {
  it.each([
    [50_000_000, false],
    [50_000_001, true],
  ])("for %i bytes is %s", (sizeBytes, expectedResult) => {
    expect(isBackupTooLarge(sizeBytes)).toBe(expectedResult);
  });
});
