import { z } from "zod";

import { createPrefixedStorage, removeMatchingKeys } from "@/data/storage/prefixed-storage";
import { parseStoredValue, serializeStoredValue } from "@/data/storage/stored-value";
import type { KeyValueStorage } from "@/services/key-value-storage";

export type CacheStorage = ReturnType<typeof createCacheStorage>;

/** Stores one user's copies of server data. A lost value is downloaded again. */
export function createCacheStorage(deviceStorage: KeyValueStorage, userId: string) {
  const storage = createPrefixedStorage(deviceStorage, `${userId}/cache/`);
  let isClosed = false;

  return {
    /** Resolves to `undefined` if the value is missing or unreadable. */
    async readValue<Value>(key: string): Promise<Value | undefined> {
      try {
        const text = await storage.getItem(key);
        return text === null ? undefined : parseStoredValue(text, z.custom<Value>());
      } catch {
        return undefined;
      }
    },

    async writeValue(key: string, value: unknown): Promise<void> {
      if (isClosed) throw new Error(`Cannot write key "${key}": the cache storage is closed`);
      await storage.setItem(key, serializeStoredValue(value));
    },

    removeValues: (isMatch: (key: string) => boolean) => removeMatchingKeys(storage, isMatch),

    /** Refuses later writes, so that a response that arrives after sign-out is not stored. */
    close(): void {
      isClosed = true;
    },
  };
}

/** Removes the cached data of every user except `keptUserId`. */
export function removeCachedData(storage: KeyValueStorage, keptUserId?: string): Promise<void> {
  return removeMatchingKeys(storage, (key) => {
    const [userId, area] = key.split("/");
    return area === "cache" && userId !== keptUserId;
  });
}
