import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { JetBrainsMono_400Regular } from "@expo-google-fonts/jetbrains-mono/400Regular";
import { randomUUID } from "expo-crypto";
import { loadAsync } from "expo-font";
import { createStore, del, get, keys, set } from "idb-keyval";

import { createHttpApi } from "@/api/http-api";
import type { KeyValueStorage } from "@/services/key-value-storage";
import type { Services } from "@/services/services";

import { browserNetwork } from "./browser-network";
import { browserScanner } from "./browser-scanner";

/** IndexedDB, because localStorage holds only 5 MB. */
function createBrowserStorage(databaseName: string): KeyValueStorage {
  const store = createStore(databaseName, "values");
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    getAllKeys: () => keys<string>(store),
  };
}

export async function createBrowserServices(apiUrl: string): Promise<Services> {
  // A native build embeds these.
  await loadAsync({ Inter_400Regular, Inter_500Medium, JetBrainsMono_400Regular });
  return {
    createApi: (context) => createHttpApi(apiUrl, context),
    generateUuid: randomUUID,
    storage: createBrowserStorage("parline-storage"),
    secureStore: createBrowserStorage("parline-secure-store"),
    network: browserNetwork,
    scanner: browserScanner,
    haptics: { play: () => {} },
    backgroundTask: { register: () => {} },
  };
}
