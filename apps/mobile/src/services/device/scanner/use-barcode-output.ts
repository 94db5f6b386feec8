import { type CameraFrameOutput, type Frame, useFrameOutput } from "react-native-vision-camera";
import {
  type BarcodeScanner,
  type TargetBarcodeFormat,
  useBarcodeScanner,
} from "react-native-vision-camera-barcode-scanner";
import { scheduleOnRN } from "react-native-worklets";

import type { DecodedImage } from "./aimed-scans";

// useBarcodeScanner creates a native scanner whenever this array's identity changes.
const BARCODE_FORMATS: TargetBarcodeFormat[] = [
  "aztec",
  "code-128",
  "code-39",
  "data-matrix",
  "ean-13",
  "ean-8",
  "itf",
  "qr-code",
  "upc-a",
  "upc-e",
];

function decodeFrame(scanner: BarcodeScanner, frame: Frame): DecodedImage {
  "worklet";
  const codes = scanner.scanCodes(frame).flatMap(({ rawValue, format, boundingBox }) => {
    if (!rawValue) return [];
    const { left, right, top, bottom } = boundingBox;
    return {
      scan: { text: rawValue, format },
      center: { x: (left + right) / 2, y: (top + bottom) / 2 },
    };
  });
  return { size: { width: frame.width, height: frame.height }, codes };
}

/** Decodes on the camera's thread, and calls `onDecode` on the JS thread for every frame. */
export function useBarcodeOutput(onDecode: (image: DecodedImage) => void): CameraFrameOutput {
  const scanner = useBarcodeScanner({ barcodeFormats: BARCODE_FORMATS });

  return useFrameOutput({
    // ML Kit cannot read Android's default GPU buffers.
    pixelFormat: "yuv",
    // For a rotated buffer, ML Kit reports upright coordinates on Android and buffer coordinates on
    // iOS. In an upright buffer the two are equal.
    enablePhysicalBufferRotation: true,
    onFrame(frame) {
      "worklet";
      try {
        scheduleOnRN(onDecode, decodeFrame(scanner, frame));
      } finally {
        frame.dispose();
      }
    },
    // Frames that arrive during decoding are dropped by design. The default handler warns for each.
    onFrameDropped() {},
  });
}
