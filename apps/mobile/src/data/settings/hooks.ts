import { useStore } from "zustand";

import { useUserScope } from "@/data/auth/hooks";

/** `setWifiOnly` rejects, and changes nothing, if the setting cannot be stored. */
export function useWifiOnly() {
  const { store, setWifiOnly } = useUserScope().settings;
  return { isWifiOnly: useStore(store, (state) => state.isWifiOnly), setWifiOnly };
}
