import { View } from "react-native";

import { Text } from "./text";
import { useIsLargeText } from "./text-scale";

/** The figure at the end of a list row, with a caption below it. */
export function RowValue({ value, caption }: { value: string; caption: string }) {
  const align = useIsLargeText() ? undefined : "right";
  return (
    <View>
      <Text font="medium" align={align} tabular>
        {value}
      </Text>
      <Text size="caption" color="textMuted" align={align}>
        {caption}
      </Text>
    </View>
  );
}
