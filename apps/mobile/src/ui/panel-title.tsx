import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/tokens";

import { Text } from "./text";
import { useAnnouncement } from "./use-announcement";

export function PanelTitle({ title, message }: { title: string; message: ReactNode }) {
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      <Text role="heading" size="heading" font="medium">
        {title}
      </Text>
      <Text size="label" color="textMuted">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingBottom: spacing.md },
});
