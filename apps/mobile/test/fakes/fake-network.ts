import type { Network, NetworkType } from "@/services/network";

export interface FakeNetwork extends Network {
  setType(networkType: NetworkType): void;
}

export function createFakeNetwork(initialType: NetworkType = "wifi"): FakeNetwork {
  const listeners = new Set<(networkType: NetworkType) => void>();
  let currentType = initialType;

  return {
    getType: async () => currentType,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setType(networkType) {
      currentType = networkType;
      for (const listener of listeners) listener(networkType);
    },
  };
}
