import type { YearMonth } from "@lampway/core";

import type { CancelTimer } from "../services/clock";
import { hasDamageNotice, readLaunchState, readMonths } from "../storage/readState";
import { DAMAGE_NOTICE_KEY } from "../storage/storageKeys";
import { createValueStorage } from "../storage/valueStorage";
import { deleteState, writeState } from "../storage/writeState";
import { clearStores, getStoredState, hydrateStores } from "../stores/persistedStores";
import { createSerialQueue } from "./async/serialQueue";
import type { ControllerContext } from "./context";

const DEFERRED_SAVE_DELAY_MS = 30_000;

export interface PersistenceController {
  loadLaunchState(): Promise<void>;
  /** Loads those of `months` that are stored but not yet in memory. */
  loadMonths(months: readonly YearMonth[]): Promise<void>;
  loadAllMonths(): Promise<void>;
  /** Resolves to false when a write fails. The state stays in memory and the save is retried. */
  saveNow(): Promise<boolean>;
  scheduleSave(): void;
  /** Calls `onStorageCleared` just before it clears the stores. */
  deleteAllData(onStorageCleared: () => void): Promise<void>;
  dismissDamageNotice(): Promise<void>;
}

/**
 * Moves data between the stores and storage, one operation at a time. A save writes the stores' state as it is when
 * the save runs, so a late save cannot bring back a record that was deleted.
 */
export function createPersistenceController({ services, stores }: ControllerContext): PersistenceController {
  const values = createValueStorage(services);
  const enqueueTask = createSerialQueue();
  let cancelScheduledSave: CancelTimer | null = null;

  async function loadLaunchState(): Promise<void> {
    const state = await readLaunchState(values);
    stores.status.setState({ hasDamageNotice: await hasDamageNotice(values) });
    hydrateStores(stores, state);
  }

  async function loadMonths(requestedMonths: readonly YearMonth[]): Promise<void> {
    const { unloadedMonths } = stores.days.getState();
    const months = unloadedMonths.filter((month) => requestedMonths.includes(month));
    if (months.length === 0) return;

    const history = await readMonths(values, months, stores.settings.getState().translation);
    stores.walks.setState((state) => ({ walksByMonth: { ...state.walksByMonth, ...history.walksByMonth } }));
    stores.days.setState((state) => ({
      daysByMonth: { ...state.daysByMonth, ...history.daysByMonth },
      unloadedMonths: unloadedMonths.filter((month) => !months.includes(month)),
    }));
    stores.status.setState({ hasDamageNotice: await hasDamageNotice(values) });
  }

  async function saveState(): Promise<boolean> {
    // Until hydration the stores hold defaults, which must not replace stored data.
    if (stores.status.getState().hydration !== "ready") return false;
    cancelScheduledSave?.();
    cancelScheduledSave = null;
    try {
      await writeState(values, getStoredState(stores));
      stores.status.setState({ hasWriteFailed: false });
      return true;
    } catch (error) {
      services.logger.logError("writeState", error);
      stores.status.setState({ hasWriteFailed: true });
      scheduleSave();
      return false;
    }
  }

  function scheduleSave(): void {
    cancelScheduledSave ??= services.clock.startTimer(DEFERRED_SAVE_DELAY_MS, () => void enqueueTask(saveState));
  }

  async function deleteAllData(onStorageCleared: () => void): Promise<void> {
    await deleteState(values);
    onStorageCleared();
    clearStores(stores);
  }

  async function dismissDamageNotice(): Promise<void> {
    stores.status.setState({ hasDamageNotice: false });
    await values.removeKeys([DAMAGE_NOTICE_KEY]).catch((error) => services.logger.logError("removeKeys", error));
  }

  return {
    loadLaunchState: () => enqueueTask(loadLaunchState),
    loadMonths: (months) => enqueueTask(() => loadMonths(months)),
    loadAllMonths: () => enqueueTask(() => loadMonths(stores.days.getState().unloadedMonths)),
    saveNow: () => enqueueTask(saveState),
    scheduleSave,
    deleteAllData: (onStorageCleared) => enqueueTask(() => deleteAllData(onStorageCleared)),
    dismissDamageNotice: () => enqueueTask(dismissDamageNotice),
  };
}
