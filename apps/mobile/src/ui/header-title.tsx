import { StyleSheet } from "react-native";

import type { ColorName } from "@/theme/colors";

import { Text } from "./text";
import { useIsLargeText } from "./text-scale";

/** Takes the space between a header's buttons. With large text it uses a smaller size and wraps. */
export function HeaderTitle({ title, color }: { title: string; color?: ColorName }) {
  const isLargeText = useIsLargeText();
  return (
    <Text
      role="heading"
      size={isLargeText ? "caption" : "heading"}
      font="medium"
      color={color}
      numberOfLines={2}
      style={styles.title}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
