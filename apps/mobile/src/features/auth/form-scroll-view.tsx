import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "@/theme/tokens";
import { KeyboardScrollView } from "@/ui/keyboard-scroll-view";
import { useBottomPadding } from "@/ui/use-bottom-padding";

export function FormScrollView({ children }: PropsWithChildren) {
  const bottomPadding = useBottomPadding();
  return (
    <KeyboardScrollView contentContainerStyle={[styles.content, bottomPadding]}>
      {children}
    </KeyboardScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.xl },
});
