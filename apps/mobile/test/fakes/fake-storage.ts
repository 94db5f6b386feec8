import type { KeyValueStorage } from "@/services/key-value-storage";

import { createDeferred } from "./deferred";

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** The key of each `getItem` call, in order. */
  readKeys: string[];
  /** The key of each `setItem` call, in order. */
  writtenKeys: string[];
  /** A write that would take the total length of the values past it is rejected. */
  capacity: number;
  getSize(): number;
  /** Holds back every write until the returned function is called. */
  delayWrites(): () => void;
}

export function createFakeStorage(initialValues: Record<string, string> = {}): FakeStorage {
  const values = new Map(Object.entries(initialValues));
  let writeDelay = Promise.resolve();

  const storage: FakeStorage = {
    values,
    readKeys: [],
    writtenKeys: [],
    capacity: Infinity,
    getSize: () => [...values.values()].reduce((size, value) => size + value.length, 0),
    delayWrites() {
      const { promise, resolve } = createDeferred();
      writeDelay = promise;
      return resolve;
    },

    async getItem(key) {
      storage.readKeys.push(key);
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      storage.writtenKeys.push(key);
      await writeDelay;
      const size = storage.getSize() - (values.get(key)?.length ?? 0) + value.length;
      if (size > storage.capacity) throw new Error("database or disk is full");
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
  };
  return storage;
}
