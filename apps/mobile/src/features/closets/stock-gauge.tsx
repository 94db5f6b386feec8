import { StyleSheet, View } from "react-native";

import type { ParLevels } from "@/domain/par-levels";
import { useColors } from "@/theme/colors";
import { radii, spacing } from "@/theme/tokens";
import { Text } from "@/ui/text";

const TRACK_WIDTH = 72;

interface StockGaugeProps extends ParLevels {
  quantity: number;
  isLow: boolean;
}

/** The last counted quantity on a track from 0 to max, with a tick at par. */
export function StockGauge({ quantity, par, max, isLow }: StockGaugeProps) {
  const colors = useColors();
  const getOffset = (level: number) => Math.min(level / Math.max(max, 1), 1) * TRACK_WIDTH;
  const fillColor = isLow ? colors.lowStock : colors.primary;

  return (
    <View style={styles.gauge}>
      <View style={styles.value}>
        {isLow && (
          <Text size="caption" font="medium" color="warning">
            Low
          </Text>
        )}
        <Text font="medium" tabular>
          {quantity}
        </Text>
      </View>
      <View style={[styles.bar, { width: TRACK_WIDTH, backgroundColor: colors.border }]}>
        <View style={[styles.bar, { width: getOffset(quantity), backgroundColor: fillColor }]} />
        <View
          style={[styles.tick, { left: getOffset(par) - 1, backgroundColor: colors.textMuted }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignItems: "flex-end", gap: spacing.xs },
  value: { flexDirection: "row", alignItems: "baseline", gap: spacing.xs },
  bar: { height: 4, borderRadius: radii.sm },
  tick: { position: "absolute", top: -3, width: 2, height: 10, borderRadius: 1 },
});
