import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/tokens";

/** Stacks blocks inside the screen's margins. List rows have their own margins and go outside it. */
export function Section({ children }: PropsWithChildren) {
  return <View style={styles.section}>{children}</View>;
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
