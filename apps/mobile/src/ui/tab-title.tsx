import { StyleSheet, View } from "react-native";

import { spacing, touchTargets } from "@/theme/tokens";

import { Text } from "./text";

export function TabTitle({ title, detail }: { title: string; detail?: string }) {
  return (
    <View style={styles.header}>
      <Text role="heading" size="title" font="medium">
        {title}
      </Text>
      <Text size="label" color="textMuted" align="right" numberOfLines={1} style={styles.detail}>
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: touchTargets.large,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  detail: { flex: 1 },
});
