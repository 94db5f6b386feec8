import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/theme/colors";
import { spacing } from "@/theme/tokens";

import { useBottomPadding } from "./use-bottom-padding";

export function BottomBar({ children }: PropsWithChildren) {
  const colors = useColors();
  const bottomPadding = useBottomPadding();
  return (
    <View
      style={[
        styles.bar,
        bottomPadding,
        { backgroundColor: colors.background, borderColor: colors.border },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});
