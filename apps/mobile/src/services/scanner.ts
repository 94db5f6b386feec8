import type { ComponentType } from "react";

import type { Scan } from "@/domain/barcode/barcode-format";

/** `denied` can be requested again, `blocked` needs the system settings, `unavailable` has no camera. */
export type CameraStatus = "granted" | "undetermined" | "denied" | "blocked" | "unavailable";

export interface CameraAccess {
  status: CameraStatus;
  hasTorch: boolean;
  requestPermission: () => Promise<void>;
}

/** In points, from the top left corner of the Viewfinder. */
export interface AimingFrame {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface ViewfinderProps {
  isActive: boolean;
  isTorchOn: boolean;
  aimingFrame: AimingFrame;
  /** Read on mount: a code that is reported only after it has left `aimingFrame` once. */
  previousScanText?: string;
  /** Called once each time a code enters `aimingFrame`. */
  onScan: (scan: Scan) => void;
  onError: () => void;
}

export interface Scanner {
  useCameraAccess: () => CameraAccess;
  /** Fills its parent with the camera preview, and draws nothing on top of it. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
