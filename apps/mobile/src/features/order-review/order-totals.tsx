import { StyleSheet, View } from "react-native";

import { useCurrentUser } from "@/data/auth/hooks";
import type { OrderInput } from "@/data/orders/order-sender";
import { calculateOrderTotal } from "@/domain/order-draft";
import { formatCount, formatMoney } from "@/features/common/format-number";
import { joinDetails } from "@/features/common/join-details";
import { spacing } from "@/theme/tokens";
import { Text } from "@/ui/text";

export function OrderTotals({ lines }: { lines: OrderInput["lines"] }) {
  const { currency } = useCurrentUser().account;
  const total = lines.length > 0 ? calculateOrderTotal(lines) : null;
  const packCount = lines.reduce((sum, line) => sum + line.quantity / line.catalogItem.packSize, 0);

  return (
    <View style={styles.totals}>
      <Text size="label" color="textMuted">
        {joinDetails(formatCount(lines.length, "item"), formatCount(packCount, "pack"))}
      </Text>
      {total !== null && (
        <Text size="label" font="medium">
          Estimated {formatMoney(total, currency)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
});
