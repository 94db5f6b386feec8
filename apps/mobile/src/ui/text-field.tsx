import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/theme/colors";
import { radii, spacing, touchTargets } from "@/theme/tokens";

import { FieldError } from "./field-error";
import { IconButton } from "./icon-button";
import { Text } from "./text";
import { TextInput, type TextInputProps } from "./text-input";

export interface TextFieldProps extends Omit<TextInputProps, "onFocus" | "onBlur"> {
  label: string;
  hint?: string;
  error?: string;
  isPassword?: boolean;
}

export function TextField({ label, hint, error, isPassword = false, ...props }: TextFieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const hasError = error !== undefined;
  const emphasisColor = hasError ? colors.danger : colors.text;
  const border =
    hasError || isFocused
      ? { borderColor: emphasisColor, boxShadow: `inset 0 0 0 1px ${emphasisColor}` }
      : { borderColor: colors.controlBorder };

  return (
    <View style={styles.field}>
      <Text size="label" font="medium">
        {label}
      </Text>
      <View style={[styles.box, border]}>
        <TextInput
          {...props}
          aria-label={label}
          secureTextEntry={isPassword && !isRevealed}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? "hide" : "show"}
            label={isRevealed ? "Hide password" : "Show password"}
            color="textMuted"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {hasError && <FieldError message={error} />}
      {!hasError && hint !== undefined && (
        <Text size="label" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  box: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.md,
  },
  input: { flex: 1, minHeight: touchTargets.large, paddingHorizontal: spacing.lg },
});
