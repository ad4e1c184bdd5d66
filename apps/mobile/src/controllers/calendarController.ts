import {
  applyGoal,
  createDay,
  EMPTY_HISTORY_SUMMARY,
  extendSummary,
  formatLocalDate,
  getGoalOnDate,
  getTier,
  getYearMonth,
  listRecords,
  shiftDate,
  type DayRecord,
  type LocalDate,
} from "@lampway/core";

import { selectDay } from "../stores/daySelectors";
import { putDay, updateHistory } from "../stores/dayStore";
import { getSelectionContext } from "../stores/storeQueries";
import type { ControllerContext } from "./context";
import type { PersistenceController } from "./persistenceController";

/** Longer than either platform's step history, so backfill never changes a day that the checkpoint covers. */
const MUTABLE_DAY_COUNT = 14;

export interface CalendarController {
  /** Brings the tier and the date up to the clock. Resolves to true when the date changed. */
  applyCurrentTime(): Promise<boolean>;
  getOrCreateDay(date: LocalDate): DayRecord;
}

export function createCalendarController(
  { services, stores }: ControllerContext,
  persistence: PersistenceController,
): CalendarController {
  function getOrCreateDay(date: LocalDate): DayRecord {
    const goalSteps = getGoalOnDate(stores.settings.getState(), date);
    return (
      selectDay(stores.days.getState(), date) ??
      createDay(date, goalSteps, getSelectionContext(stores, services.random))
    );
  }

  function openDate(todayDate: LocalDate, checkpointEndDate: LocalDate): void {
    const state = stores.days.getState();
    const baseSummary = state.checkpoint.endDate > checkpointEndDate ? EMPTY_HISTORY_SUMMARY : state.checkpoint;
    const checkpoint = extendSummary(baseSummary, listRecords(state.daysByMonth), checkpointEndDate);
    updateHistory(stores.days, { todayDate, checkpoint });

    const today = applyGoal(getOrCreateDay(todayDate), getGoalOnDate(stores.settings.getState(), todayDate));
    if (today !== selectDay(stores.days.getState(), todayDate)) putDay(stores.days, today);
  }

  async function applyCurrentTime(): Promise<boolean> {
    const nowMs = services.clock.getTimeMs();
    const { entitlement, tier } = stores.entitlement.getState();
    const currentTier = getTier(entitlement, nowMs);
    if (currentTier !== tier) stores.entitlement.setState({ tier: currentTier });

    const todayDate = formatLocalDate(nowMs);
    if (todayDate === stores.days.getState().todayDate) return false;

    const checkpointEndDate = `${getYearMonth(shiftDate(todayDate, -MUTABLE_DAY_COUNT))}-01`;
    // The clock has gone back into the summarized months, so the checkpoint is rebuilt from the records.
    if (stores.days.getState().checkpoint.endDate > checkpointEndDate) await persistence.loadAllMonths();
    if (!stores.settings.getState().onboarded) return false;
    openDate(todayDate, checkpointEndDate);
    return true;
  }

  return { applyCurrentTime, getOrCreateDay };
}
