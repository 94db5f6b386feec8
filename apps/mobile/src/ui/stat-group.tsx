import { StyleSheet, View } from "react-native";

import { useColors } from "@/theme/colors";
import { radii, spacing } from "@/theme/tokens";

import { Text } from "./text";
import { useIsLargeText } from "./text-scale";

interface StatGroupProps {
  stats: readonly { label: string; value: string }[];
  valueSize?: "body" | "title";
}

export function StatGroup({ stats, valueSize = "body" }: StatGroupProps) {
  const colors = useColors();
  const isStacked = useIsLargeText();
  const borderColors = { borderColor: colors.border, backgroundColor: colors.border };

  return (
    <View style={[styles.group, !isStacked && styles.row, borderColors]}>
      {stats.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[
            styles.stat,
            isStacked ? styles.stackedCell : styles.cell,
            { backgroundColor: colors.background },
          ]}
        >
          <Text size="caption" color="textMuted">
            {label}
          </Text>
          <Text size={isStacked ? "body" : valueSize} font="medium">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The group's background shows through the gaps as dividers.
  group: { gap: 1, borderWidth: 1, borderRadius: radii.md, overflow: "hidden" },
  row: { flexDirection: "row" },
  cell: { flex: 1 },
  stackedCell: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    paddingVertical: spacing.xs,
  },
  stat: { gap: spacing.xs, padding: spacing.md },
});
