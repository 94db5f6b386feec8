import { StyleSheet, View } from "react-native";
import Svg, { Line, Rect } from "react-native-svg";

import type { ItemHistoryEntry } from "@/api/generated/model";
import type { ParLevels } from "@/domain/par-levels";
import { isAtOrBelowPar } from "@/domain/reorder-quantity";
import { formatDayOrToday } from "@/features/common/format-date";
import { formatCount } from "@/features/common/format-number";
import { useCalendar } from "@/features/common/use-calendar";
import { type ColorName, useColors } from "@/theme/colors";
import { radii, spacing, textSizes } from "@/theme/tokens";
import { Text } from "@/ui/text";
import { useTextScale } from "@/ui/text-scale";

const PLOT_HEIGHT = 128;
const MIN_BAR_HEIGHT = 3;
const BAR_WIDTH_RATIO = 0.6;
const MAX_BAR_WIDTH_PERCENT = 12;

function getBarColor(quantity: number, par: number): ColorName {
  if (quantity === 0) return "danger";
  return isAtOrBelowPar({ par }, quantity) ? "lowStock" : "primary";
}

interface StockChartProps extends ParLevels {
  /** Oldest first, and not empty. */
  history: readonly ItemHistoryEntry[];
}

export function StockChart({ history, par, max }: StockChartProps) {
  const colors = useColors();
  const calendar = useCalendar();
  const labelHeight = textSizes.caption.lineHeight * useTextScale();
  const title = `On hand, last ${formatCount(history.length, "count")}`;
  const quantities = history.map((entry) => entry.quantity);
  const dates = history.map((entry) => formatDayOrToday(entry.countedAt, calendar));

  const pointsPerUnit = (PLOT_HEIGHT - labelHeight / 2) / Math.max(...quantities, par, max, 1);
  const getY = (quantity: number) =>
    PLOT_HEIGHT - Math.max(quantity * pointsPerUnit, MIN_BAR_HEIGHT);
  const barWidth = Math.min((100 / history.length) * BAR_WIDTH_RATIO, MAX_BAR_WIDTH_PERCENT);
  const barInterval = (100 - barWidth) / Math.max(history.length - 1, 1);

  return (
    <View
      accessible
      role="img"
      aria-label={`${title}: ${quantities.join(", ")}. Par ${par}, max ${max}.`}
      style={[styles.card, { borderColor: colors.border }]}
    >
      <Text size="label" font="medium">
        {title}
      </Text>
      <View style={styles.chart}>
        <View style={styles.plot}>
          <Svg width="100%" height={PLOT_HEIGHT}>
            {Object.entries({ par, max }).map(([name, level]) => (
              <Line
                key={name}
                x2="100%"
                y1={getY(level)}
                y2={getY(level)}
                stroke={colors.controlBorder}
                strokeDasharray="3 4"
              />
            ))}
            {quantities.map((quantity, index) => (
              <Rect
                key={index}
                x={`${index * barInterval}%`}
                y={getY(quantity)}
                width={`${barWidth}%`}
                height={PLOT_HEIGHT - getY(quantity)}
                rx={3}
                fill={colors[getBarColor(quantity, par)]}
              />
            ))}
          </Svg>
          <View style={styles.dates}>
            <Text size="caption" color="textMuted">
              {dates[0]}
            </Text>
            <Text size="caption" color="textMuted">
              {dates.length > 1 && dates.at(-1)}
            </Text>
          </View>
        </View>
        <View style={{ paddingTop: getY(max) - labelHeight / 2 }}>
          <Text
            size="caption"
            color="textMuted"
            style={{ minHeight: Math.max(getY(par) - getY(max), 0) }}
          >
            Max {max}
          </Text>
          <Text size="caption" color="textMuted">
            Par {par}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, borderWidth: 1, borderRadius: radii.md },
  chart: { flexDirection: "row", gap: spacing.md },
  plot: { flex: 1, gap: spacing.sm },
  dates: { flexDirection: "row", justifyContent: "space-between" },
});
