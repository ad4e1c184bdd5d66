import { settingsSchema, type Schema, type Settings } from "@lampway/core";
import { z } from "zod/v3";

/** Returns whatever is valid in `data`. `isDamaged` is true when anything was left out. */
export type Decoder<T> = (data: unknown) => { value: T; isDamaged: boolean };

export function createValueDecoder<T>(schema: Schema<T>): Decoder<T | null> {
  return (data) => {
    const result = schema.safeParse(data);
    return { value: result.data ?? null, isDamaged: !result.success };
  };
}

export function createRecordsDecoder<T>(recordSchema: Schema<T>): Decoder<readonly T[]> {
  return (data) => {
    if (!Array.isArray(data)) return { value: [], isDamaged: true };
    const records = data.map((record) => recordSchema.safeParse(record).data).filter((record) => record !== undefined);
    return { value: records, isDamaged: records.length < data.length };
  };
}

/** Replaces each invalid field with its value in `fallback`. */
export function createSettingsDecoder(fallback: Settings): Decoder<Settings> {
  return (data) => {
    const fields = Object.entries(z.record(z.unknown()).catch({}).parse(data));
    const validFields = fields.filter(([name, value]) => settingsSchema.partial().safeParse({ [name]: value }).success);
    return {
      value: settingsSchema.parse({ ...fallback, ...Object.fromEntries(validFields) }),
      isDamaged: !settingsSchema.safeParse(data).success,
    };
  };
}
