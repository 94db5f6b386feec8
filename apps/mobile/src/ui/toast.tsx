import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfigParams } from "react-native-toast-message";

import { useColors } from "@/theme/colors";
import { FLOATING_SHADOW, radii, spacing, touchTargets } from "@/theme/tokens";

import { Button } from "./button";
import { Icon } from "./icon";
import type { IconName } from "./icons";
import { Text } from "./text";

const VISIBLE_DURATION_MS = 4_000;
const VISIBLE_DURATION_WITH_ACTION_MS = 7_000;
const HEADER_CLEARANCE = 92;
const BOTTOM_BAR_CLEARANCE = 96;

interface ToastContent {
  icon: IconName;
  message: string;
  /** `top` keeps a toast off the keypad. */
  position?: "top" | "bottom";
  action?: { label: string; onPress: () => void };
}

export function showToast(content: ToastContent) {
  AccessibilityInfo.announceForAccessibility(content.message);
  Toast.show({
    type: "message",
    props: content,
    position: content.position ?? "bottom",
    visibilityTime: content.action ? VISIBLE_DURATION_WITH_ACTION_MS : VISIBLE_DURATION_MS,
  });
}

export function hideToast() {
  Toast.hide();
}

function ToastCard({ icon, message, action }: ToastContent) {
  const colors = useColors();

  function handleActionPress() {
    hideToast();
    action?.onPress();
  }

  return (
    <View role="alert" style={[styles.card, { backgroundColor: colors.primary }]}>
      <Icon name={icon} size={20} color="onPrimary" />
      <Text
        size="label"
        font="medium"
        color="onPrimary"
        numberOfLines={action ? 2 : undefined}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Button label={action.label} variant="secondary" size="small" onPress={handleActionPress} />
      )}
    </View>
  );
}

const TOAST_TYPES = {
  message: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastCard {...props} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      type="message"
      config={TOAST_TYPES}
      topOffset={insets.top + HEADER_CLEARANCE}
      bottomOffset={insets.bottom + BOTTOM_BAR_CLEARANCE}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: "stretch",
    minHeight: touchTargets.large,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderRadius: radii.lg,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
});
