import type { Day } from "date-fns";
import { eachWeekOfInterval } from "date-fns/eachWeekOfInterval";
import { addMonths } from "date-fns/addMonths";
import { endOfMonth } from "date-fns/endOfMonth";
import { startOfWeek } from "date-fns/startOfWeek";

import { formatLocalDate, getYearMonth, parseLocalDate, shiftDate, type LocalDate, type YearMonth } from "./localDate";

const DAYS_PER_WEEK = 7;

export function shiftMonth(month: YearMonth, monthCount: number): YearMonth {
  return getYearMonth(formatLocalDate(addMonths(parseLocalDate(`${month}-01`), monthCount)));
}

/** Returns the seven dates of the week that holds `date`. For `weekStartsOn`, 0 is Sunday. */
export function getWeekDates(date: LocalDate, weekStartsOn: Day): LocalDate[] {
  const firstDate = formatLocalDate(startOfWeek(parseLocalDate(date), { weekStartsOn }));
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => shiftDate(firstDate, index));
}

/** Returns the whole weeks that cover `month`, so the first and the last can hold dates of other months. */
export function getMonthWeeks(month: YearMonth, weekStartsOn: Day): LocalDate[][] {
  const start = parseLocalDate(`${month}-01`);
  return eachWeekOfInterval({ start, end: endOfMonth(start) }, { weekStartsOn }).map((weekStart) =>
    getWeekDates(formatLocalDate(weekStart), weekStartsOn),
  );
}
