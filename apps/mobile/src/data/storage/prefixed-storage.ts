import type { KeyValueStorage } from "@/services/key-value-storage";

/** Returns a view of the keys of `storage` that start with `prefix`, with the prefix removed. */
export function createPrefixedStorage(storage: KeyValueStorage, prefix: string): KeyValueStorage {
  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, value) => storage.setItem(prefix + key, value),
    removeItem: (key) => storage.removeItem(prefix + key),
    async getAllKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
  };
}

export async function removeMatchingKeys(
  storage: KeyValueStorage,
  isMatch: (key: string) => boolean,
): Promise<void> {
  const keys = await storage.getAllKeys();
  await Promise.all(keys.filter(isMatch).map((key) => storage.removeItem(key)));
}
