import { HugeiconsIcon } from "@hugeicons/react-native";
import { View } from "react-native";

import { type ColorName, useColors } from "@/theme/colors";

import { type IconName, icons } from "./icons";

interface IconProps {
  name: IconName;
  size?: 16 | 20 | 24 | 32;
  color?: ColorName;
}

export function Icon({ name, size = 24, color = "text" }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <HugeiconsIcon icon={icons[name]} size={size} color={colors[color]} strokeWidth={1.5} />
    </View>
  );
}
