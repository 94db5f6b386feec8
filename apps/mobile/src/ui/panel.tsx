import type { PropsWithChildren } from "react";
import { ScrollView, StyleSheet } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";

import { useColors } from "@/theme/colors";
import { MOTION_DURATION_MS, radii, spacing } from "@/theme/tokens";

import { useBottomPadding } from "./use-bottom-padding";

const ENTERING = FadeInDown.duration(MOTION_DURATION_MS);

/** A card attached to the bottom edge. It scrolls when its content is taller than the screen. */
export function Panel({ children }: PropsWithChildren) {
  const colors = useColors();
  const bottomPadding = useBottomPadding();
  return (
    <Animated.View
      entering={ENTERING}
      style={[
        styles.panel,
        { backgroundColor: colors.background, boxShadow: `0 0 0 1px ${colors.raisedSurface}` },
      ]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, bottomPadding]}
      >
        {children}
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    overflow: "hidden",
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xl },
});
