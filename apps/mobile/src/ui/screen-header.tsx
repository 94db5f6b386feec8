import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, touchTargets } from "@/theme/tokens";

import { IconButton } from "./icon-button";
import { Text } from "./text";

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
      <View style={styles.title}>
        {title !== undefined && (
          <Text role="heading" size="heading" font="medium" numberOfLines={1}>
            {title}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: touchTargets.large,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  title: { flex: 1 },
});
