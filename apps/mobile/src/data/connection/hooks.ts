import { useStore } from "zustand";

import { useUserScope } from "@/data/auth/hooks";
import {
  getTransferBlocker,
  isOffline,
  type TransferBlocker,
} from "@/data/connection/connection-store";
import { useWifiOnly } from "@/data/settings/hooks";

/** True without a network, and when the last request did not reach the server. */
export function useIsOffline(): boolean {
  return useStore(useUserScope().connection.store, isOffline);
}

export function useTransferBlocker(): TransferBlocker | null {
  const networkType = useStore(useUserScope().connection.store, (state) => state.networkType);
  return getTransferBlocker(networkType, useWifiOnly().isWifiOnly);
}
