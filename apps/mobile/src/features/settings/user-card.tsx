import { StyleSheet, View } from "react-native";

import type { Role } from "@/api/generated/model";
import { useCurrentUser } from "@/data/auth/hooks";
import { useColors } from "@/theme/colors";
import { radii, spacing } from "@/theme/tokens";
import { Chip } from "@/ui/chip";
import { SplitRow } from "@/ui/split-row";
import { Text } from "@/ui/text";

const ROLE_NAMES: Record<Role, string> = { counter: "Counter", admin: "Admin" };

export function UserCard() {
  const colors = useColors();
  const { user, account } = useCurrentUser();
  return (
    <View style={[styles.card, { borderColor: colors.border }]}>
      <SplitRow trailing={<Chip label={ROLE_NAMES[user.role]} tone="accent" />}>
        <Text size="heading" font="medium">
          {user.displayName}
        </Text>
      </SplitRow>
      <Text size="label" color="textMuted">
        {user.email}
      </Text>
      <Text size="label" color="textMuted">
        {account.name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.lg, borderWidth: 1, borderRadius: radii.md },
});
