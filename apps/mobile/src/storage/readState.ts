import {
  createRecordSchemas,
  DEFAULT_SETTINGS,
  EMPTY_HISTORY_SUMMARY,
  entitlementSchema,
  closeWalkSession,
  getYearMonth,
  listRecords,
  type DayRecord,
  type MonthlyRecords,
  type Schema,
  type Settings,
  type Translation,
  type YearMonth,
} from "@lampway/core";

import { createRecordsDecoder, createSettingsDecoder, createValueDecoder, type Decoder } from "./decoders";
import {
  CHECKPOINT_KEY,
  DAMAGE_NOTICE_KEY,
  ENTITLEMENT_KEY,
  getMonthKey,
  listStoredMonths,
  SETTINGS_KEY,
  type Collection,
} from "./storageKeys";
import type { MonthlyHistory, StoredState } from "./storedState";
import type { ValueStorage } from "./valueStorage";
import { getVerseLibrary } from "./verseLibraries";

export interface LaunchState extends StoredState {
  /** The stored months that the checkpoint covers, which were not read. */
  unloadedMonths: readonly YearMonth[];
}

async function readValue<T>(values: ValueStorage, key: string, decode: Decoder<T>): Promise<T | null> {
  return (await values.readValues([key], decode)).get(key) ?? null;
}

async function readCollection<T>(
  values: ValueStorage,
  collection: Collection,
  months: readonly YearMonth[],
  schema: Schema<T>,
): Promise<MonthlyRecords<T>> {
  const keys = months.map((month) => getMonthKey(collection, month));
  const recordsByKey = await values.readValues(keys, createRecordsDecoder(schema));
  const recordsByMonth: Record<YearMonth, readonly T[]> = {};
  for (const month of months) {
    const records = recordsByKey.get(getMonthKey(collection, month));
    if (records !== undefined) recordsByMonth[month] = records;
  }
  return recordsByMonth;
}

/** A stored walk that has no end belongs to a process that was killed, so it is closed as it is read. */
export async function readMonths(
  values: ValueStorage,
  months: readonly YearMonth[],
  translation: Translation,
): Promise<MonthlyHistory> {
  const schemas = createRecordSchemas(getVerseLibrary(translation));
  return {
    daysByMonth: await readCollection(values, "days", months, schemas.day),
    walksByMonth: await readCollection(values, "walks", months, schemas.walk.transform(closeWalkSession)),
  };
}

/** The replacement for damaged settings: someone who has day records has onboarded, and keeps their latest goal. */
function inferSettings(recentDays: readonly DayRecord[], firstMonth: YearMonth | undefined): Settings {
  if (firstMonth === undefined) return DEFAULT_SETTINGS;
  return {
    ...DEFAULT_SETTINGS,
    goalSteps: recentDays.at(-1)?.goalSteps ?? DEFAULT_SETTINGS.goalSteps,
    onboarded: true,
    onboardedDate: recentDays[0]?.date ?? `${firstMonth}-01`,
  };
}

/** Rejects on a failed read or a newer format version. Neither may be treated as a fresh install. */
export async function readLaunchState(values: ValueStorage): Promise<LaunchState> {
  const keys = await values.listKeys();
  const { translation } =
    (await values.peekValue(SETTINGS_KEY, createSettingsDecoder(DEFAULT_SETTINGS))) ?? DEFAULT_SETTINGS;
  const schemas = createRecordSchemas(getVerseLibrary(translation));
  const checkpoint =
    (await readValue(values, CHECKPOINT_KEY, createValueDecoder(schemas.historySummary))) ?? EMPTY_HISTORY_SUMMARY;

  const months = [...new Set([...listStoredMonths(keys, "days"), ...listStoredMonths(keys, "walks")])].sort();
  const recentMonths = months.filter((month) => month >= getYearMonth(checkpoint.endDate));
  const history = await readMonths(values, recentMonths, translation);
  const decodeSettings = createSettingsDecoder(inferSettings(listRecords(history.daysByMonth), months[0]));

  return {
    ...history,
    checkpoint,
    unloadedMonths: months.filter((month) => !recentMonths.includes(month)),
    keptByMonth: await readCollection(values, "kept", listStoredMonths(keys, "kept"), schemas.keptVerse),
    entitlement: await readValue(values, ENTITLEMENT_KEY, createValueDecoder(entitlementSchema)),
    settings: (await readValue(values, SETTINGS_KEY, decodeSettings)) ?? DEFAULT_SETTINGS,
  };
}

export async function hasDamageNotice(values: ValueStorage): Promise<boolean> {
  return (await values.listKeys()).includes(DAMAGE_NOTICE_KEY);
}
