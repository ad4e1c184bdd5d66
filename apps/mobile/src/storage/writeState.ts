import { DEFAULT_SETTINGS, EMPTY_HISTORY_SUMMARY, type MonthlyRecords } from "@lampway/core";

import { CHECKPOINT_KEY, ENTITLEMENT_KEY, getMonthKey, SETTINGS_KEY, type Collection } from "./storageKeys";
import type { StoredState } from "./storedState";
import type { ValueStorage } from "./valueStorage";

async function writeCollection(
  values: ValueStorage,
  collection: Collection,
  recordsByMonth: MonthlyRecords<unknown>,
): Promise<void> {
  for (const [month, records] of Object.entries(recordsByMonth)) {
    await values.writeValue(getMonthKey(collection, month), records);
  }
}

/** Writes the values that changed, in an order that leaves valid data if the process is killed between any two. */
export async function writeState(values: ValueStorage, state: StoredState): Promise<void> {
  const checkpoint = state.checkpoint === EMPTY_HISTORY_SUMMARY ? null : state.checkpoint;
  // Removed first and written last, a stored checkpoint never disagrees with the stored months.
  if (!values.isStored(CHECKPOINT_KEY, checkpoint)) await values.writeValue(CHECKPOINT_KEY, null);
  await values.writeValue(SETTINGS_KEY, state.settings === DEFAULT_SETTINGS ? null : state.settings);
  await values.writeValue(ENTITLEMENT_KEY, state.entitlement);
  await writeCollection(values, "days", state.daysByMonth);
  await writeCollection(values, "kept", state.keptByMonth);
  await writeCollection(values, "walks", state.walksByMonth);
  await values.writeValue(CHECKPOINT_KEY, checkpoint);
}

/** Settings go last, so an interrupted call does not show Onboarding while records remain. */
export async function deleteState(values: ValueStorage): Promise<void> {
  await values.removeKeys([CHECKPOINT_KEY]);
  await values.removeKeys((await values.listKeys()).filter((key) => key !== SETTINGS_KEY));
  await values.removeKeys([SETTINGS_KEY]);
}
