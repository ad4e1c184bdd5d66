import { addDays } from "date-fns/addDays";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";

/** "YYYY-MM-DD" in the device's time zone. String order is chronological order. */
export type LocalDate = string;

/** "YYYY-MM". String order is chronological order. */
export type YearMonth = string;

export function formatLocalDate(instant: number | Date): LocalDate {
  return formatISO(instant, { representation: "date" });
}

/** Returns the local midnight that starts `date`. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return formatLocalDate(addDays(parseLocalDate(date), dayCount));
}

export function getYearMonth(date: LocalDate): YearMonth {
  return date.slice(0, "YYYY-MM".length);
}

export function formatTimestamp(timestampMs: number): string {
  return new Date(timestampMs).toISOString();
}
