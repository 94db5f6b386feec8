import { createStore } from "zustand";

import type { BarcodeFormat, Scan } from "@/domain/barcode/barcode-format";
import type { CameraStatus } from "@/services/scanner";

interface PreviewState {
  cameraStatus: CameraStatus;
  /** The network type while the browser is online. */
  networkType: "wifi" | "cellular";
  lastScan: Scan | null;
}

export const previewStore = createStore<PreviewState>(() => ({
  cameraStatus: "granted",
  networkType: "wifi",
  lastScan: null,
}));

export const previewControls = {
  scanCode: (text: string, format: BarcodeFormat = "qr-code") =>
    previewStore.setState({ lastScan: { text, format } }),
  setCameraStatus: (cameraStatus: CameraStatus) => previewStore.setState({ cameraStatus }),
  setNetworkType: (networkType: PreviewState["networkType"]) =>
    previewStore.setState({ networkType }),
};

declare global {
  /** Drives the fake phone from the browser's console and from the end-to-end tests. */
  var preview: typeof previewControls;
}

globalThis.preview = previewControls;
