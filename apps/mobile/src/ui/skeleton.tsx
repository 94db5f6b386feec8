import { StyleSheet, View } from "react-native";

import { useColors } from "@/theme/colors";
import { radii, spacing } from "@/theme/tokens";

const TITLE_WIDTHS = ["62%", "48%", "70%", "55%", "66%", "44%"] as const;

export function Skeleton({ label }: { label: string }) {
  const fill = { backgroundColor: useColors().surface };
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.skeleton}>
      {TITLE_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <View style={styles.text}>
            <View style={[styles.title, fill, { width }]} />
            <View style={[styles.detail, fill]} />
          </View>
          <View style={[styles.value, fill]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexShrink: 1, overflow: "hidden" },
  row: { flexDirection: "row", alignItems: "center", padding: spacing.lg },
  text: { flex: 1, gap: spacing.sm },
  title: { height: 18, borderRadius: radii.sm },
  detail: { width: "36%", height: 14, borderRadius: radii.sm },
  value: { width: 56, height: 24, borderRadius: radii.sm },
});
