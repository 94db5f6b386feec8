import type { AimingFrame } from "@/services/scanner";

export const SCAN_TARGETS = {
  closet: {
    title: "Scan closet",
    hint: "Hold the QR code on the door inside the frame",
    codeLabel: "Code on the door label",
    frameSize: { width: 232, height: 232 },
  },
  item: {
    title: "Scan barcode",
    hint: "Hold one barcode inside the frame",
    codeLabel: "Barcode or item number",
    frameSize: { width: 296, height: 176 },
  },
};

export type ScanTarget = keyof typeof SCAN_TARGETS;

// Above the middle of the screen, so that a result panel leaves the frame visible.
const FRAME_CENTER_RATIO = 0.36;

export function getAimingFrame(
  target: ScanTarget,
  screenSize: { width: number; height: number },
): AimingFrame {
  const { width, height } = SCAN_TARGETS[target].frameSize;
  return {
    x: (screenSize.width - width) / 2,
    y: screenSize.height * FRAME_CENTER_RATIO - height / 2,
    width,
    height,
  };
}
