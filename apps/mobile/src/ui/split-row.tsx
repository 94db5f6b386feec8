import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { spacing } from "@/theme/tokens";

import { useIsLargeText } from "./text-scale";

interface SplitRowProps {
  children: ReactNode;
  trailing?: ReactNode;
  style?: ViewProps["style"];
}

/** Lays out `trailing` beside the content, or below it when the text is large. */
export function SplitRow({ children, trailing, style }: SplitRowProps) {
  const isStacked = useIsLargeText();
  return (
    <View style={[isStacked ? styles.column : styles.row, style]}>
      <View style={isStacked ? styles.columnContent : styles.rowContent}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  rowContent: { flex: 1, gap: 2 },
  column: { alignItems: "flex-start", justifyContent: "center", gap: spacing.sm },
  columnContent: { alignSelf: "stretch", gap: 2 },
});
