import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type Tone, tones, useColors } from "@/theme/colors";
import { radii, spacing } from "@/theme/tokens";

import { Icon } from "./icon";
import type { IconName } from "./icons";
import { Text } from "./text";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** The action that leads out of this state. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone = "neutral", children }: EmptyStateProps) {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors[background] }]}>
        <Icon name={icon} size={32} color={foreground} />
      </View>
      <View style={styles.text}>
        <Text role="heading" size="heading" font="medium" align="center">
          {title}
        </Text>
        <Text size="label" color="textMuted" align="center">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    gap: spacing.lg,
    marginTop: spacing.xxl,
    padding: spacing.xxl,
  },
  badge: {
    width: 72,
    height: 72,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.xl,
  },
  text: { alignSelf: "stretch", gap: spacing.xs },
});
