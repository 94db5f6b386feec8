import { StyleSheet, View } from "react-native";

import { type ColorName, useColors } from "@/theme/colors";
import { radii, spacing } from "@/theme/tokens";

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
  color?: ColorName;
}

export function ProgressBar({ label, value, max, color = "primary" }: ProgressBarProps) {
  const colors = useColors();
  const percentage = max === 0 ? 0 : (value / max) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, marginTop: spacing.xs, borderRadius: radii.sm, overflow: "hidden" },
  fill: { height: 4, borderRadius: radii.sm },
});
