import type { YearMonth } from "@lampway/core";

const KEY_PREFIX = "lampway/";

export const SETTINGS_KEY = `${KEY_PREFIX}settings`;
export const ENTITLEMENT_KEY = `${KEY_PREFIX}entitlement`;
export const CHECKPOINT_KEY = `${KEY_PREFIX}history-checkpoint`;
/** Present from a quarantine until the user dismisses the notice, so damage found in a headless run is reported too. */
export const DAMAGE_NOTICE_KEY = `${KEY_PREFIX}damage-notice`;

export type Collection = "days" | "kept" | "walks";

export function isAppKey(key: string): boolean {
  return key.startsWith(KEY_PREFIX);
}

export function getMonthKey(collection: Collection, month: YearMonth): string {
  return `${KEY_PREFIX}${collection}/${month}`;
}

export function listStoredMonths(keys: readonly string[], collection: Collection): YearMonth[] {
  const prefix = getMonthKey(collection, "");
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

export function getQuarantineKey(key: string, timestampMs: number): string {
  return `${KEY_PREFIX}quarantine/${timestampMs}/${key.slice(KEY_PREFIX.length)}`;
}
