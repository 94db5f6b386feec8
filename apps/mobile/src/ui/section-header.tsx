import { StyleSheet } from "react-native";

import { spacing } from "@/theme/tokens";

import { Text } from "./text";

export function SectionHeader({ title }: { title: string }) {
  return (
    <Text role="heading" size="label" color="textMuted" style={styles.header}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
