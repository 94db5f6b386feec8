import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Camera, useCameraDevice } from "react-native-vision-camera";

import { createScanFilter, selectProductScan } from "@/domain/barcode/scan-filter";
import type { ViewfinderProps } from "@/services/scanner";

import { getAimedScans, type Size } from "./aimed-scans";
import { useBarcodeOutput } from "./use-barcode-output";

export function Viewfinder({
  isActive,
  isTorchOn,
  aimingFrame,
  previousScanText,
  onScan,
  onError,
}: ViewfinderProps) {
  const device = useCameraDevice("back");
  const [viewSize, setViewSize] = useState<Size | null>(null);
  const [isRunning, setIsRunning] = useState(false);
  const [filterNewScans] = useState(() => createScanFilter(previousScanText));

  const barcodeOutput = useBarcodeOutput((image) => {
    if (!isActive || !viewSize) return;
    const aimedScans = getAimedScans(image, viewSize, aimingFrame);
    const scan = selectProductScan(filterNewScans(aimedScans, performance.now()));
    if (scan) onScan(scan);
  });

  // Android rejects every torch mode, "off" included, while the camera is stopped or has no torch.
  const canSetTorch = isActive && isRunning && device?.hasTorch;
  const torchMode = isTorchOn ? "on" : "off";

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={(event) => setViewSize(event.nativeEvent.layout)}
    >
      {device && (
        <Camera
          style={StyleSheet.absoluteFill}
          device={device}
          isActive={isActive}
          outputs={[barcodeOutput]}
          // Frames must stay upright relative to the screen, also when the phone is held sideways.
          orientationSource="interface"
          resizeMode="cover"
          torchMode={canSetTorch ? torchMode : undefined}
          enableNativeTapToFocusGesture
          onStarted={() => setIsRunning(true)}
          onStopped={() => setIsRunning(false)}
          onError={onError}
        />
      )}
    </View>
  );
}
