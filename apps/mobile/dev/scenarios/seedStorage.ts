import {
  DEFAULT_SETTINGS,
  EMPTY_HISTORY_SUMMARY,
  groupByMonth,
  type Entitlement,
  type Settings,
  type UserRecords,
} from "@lampway/core";

import type { Services } from "../../src/services/services";
import { createValueStorage } from "../../src/storage/valueStorage";
import { deleteState, writeState } from "../../src/storage/writeState";

export interface SeedData extends Partial<UserRecords> {
  settings?: Settings;
  entitlement?: Entitlement | null;
}

/** Replaces the stored data through the app's own writer. The next launch builds the history checkpoint. */
export async function seedStorage(services: Pick<Services, "storage" | "clock">, data: SeedData): Promise<void> {
  const values = createValueStorage(services);
  await deleteState(values);
  await writeState(values, {
    settings: data.settings ?? DEFAULT_SETTINGS,
    entitlement: data.entitlement ?? null,
    checkpoint: EMPTY_HISTORY_SUMMARY,
    daysByMonth: groupByMonth(data.days ?? []),
    keptByMonth: groupByMonth(data.keptVerses ?? []),
    walksByMonth: groupByMonth(data.walks ?? []),
  });
}
