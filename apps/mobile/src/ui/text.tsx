import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from "react-native";

import { type ColorName, useColors } from "@/theme/colors";
import { fonts, textSizes } from "@/theme/tokens";

/** Layouts hold up to 200% text. iOS offers sizes beyond that. */
export const MAX_TEXT_SCALE = 2;

interface TextProps extends NativeTextProps {
  size?: keyof typeof textSizes;
  font?: keyof typeof fonts;
  color?: ColorName;
  align?: "center" | "right";
  /** Gives digits equal widths, so that a changing quantity does not shift. */
  tabular?: boolean;
}

export function Text({
  size = "body",
  font = "regular",
  color = "text",
  align,
  tabular = false,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      {...props}
      style={[
        textSizes[size],
        { color: colors[color], fontFamily: fonts[font], textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ["tabular-nums"] },
});
