import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "@/theme/tokens";

/** Returns a style that keeps content at the bottom of the screen clear of the home indicator. */
export function useBottomPadding() {
  const insets = useSafeAreaInsets();
  return { paddingBottom: Math.max(insets.bottom + spacing.xs, spacing.md) };
}
