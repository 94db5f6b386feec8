import type { SecureStore } from "@/services/secure-store";

interface FakeSecureStore extends SecureStore {
  values: Map<string, string>;
  isLocked: boolean;
}

export function createFakeSecureStore(initialValues: Record<string, string> = {}): FakeSecureStore {
  function getUnlockedValues(): Map<string, string> {
    if (secureStore.isLocked) throw new Error("The keychain is locked");
    return secureStore.values;
  }

  const secureStore: FakeSecureStore = {
    values: new Map(Object.entries(initialValues)),
    isLocked: false,
    getItem: async (key) => getUnlockedValues().get(key) ?? null,
    async setItem(key, value) {
      getUnlockedValues().set(key, value);
    },
    async removeItem(key) {
      getUnlockedValues().delete(key);
    },
  };
  return secureStore;
}
