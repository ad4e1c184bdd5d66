import { getYearMonth, type LocalDate, type YearMonth } from "../dates/localDate";

interface DatedRecord {
  date: LocalDate;
}

/** Records partitioned by the month of their `date`. An unchanged month keeps its array identity. */
export type MonthlyRecords<T> = Readonly<Record<YearMonth, readonly T[]>>;

function compareByDate(first: DatedRecord, second: DatedRecord): number {
  if (first.date === second.date) return 0;
  return first.date < second.date ? -1 : 1;
}

/** Returns every record, oldest date first. */
export function listRecords<T extends DatedRecord>(recordsByMonth: MonthlyRecords<T>): T[] {
  return Object.values(recordsByMonth).flat().sort(compareByDate);
}

export function groupByMonth<T extends DatedRecord>(records: readonly T[]): MonthlyRecords<T> {
  const recordsByMonth: Record<YearMonth, T[]> = {};
  for (const record of records) {
    (recordsByMonth[getYearMonth(record.date)] ??= []).push(record);
  }
  return recordsByMonth;
}

/** Replaces the record of the same month that has the same `keyField`, or appends `record`. */
export function upsertRecord<T extends DatedRecord>(
  recordsByMonth: MonthlyRecords<T>,
  record: T,
  keyField: keyof T,
): MonthlyRecords<T> {
  const month = getYearMonth(record.date);
  const records = [...(recordsByMonth[month] ?? [])];
  const index = records.findLastIndex((candidate) => candidate[keyField] === record[keyField]);
  records[index === -1 ? records.length : index] = record;
  return { ...recordsByMonth, [month]: records };
}

export function removeRecord<T extends DatedRecord>(
  recordsByMonth: MonthlyRecords<T>,
  record: T,
  keyField: keyof T,
): MonthlyRecords<T> {
  const month = getYearMonth(record.date);
  const records = (recordsByMonth[month] ?? []).filter((candidate) => candidate[keyField] !== record[keyField]);
  return { ...recordsByMonth, [month]: records };
}
