import { StyleSheet, View } from "react-native";

import { type Tone, tones, useColors } from "@/theme/colors";
import { radii, spacing, touchTargets } from "@/theme/tokens";

import { Icon } from "./icon";
import type { IconName } from "./icons";
import { SplitRow } from "./split-row";
import { Text } from "./text";
import { Touchable } from "./touchable";

export interface NoticeContent {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
}

interface NoticeProps extends NoticeContent {
  /** Makes the whole notice a button, marked with `actionLabel` or else a chevron. */
  onPress?: () => void;
  actionLabel?: string;
}

export function Notice({
  icon,
  title,
  message,
  tone = "neutral",
  onPress,
  actionLabel,
}: NoticeProps) {
  const colors = useColors();
  const { foreground, background } = tones[tone];

  const action = actionLabel !== undefined && (
    <Text
      size="label"
      font="medium"
      color={foreground}
      style={[styles.action, { borderColor: colors[foreground] }]}
    >
      {actionLabel}
    </Text>
  );
  const content = (
    <>
      <Icon name={icon} size={20} color={foreground} />
      <SplitRow trailing={action} style={styles.body}>
        <Text size="label" font="medium" color={foreground}>
          {title}
        </Text>
        {message !== undefined && (
          <Text size="label" color={tone === "neutral" ? "textMuted" : foreground}>
            {message}
          </Text>
        )}
      </SplitRow>
    </>
  );

  if (onPress) {
    return (
      <Touchable background={background} onPress={() => onPress()} style={styles.notice}>
        {content}
        {actionLabel === undefined && <Icon name="chevronRight" size={20} color={foreground} />}
      </Touchable>
    );
  }
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: touchTargets.minimum,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.md,
  },
  body: { flex: 1 },
  action: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.sm,
  },
});
