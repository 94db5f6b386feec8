import { StyleSheet, View } from "react-native";

import { type Tone, tones, useColors } from "@/theme/colors";
import { radii, spacing } from "@/theme/tokens";

import { Icon } from "./icon";
import type { IconName } from "./icons";
import { Text } from "./text";

export interface ChipProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Chip({
  label,
  tone,
  icon,
  isBelowText = false,
}: ChipProps & { isBelowText?: boolean }) {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.container, isBelowText && styles.belowText]}>
      <View style={[styles.chip, { backgroundColor: colors[background] }]}>
        {icon && <Icon name={icon} size={16} color={foreground} />}
        <Text size="caption" font="medium" color={foreground} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A row container keeps the chip at its content width inside a column.
  container: { flexDirection: "row", maxWidth: "100%" },
  belowText: { marginTop: spacing.xs },
  chip: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
  },
  label: { flexShrink: 1 },
});
