import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { useColors } from "@/theme/colors";
import { MOTION_DURATION_MS, radii, spacing } from "@/theme/tokens";

import { Text } from "./text";
import { Touchable } from "./touchable";

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  label: string;
  description: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row toggles, because the system's switch is too small a target for a glove. */
export function SwitchRow({ label, description, isOn, onChange }: SwitchRowProps) {
  const colors = useColors();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <View style={styles.text}>
        <Text>{label}</Text>
        <Text size="caption" color="textMuted">
          {description}
        </Text>
      </View>
      <View
        style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.controlBorder }]}
      >
        <Animated.View
          style={[styles.thumb, { backgroundColor: colors.background }, thumbPosition]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
  track: { width: 52, padding: spacing.xs, borderRadius: radii.lg },
  thumb: { width: 24, height: 24, borderRadius: radii.md },
});
