import { createStore } from "zustand/vanilla";

import { NetworkError } from "@/api/errors";
import type { Network, NetworkType } from "@/services/network";

interface ConnectionState {
  networkType: NetworkType;
  /** `false` after a request got no response from the server, until one does. */
  isServerReachable: boolean;
}

/** Why uploads and the catalog download cannot run. */
export type TransferBlocker = "offline" | "waitingForWifi";

export type ConnectionStore = Awaited<ReturnType<typeof openConnectionStore>>;

export function isOffline(state: ConnectionState): boolean {
  return state.networkType === "none" || !state.isServerReachable;
}

export function getTransferBlocker(
  networkType: NetworkType,
  isWifiOnly: boolean,
): TransferBlocker | null {
  if (networkType === "none") return "offline";
  return isWifiOnly && networkType !== "wifi" ? "waitingForWifi" : null;
}

export async function openConnectionStore(network: Network) {
  const initialState = { networkType: await network.getType(), isServerReachable: true };
  const store = createStore<ConnectionState>(() => initialState);

  function setNetworkType(networkType: NetworkType): void {
    if (networkType === store.getState().networkType) return;
    // A request that failed on the previous network says nothing about this one.
    store.setState({ networkType, isServerReachable: true });
  }

  function setServerReachable(isServerReachable: boolean): void {
    store.setState({ isServerReachable });
  }

  /** Throws `NetworkError` if the phone has no network. */
  function assertConnected(): void {
    if (store.getState().networkType === "none") throw new NetworkError("The phone has no network");
  }

  return { store, setNetworkType, setServerReachable, assertConnected };
}
