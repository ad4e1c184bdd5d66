import { parseTimeOfDay, shiftDate, type LocalDate, type TimeOfDay } from "@lampway/core";

/**
 * An `Intl` formatter keeps the time zone in which it was created, which would shift dates after travel. Parsing and
 * formatting both in UTC gives the calendar date in any zone.
 */
function createDateFormatter(options: Intl.DateTimeFormatOptions): (date: LocalDate) => string {
  const dateFormat = new Intl.DateTimeFormat("en-US", { ...options, timeZone: "UTC" });
  return (date) => dateFormat.format(Date.parse(`${date}T00:00:00Z`));
}

const formatMonthAndDay = createDateFormatter({ month: "short", day: "numeric" });

export const formatDateWithYear = createDateFormatter({ month: "short", day: "numeric", year: "numeric" });
export const formatDateWithWeekday = createDateFormatter({ weekday: "long", month: "long", day: "numeric" });
export const formatMonthAndYear = createDateFormatter({ month: "long", year: "numeric" });
export const formatWeekdayInitial = createDateFormatter({ weekday: "narrow" });

/** Returns "Today", "Yesterday", "Jan 5", or "Dec 29, 2026" in another year. */
export function formatRelativeDate(date: LocalDate, todayDate: LocalDate): string {
  if (date === todayDate) return "Today";
  if (date === shiftDate(todayDate, -1)) return "Yesterday";
  const isThisYear = date.slice(0, "YYYY".length) === todayDate.slice(0, "YYYY".length);
  return isThisYear ? formatMonthAndDay(date) : formatDateWithYear(date);
}

/** Returns "7:30 AM", or "07:30" on a 24-hour clock. */
export function formatTimeOfDay(timeOfDay: TimeOfDay, uses24HourClock: boolean): string {
  if (uses24HourClock) return timeOfDay;
  const { hour, minute } = parseTimeOfDay(timeOfDay);
  return `${hour % 12 || 12}:${String(minute).padStart(2, "0")} ${hour < 12 ? "AM" : "PM"}`;
}

export function getGreeting(hour: number): string {
  if (hour >= 17 || hour < 4) return "Good evening";
  return hour < 12 ? "Good morning" : "Good afternoon";
}
