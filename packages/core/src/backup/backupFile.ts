import { z } from "zod/v3";

import type { DayRecord } from "../days/dayRecord";
import type { KeptVerse } from "../kept/keptVerse";
import { createRecordSchemas, settingsSchema, UNKNOWN_VERSE_MESSAGE } from "../records/schemas";
import type { Settings } from "../settings/settings";
import type { VerseLibrary } from "../verses/verseLibrary";
import type { WalkSession } from "../walk/walkSession";

const BACKUP_FORMAT = "lampway-backup";
const BACKUP_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 50;

export interface UserRecords {
  days: readonly DayRecord[];
  keptVerses: readonly KeptVerse[];
  walks: readonly WalkSession[];
}

/** Holds no entitlement: only the store grants Plus. */
export interface Backup extends UserRecords {
  exportedAt: string;
  settings: Settings;
}

export type BackupRejection =
  | { cause: "tooLarge" | "empty" | "notUtf8" | "truncated" | "otherFormat" | "newerVersion" }
  /** `path` locates the first invalid value, such as "days.3.steps". */
  | { cause: "invalidValue"; path: string };

export type BackupParseResult =
  { status: "valid"; backup: Backup } | { status: "rejected"; rejection: BackupRejection };

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.unknown() });
const versionSchema = z.number().int().positive();
/** An editor can reorder the keys, so a truncated backup can lack `format`. */
const BACKUP_START_PATTERN = /^\{\s*"(format|version|exportedAt|settings|days|keptVerses|walks)"/;

export function serializeBackup(backup: Backup): string {
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...backup });
}

export function isBackupTooLarge(sizeBytes: number): boolean {
  return sizeBytes > MAX_BACKUP_MEGABYTES * 1_000_000;
}

function rejectBackup(rejection: BackupRejection): BackupParseResult {
  return { status: "rejected", rejection };
}

function validateBackup(json: unknown, library: VerseLibrary): BackupParseResult {
  const header = headerSchema.safeParse(json);
  if (!header.success) return rejectBackup({ cause: "otherFormat" });
  const version = versionSchema.safeParse(header.data.version);
  if (!version.success) return rejectBackup({ cause: "invalidValue", path: "version" });
  if (version.data > BACKUP_VERSION) return rejectBackup({ cause: "newerVersion" });

  const schemas = createRecordSchemas(library);
  const result = z
    .object({
      exportedAt: z.string().datetime({ offset: true }),
      settings: settingsSchema,
      days: z.array(schemas.day),
      keptVerses: z.array(schemas.keptVerse),
      walks: z.array(schemas.walk),
    })
    .safeParse(json);
  if (result.success) return { status: "valid", backup: result.data };

  const invalidIssue = result.error.issues.find((issue) => issue.message !== UNKNOWN_VERSE_MESSAGE);
  // Verse ids are permanent, so a file whose only fault is an unknown id comes from a release with more passages.
  if (invalidIssue === undefined) return rejectBackup({ cause: "newerVersion" });
  return rejectBackup({ cause: "invalidValue", path: invalidIssue.path.join(".") });
}

export function parseBackup(bytes: Uint8Array, library: VerseLibrary): BackupParseResult {
  let text: string;
  try {
    // With `stream`, a file that ends inside a character is truncated, not invalid UTF-8.
    text = new TextDecoder("utf-8", { fatal: true }).decode(bytes, { stream: true }).trim();
  } catch {
    return rejectBackup({ cause: "notUtf8" });
  }
  if (text === "") return rejectBackup({ cause: "empty" });

  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    const isBackup = BACKUP_START_PATTERN.test(text) || text.includes(`"${BACKUP_FORMAT}"`);
    return rejectBackup({ cause: isBackup ? "truncated" : "otherFormat" });
  }
  return validateBackup(json, library);
}
