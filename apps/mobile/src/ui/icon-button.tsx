import { StyleSheet } from "react-native";

import type { ColorName } from "@/theme/colors";
import { radii, touchTargets } from "@/theme/tokens";

import { Icon } from "./icon";
import type { IconName } from "./icons";
import { Touchable } from "./touchable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  background?: ColorName;
  disabled?: boolean;
}

export function IconButton({ icon, label, color, onPress, ...props }: IconButtonProps) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button} {...props}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: touchTargets.minimum,
    height: touchTargets.minimum,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.md,
  },
});
