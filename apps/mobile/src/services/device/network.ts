import {
  addEventListener,
  configure,
  type NetInfoState,
  NetInfoStateType,
  refresh,
} from "@react-native-community/netinfo";

import type { Network, NetworkType } from "@/services/network";

// `isConnected` is not used: it is false for a connection of unknown type, which may work.
function getNetworkType({ type }: NetInfoState): NetworkType {
  switch (type) {
    case NetInfoStateType.none:
      return "none";
    case NetInfoStateType.wifi:
    case NetInfoStateType.ethernet:
      return "wifi";
    default:
      return "cellular";
  }
}

export function createDeviceNetwork(): Network {
  // NetInfo's reachability check polls a Google URL, which says nothing about the Parline server.
  configure({ reachabilityShouldRun: () => false });

  return {
    // `fetch` returns the last event's state, and iOS sends no events to an app in the background.
    getType: async () => getNetworkType(await refresh()),
    subscribe: (listener) => addEventListener((state) => listener(getNetworkType(state))),
  };
}
