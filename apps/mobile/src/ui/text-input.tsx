import type { ComponentProps } from "react";
import { TextInput as NativeTextInput, StyleSheet } from "react-native";

import { useColors } from "@/theme/colors";
import { fonts, textSizes, touchTargets } from "@/theme/tokens";

import { MAX_TEXT_SCALE } from "./text";

export type TextInputProps = ComponentProps<typeof NativeTextInput>;

/** An input in the app's type and colors. The field around it draws the border and the focus. */
export function TextInput({ style, ...props }: TextInputProps) {
  const colors = useColors();
  return (
    <NativeTextInput
      autoCorrect={false}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.text}
      {...props}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: touchTargets.minimum,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: "solid",
    fontFamily: fonts.regular,
    fontSize: textSizes.body.fontSize,
  },
});
