import { StyleSheet, View } from "react-native";

import type { AimingFrame } from "@/services/scanner";
import { useColors } from "@/theme/colors";
import { radii, spacing } from "@/theme/tokens";
import { Text } from "@/ui/text";

// A shadow this wide dims the whole screen outside the frame.
const SCRIM_SPREAD = 1_200;

export function AimingGuide({ frame, hint }: { frame: AimingFrame; hint: string }) {
  const colors = useColors();
  const { x, y, width, height } = frame;
  const frameColors = {
    borderColor: colors.accent,
    boxShadow: `0 0 0 ${SCRIM_SPREAD}px ${colors.cameraScrim}`,
  };

  return (
    <View style={[StyleSheet.absoluteFill, styles.guide]}>
      <View style={[styles.frame, frameColors, { marginLeft: x, marginTop: y, width, height }]} />
      <Text size="label" color="onCamera" align="center" style={styles.hint}>
        {hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { pointerEvents: "none", overflow: "hidden" },
  frame: { borderWidth: 3, borderRadius: radii.xl },
  hint: { padding: spacing.lg },
});
