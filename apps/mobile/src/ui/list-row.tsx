import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/theme/colors";
import { spacing, touchTargets } from "@/theme/tokens";

import { Icon } from "./icon";
import type { IconName } from "./icons";
import { SplitRow } from "./split-row";
import { Touchable } from "./touchable";

interface ListRowProps {
  children: ReactNode;
  icon?: IconName;
  trailing?: ReactNode;
  hasChevron?: boolean;
  accessibilityLabel?: string;
  onPress?: () => void;
  /** A second control of a pressable row. It is a sibling, so that screen readers reach it. */
  action?: ReactNode;
}

export function ListRow({
  children,
  icon,
  trailing,
  hasChevron = false,
  accessibilityLabel,
  onPress,
  action,
}: ListRowProps) {
  const colors = useColors();
  const content = (
    <>
      {icon && <Icon name={icon} />}
      <SplitRow trailing={trailing} style={styles.body}>
        {children}
      </SplitRow>
      {hasChevron && <Icon name="chevronRight" size={20} color="textMuted" />}
    </>
  );

  return (
    <View style={[styles.row, { borderColor: colors.border }]}>
      {onPress ? (
        <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View
          role="group"
          accessible={accessibilityLabel !== undefined}
          aria-label={accessibilityLabel}
          style={styles.content}
        >
          {content}
        </View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginLeft: spacing.lg,
    paddingRight: spacing.lg,
    borderBottomWidth: 1,
  },
  content: {
    flex: 1,
    minHeight: touchTargets.large,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  body: { flex: 1 },
});
