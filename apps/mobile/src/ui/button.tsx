import { useState } from "react";
import { ActivityIndicator, StyleSheet, type ViewProps } from "react-native";

import { useColors } from "@/theme/colors";
import { radii, spacing, touchTargets } from "@/theme/tokens";

import { Icon } from "./icon";
import type { IconName } from "./icons";
import { Text } from "./text";
import { Touchable } from "./touchable";

const VARIANTS = {
  primary: { foreground: "onPrimary", background: "primary" },
  secondary: { foreground: "text", background: "surface" },
  danger: { foreground: "danger", background: "dangerSurface" },
  text: { foreground: "text", background: "transparent" },
  dangerText: { foreground: "danger", background: "transparent" },
} as const;

export type PressHandler = () => void | Promise<unknown>;

interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button is busy and ignores presses. */
  onPress: PressHandler;
  variant?: keyof typeof VARIANTS;
  size?: "large" | "small";
  icon?: IconName;
  isBusy?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: ViewProps["style"];
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "large",
  icon,
  isBusy = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const colors = useColors();
  const [isPending, setIsPending] = useState(false);
  const showsSpinner = isBusy || isPending;
  const { foreground, background } = VARIANTS[variant];

  function handlePress() {
    if (showsSpinner) return;
    const result = onPress();
    if (result instanceof Promise) {
      setIsPending(true);
      void result.finally(() => setIsPending(false));
    }
  }

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={showsSpinner}
      background={background}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.button, styles[size], style]}
    >
      {showsSpinner && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !showsSpinner && <Icon name={icon} color={foreground} />}
      <Text
        size={size === "large" ? "body" : "label"}
        font="medium"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  large: { minHeight: touchTargets.large, borderRadius: radii.lg },
  small: { minHeight: touchTargets.minimum, borderRadius: radii.md },
  label: { flexShrink: 1 },
});
