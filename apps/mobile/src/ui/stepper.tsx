import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type ColorName, useColors } from "@/theme/colors";
import { radii } from "@/theme/tokens";

import { IconButton } from "./icon-button";
import { useTextScale } from "./text-scale";

/** Fits five digits at the default text size. */
export const STEPPER_VALUE_WIDTH = 54;

interface StepperProps {
  /** Names the quantity in the buttons' accessibility labels. */
  label: string;
  onStep: (direction: 1 | -1) => void;
  outline?: ColorName;
  /** The value field between the buttons. */
  children: ReactNode;
}

export function Stepper({ label, onStep, outline, children }: StepperProps) {
  const colors = useColors();
  const textScale = useTextScale();
  const appearance = outline
    ? { backgroundColor: colors.background, boxShadow: `0 0 0 2px ${colors[outline]}` }
    : { backgroundColor: colors.surface };

  return (
    <View style={[styles.stepper, appearance]}>
      <IconButton icon="subtract" label={`Decrease ${label}`} onPress={() => onStep(-1)} />
      <View style={{ width: STEPPER_VALUE_WIDTH * textScale }}>{children}</View>
      <IconButton icon="add" label={`Increase ${label}`} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", borderRadius: radii.md },
});
