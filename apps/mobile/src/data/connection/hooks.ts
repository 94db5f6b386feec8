import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useUserScope } from "@/data/auth/hooks";
import {
  getTransferBlocker,
  isOffline,
  type TransferBlocker,
} from "@/data/connection/connection-store";
import { useWifiOnly } from "@/data/settings/hooks";

/** `isOffline` is true without a network, and when the last request did not reach the server. */
export function useConnection(): { isOffline: boolean; isWifi: boolean } {
  return useStore(
    useUserScope().connection.store,
    useShallow((state) => ({ isOffline: isOffline(state), isWifi: state.networkType === "wifi" })),
  );
}

export function useTransferBlocker(): TransferBlocker | null {
  const networkType = useStore(useUserScope().connection.store, (state) => state.networkType);
  return getTransferBlocker(networkType, useWifiOnly().isWifiOnly);
}
