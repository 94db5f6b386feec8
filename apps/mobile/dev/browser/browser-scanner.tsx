import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import type { CameraAccess, Scanner, ViewfinderProps } from "@/services/scanner";
import { radii, spacing } from "@/theme/tokens";
import { Text } from "@/ui/text";
import { Touchable } from "@/ui/touchable";

import { DEMO_CODES } from "./demo-codes";
import { previewControls, previewStore } from "./preview-controls";

function useCameraAccess(): CameraAccess {
  return {
    status: useStore(previewStore, (state) => state.cameraStatus),
    hasTorch: true,
    requestPermission: async () => previewControls.setCameraStatus("granted"),
  };
}

/** Offers the demo data's codes in place of a camera image. */
function Viewfinder({ isActive, isTorchOn, onScan }: ViewfinderProps) {
  useEffect(
    () =>
      previewStore.subscribe(({ lastScan }, previous) => {
        if (isActive && lastScan && lastScan !== previous.lastScan) onScan(lastScan);
      }),
    [isActive, onScan],
  );

  return (
    <View style={[styles.viewfinder, isTorchOn && styles.lit]}>
      <View style={styles.codes}>
        {DEMO_CODES.map(({ label, ...scan }) => (
          <Touchable
            key={label}
            background="onCamera"
            onPress={() => onScan(scan)}
            style={styles.code}
          >
            <Text size="caption" font="medium" color="camera">
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

export const browserScanner: Scanner = { useCameraAccess, Viewfinder };

const styles = StyleSheet.create({
  viewfinder: { flex: 1, justifyContent: "flex-end", backgroundColor: "#4A4843" },
  lit: { backgroundColor: "#6E6B63" },
  codes: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.lg,
  },
  code: { padding: spacing.md, borderRadius: radii.md },
});
