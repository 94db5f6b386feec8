import { Pressable, type PressableProps, StyleSheet, type ViewProps } from "react-native";

import { type ColorName, useColors } from "@/theme/colors";

interface TouchableProps extends Omit<PressableProps, "style"> {
  background?: ColorName;
  style?: ViewProps["style"];
}

/** The base of every control: a button role, with pressed and disabled feedback. */
export function Touchable({ background = "transparent", style, ...props }: TouchableProps) {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        { backgroundColor: colors[background] },
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
