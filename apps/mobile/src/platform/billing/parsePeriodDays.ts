const PERIOD_PATTERN = /^P(?=\d)(?:(\d+)Y)?(?:(\d+)M)?(?:(\d+)W)?(?:(\d+)D)?$/;

/** Converts an ISO 8601 period such as "P2W" to days, counting a month as 30. Returns null for any other text. */
export function parsePeriodDays(period: string): number | null {
  const match = PERIOD_PATTERN.exec(period);
  if (match === null) return null;
  const [, years = 0, months = 0, weeks = 0, days = 0] = match;
  return Number(years) * 365 + Number(months) * 30 + Number(weeks) * 7 + Number(days);
}
