import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, touchTargets } from "@/theme/tokens";

import { HeaderTitle } from "./header-title";
import { IconButton } from "./icon-button";

/** A screen that a link opened has no history, so it returns to the closet list. */
export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

interface ScreenHeaderProps {
  title?: string;
  trailing?: ReactNode;
  onBack?: () => void;
}

export function ScreenHeader({ title, trailing, onBack = navigateBack }: ScreenHeaderProps) {
  return (
    <View style={styles.header}>
      <IconButton icon="back" label="Back" onPress={onBack} />
      {title !== undefined && <HeaderTitle title={title} />}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: touchTargets.large,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
});
