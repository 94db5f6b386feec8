import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { useColors } from "@/theme/colors";

export function Logo() {
  const { accent, onAccent } = useColors();
  return (
    <View aria-hidden>
      <Svg width={56} height={56} viewBox="0 0 56 56">
        <Rect width={56} height={56} rx={13} fill={accent} />
        <Rect x={12} y={13} width={32} height={3} rx={1.5} fill={onAccent} />
        <Rect x={12} y={33} width={8} height={10} rx={2} fill={onAccent} />
        <Rect x={24} y={26.5} width={8} height={16.5} rx={2} fill={onAccent} />
        <Rect x={36} y={20} width={8} height={23} rx={2} fill={onAccent} />
      </Svg>
    </View>
  );
}
