import {
  EMPTY_HISTORY_SUMMARY,
  extendSummary,
  listRecords,
  upsertRecord,
  type DayRecord,
  type HistorySummary,
  type LocalDate,
  type MonthlyRecords,
  type YearMonth,
} from "@lampway/core";
import { createStore, type StoreApi } from "zustand/vanilla";

export interface DayState {
  todayDate: LocalDate;
  /** The loaded months. Every month from the checkpoint's `endDate` on is loaded. */
  daysByMonth: MonthlyRecords<DayRecord>;
  /** Stored months that are read on demand, oldest first. */
  unloadedMonths: readonly YearMonth[];
  checkpoint: HistorySummary;
  /** `checkpoint` extended to `todayDate`. It is cached here so that a step reading does not recompute it. */
  pastSummary: HistorySummary;
}

export type DayStore = StoreApi<DayState>;

export function createDayStore(): DayStore {
  return createStore<DayState>(() => ({
    todayDate: EMPTY_HISTORY_SUMMARY.endDate,
    daysByMonth: {},
    unloadedMonths: [],
    checkpoint: EMPTY_HISTORY_SUMMARY,
    pastSummary: EMPTY_HISTORY_SUMMARY,
  }));
}

/** Applies a change that can affect the days before today. */
export function updateHistory(store: DayStore, changes: Partial<Omit<DayState, "pastSummary">>): void {
  const { checkpoint, daysByMonth, todayDate } = { ...store.getState(), ...changes };
  store.setState({ ...changes, pastSummary: extendSummary(checkpoint, listRecords(daysByMonth), todayDate) });
}

export function putDay(store: DayStore, day: DayRecord): void {
  const state = store.getState();
  const daysByMonth = upsertRecord(state.daysByMonth, day, "date");
  if (day.date === state.todayDate) store.setState({ daysByMonth });
  else updateHistory(store, { daysByMonth });
}
