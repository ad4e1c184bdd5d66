import type { Services } from "../services/services";
import type { Decoder } from "./decoders";
import { DAMAGE_NOTICE_KEY, getQuarantineKey, isAppKey } from "./storageKeys";
import { parseEnvelope, serializeEnvelope } from "./valueFormat";

/** Stands for the value of a key whose last write or removal did not complete. */
const UNKNOWN_VALUE = Symbol("unknown value");

/** Validated, versioned values. They are immutable, so a change is detected by identity. Null is an absent key. */
export interface ValueStorage {
  listKeys(): Promise<string[]>;
  /** Decodes a value without quarantining it. */
  peekValue<T>(key: string, decode: Decoder<T>): Promise<T | null>;
  /** Copies a damaged value to a quarantine key, then replaces it with its valid part. */
  readValues<T>(keys: readonly string[], decode: Decoder<T>): Promise<Map<string, T>>;
  isStored(key: string, value: unknown): boolean;
  /** Does nothing when `value` is already stored. */
  writeValue(key: string, value: unknown): Promise<void>;
  removeKeys(keys: readonly string[]): Promise<void>;
}

export function createValueStorage({ storage, clock }: Pick<Services, "storage" | "clock">): ValueStorage {
  const storedValues = new Map<string, unknown>();

  function isStored(key: string, value: unknown): boolean {
    return (storedValues.get(key) ?? null) === value;
  }

  async function removeKeys(keys: readonly string[]): Promise<void> {
    // AsyncStorage rejects an empty key list.
    if (keys.length === 0) return;
    keys.forEach((key) => storedValues.set(key, UNKNOWN_VALUE));
    await storage.multiRemove(keys);
    keys.forEach((key) => storedValues.delete(key));
  }

  async function writeValue(key: string, value: unknown): Promise<void> {
    if (isStored(key, value)) return;
    if (value === null) return removeKeys([key]);
    storedValues.set(key, UNKNOWN_VALUE);
    await storage.setItem(key, serializeEnvelope(value));
    storedValues.set(key, value);
  }

  async function quarantineValue(key: string, text: string, validPart: unknown): Promise<void> {
    await storage.setItem(getQuarantineKey(key, clock.getTimeMs()), text);
    await writeValue(DAMAGE_NOTICE_KEY, true);
    storedValues.set(key, UNKNOWN_VALUE);
    await writeValue(key, validPart);
  }

  async function readValues<T>(keys: readonly string[], decode: Decoder<T>): Promise<Map<string, T>> {
    const values = new Map<string, T>();
    if (keys.length === 0) return values;
    for (const [key, text] of await storage.multiGet(keys)) {
      if (text === null) continue;
      const { value, isDamaged } = decode(parseEnvelope(key, text));
      if (isDamaged) await quarantineValue(key, text, value);
      storedValues.set(key, value);
      values.set(key, value);
    }
    return values;
  }

  async function peekValue<T>(key: string, decode: Decoder<T>): Promise<T | null> {
    const [entry] = await storage.multiGet([key]);
    const text = entry?.[1] ?? null;
    return text === null ? null : decode(parseEnvelope(key, text)).value;
  }

  async function listKeys(): Promise<string[]> {
    return (await storage.getAllKeys()).filter(isAppKey);
  }

  return { listKeys, peekValue, readValues, isStored, writeValue, removeKeys };
}
