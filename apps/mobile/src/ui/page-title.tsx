import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/tokens";

import { Text } from "./text";

export function PageTitle({ title, subtitle }: { title: string; subtitle: ReactNode }) {
  return (
    <View style={styles.container}>
      <Text role="heading" size="title" font="medium">
        {title}
      </Text>
      <Text size="label" color="textMuted">
        {subtitle}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingBottom: spacing.xs },
});
