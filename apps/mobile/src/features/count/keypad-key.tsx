import { StyleSheet } from "react-native";

import { radii, touchTargets } from "@/theme/tokens";
import { Icon } from "@/ui/icon";
import type { IconName } from "@/ui/icons";
import { Text } from "@/ui/text";
import { useIsLargeText } from "@/ui/text-scale";
import { Touchable } from "@/ui/touchable";

interface FunctionKeyProps {
  label: string;
  icon?: IconName;
  text?: string;
  caption?: string;
  onPress: () => void;
}

export function FunctionKey({ label, icon, text, caption, onPress }: FunctionKeyProps) {
  const isLargeText = useIsLargeText();
  return (
    <Touchable aria-label={label} background="raisedSurface" onPress={onPress} style={styles.key}>
      {icon && <Icon name={icon} />}
      {text !== undefined && (
        <Text font="medium" numberOfLines={1} adjustsFontSizeToFit>
          {text}
        </Text>
      )}
      {caption !== undefined && !isLargeText && (
        <Text size="caption" color="textMuted">
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

export function DigitKey({ digit, onPress }: { digit: number; onPress: (digit: number) => void }) {
  return (
    <Touchable background="raisedSurface" onPress={() => onPress(digit)} style={styles.key}>
      <Text size="title">{digit}</Text>
    </Touchable>
  );
}

export function NextKey({ icon, onPress }: { icon: IconName; onPress: () => void }) {
  const isLargeText = useIsLargeText();
  return (
    <Touchable background="accent" onPress={onPress} style={styles.key}>
      <Icon name={icon} color="onAccent" />
      <Text size={isLargeText ? "label" : "body"} font="medium" color="onAccent">
        Next
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: {
    flex: 1,
    minHeight: touchTargets.large,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.md,
  },
});
