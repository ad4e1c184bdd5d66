import type { KeyValueStorage } from "../src/services/keyValueStorage";

export interface FakeKeyValueStorage extends KeyValueStorage {
  entries: Map<string, string>;
  failReads: boolean;
  failWrites: boolean;
  /** The key of every successful `setItem`, oldest first. */
  writtenKeys: string[];
}

export function createFakeKeyValueStorage(initialEntries: Iterable<[string, string]> = []): FakeKeyValueStorage {
  const entries = new Map(initialEntries);

  function assertAvailable(flag: "failReads" | "failWrites"): void {
    if (storage[flag]) throw new Error(`${flag} is true`);
  }

  const storage: FakeKeyValueStorage = {
    entries,
    failReads: false,
    failWrites: false,
    writtenKeys: [],
    async getAllKeys() {
      assertAvailable("failReads");
      return [...entries.keys()];
    },
    async multiGet(keys) {
      assertAvailable("failReads");
      return keys.map((key) => [key, entries.get(key) ?? null]);
    },
    async setItem(key, value) {
      assertAvailable("failWrites");
      entries.set(key, value);
      storage.writtenKeys.push(key);
    },
    async multiRemove(keys) {
      assertAvailable("failWrites");
      keys.forEach((key) => entries.delete(key));
    },
  };
  return storage;
}
