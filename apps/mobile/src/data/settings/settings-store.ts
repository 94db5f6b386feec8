import { z } from "zod";
import { createStore } from "zustand/vanilla";

import type { RecordStorage } from "@/data/storage/record-storage";

const SETTINGS_KEY = "settings";
const DEFAULT_SETTINGS = { isWifiOnly: true };

const settingsSchema = z.object({ isWifiOnly: z.boolean() });

export async function openSettingsStore(storage: RecordStorage) {
  const storedSettings = await storage.readRecord(SETTINGS_KEY, settingsSchema);
  const store = createStore(() => storedSettings ?? DEFAULT_SETTINGS);

  async function setWifiOnly(isWifiOnly: boolean): Promise<void> {
    await storage.writeRecord(SETTINGS_KEY, { isWifiOnly });
    store.setState({ isWifiOnly });
  }

  return { store, setWifiOnly };
}
