import type { Network, NetworkType } from "@/services/network";

import { previewStore } from "./preview-controls";

function getNetworkType(): NetworkType {
  return navigator.onLine ? previewStore.getState().networkType : "none";
}

export const browserNetwork: Network = {
  getType: async () => getNetworkType(),
  subscribe(listener) {
    const notifyListener = () => listener(getNetworkType());
    const unsubscribeFromStore = previewStore.subscribe(notifyListener);
    window.addEventListener("online", notifyListener);
    window.addEventListener("offline", notifyListener);
    return () => {
      unsubscribeFromStore();
      window.removeEventListener("online", notifyListener);
      window.removeEventListener("offline", notifyListener);
    };
  },
};
