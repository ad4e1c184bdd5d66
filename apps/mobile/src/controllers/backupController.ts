import {
  EMPTY_HISTORY_SUMMARY,
  extendSummary,
  formatLocalDate,
  formatTimestamp,
  groupByMonth,
  isBackupTooLarge,
  listRecords,
  mergeRecords,
  parseBackup,
  serializeBackup,
  type Backup,
  type BackupParseResult,
  type UserRecords,
} from "@lampway/core";

import { updateHistory } from "../stores/dayStore";
import { getCurrentLibrary, getSelectionContext } from "../stores/storeQueries";
import type { ControllerContext } from "./context";
import type { PersistenceController } from "./persistenceController";
import type { TodayController } from "./todayController";

/** Each call rejects when storage or the file cannot be read, and has then changed nothing. */
export interface BackupController {
  exportBackup(): Promise<void>;
  /** Resolves to null when the user picks no file. */
  pickBackup(): Promise<BackupParseResult | null>;
  /** Resolves to whether the merged records reached storage. */
  importBackup(backup: Backup): Promise<boolean>;
}

export function createBackupController(
  { services, stores }: ControllerContext,
  { persistence, today }: { persistence: PersistenceController; today: TodayController },
): BackupController {
  function listLoadedRecords(): UserRecords {
    return {
      days: listRecords(stores.days.getState().daysByMonth),
      keptVerses: listRecords(stores.kept.getState().keptByMonth),
      walks: listRecords(stores.walks.getState().walksByMonth),
    };
  }

  function replaceRecords({ days, keptVerses, walks }: UserRecords): void {
    const daysByMonth = groupByMonth(days);
    const { endDate } = stores.days.getState().checkpoint;
    const checkpoint = extendSummary(EMPTY_HISTORY_SUMMARY, listRecords(daysByMonth), endDate);
    updateHistory(stores.days, { daysByMonth, checkpoint });
    stores.kept.setState({ keptByMonth: groupByMonth(keptVerses) });
    stores.walks.setState({ walksByMonth: groupByMonth(walks) });
  }

  async function exportBackup(): Promise<void> {
    await persistence.loadAllMonths();
    const nowMs = services.clock.getTimeMs();
    const backup = { exportedAt: formatTimestamp(nowMs), settings: stores.settings.getState(), ...listLoadedRecords() };
    await services.fileTransfer.exportJsonFile(
      `lampway-backup-${formatLocalDate(nowMs)}.json`,
      serializeBackup(backup),
    );
  }

  async function pickBackup(): Promise<BackupParseResult | null> {
    stores.status.setState({ isPickingFile: true });
    const file = await services.fileTransfer.pickFile().finally(() => stores.status.setState({ isPickingFile: false }));
    if (file === null) return null;
    if (isBackupTooLarge(file.sizeBytes)) return { status: "rejected", rejection: { cause: "tooLarge" } };
    return parseBackup(await file.readBytes(), getCurrentLibrary(stores));
  }

  async function importBackup(backup: Backup): Promise<boolean> {
    await persistence.loadAllMonths();
    await today.updateToday();
    replaceRecords(
      mergeRecords(listLoadedRecords(), backup, {
        ...getSelectionContext(stores, services.random),
        todayDate: formatLocalDate(services.clock.getTimeMs()),
        tier: stores.entitlement.getState().tier,
      }),
    );
    if (!stores.settings.getState().onboarded) stores.settings.setState({ ...backup.settings, onboarded: false });
    await today.updateToday();
    return persistence.saveNow();
  }

  return { exportBackup, pickBackup, importBackup };
}
