import { StyleSheet, View } from "react-native";

import { useColors } from "@/theme/colors";
import { radii, spacing, touchTargets } from "@/theme/tokens";

import { Text } from "./text";
import { Touchable } from "./touchable";

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function FilterChip({ label, isSelected, onPress }: FilterChipProps) {
  const colors = useColors();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.target}>
      <View
        style={[styles.chip, { backgroundColor: isSelected ? colors.primary : colors.surface }]}
      >
        <Text size="label" font="medium" color={isSelected ? "onPrimary" : "text"} tabular>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: touchTargets.minimum, justifyContent: "center" },
  chip: {
    minWidth: touchTargets.minimum,
    minHeight: 36,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    borderRadius: radii.sm,
  },
});
