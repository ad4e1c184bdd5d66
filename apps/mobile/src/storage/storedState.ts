import type {
  DayRecord,
  Entitlement,
  HistorySummary,
  KeptVerse,
  MonthlyRecords,
  Settings,
  WalkSession,
} from "@lampway/core";

export interface MonthlyHistory {
  daysByMonth: MonthlyRecords<DayRecord>;
  walksByMonth: MonthlyRecords<WalkSession>;
}

export interface StoredState extends MonthlyHistory {
  settings: Settings;
  entitlement: Entitlement | null;
  /** A cache that summarizes the months before its `endDate`, so that a launch does not read them. */
  checkpoint: HistorySummary;
  keptByMonth: MonthlyRecords<KeptVerse>;
}
