import { StyleSheet, View } from "react-native";

import { radii, spacing } from "@/theme/tokens";

import { Icon } from "./icon";
import type { IconName } from "./icons";
import { Text } from "./text";
import { Touchable } from "./touchable";

export interface TileAction {
  label: string;
  icon: IconName;
  onPress: () => void;
}

export function ActionTiles({ actions }: { actions: readonly TileAction[] }) {
  return (
    <View style={styles.row}>
      {actions.map(({ label, icon, onPress }) => (
        <Touchable key={label} background="surface" onPress={onPress} style={styles.tile}>
          <Icon name={icon} />
          <Text size="caption" font="medium" align="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.md,
  },
});
