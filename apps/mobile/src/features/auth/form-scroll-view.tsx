import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { spacing } from "@/theme/tokens";
import { useBottomPadding } from "@/ui/use-bottom-padding";

// Keeps the focused field's error and the submit button above the keyboard.
const KEYBOARD_CLEARANCE = 120;

export function FormScrollView({ children }: PropsWithChildren) {
  const bottomPadding = useBottomPadding();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, bottomPadding]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.xl },
});
