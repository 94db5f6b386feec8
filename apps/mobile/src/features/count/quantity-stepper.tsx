import { Keyboard, StyleSheet, View } from "react-native";

import type { CatalogItem } from "@/api/generated/model";
import { useLineQuantity } from "@/data/counts/hooks";
import { useColors } from "@/theme/colors";
import { radii, touchTargets } from "@/theme/tokens";
import { Stepper } from "@/ui/stepper";
import { Text } from "@/ui/text";
import { Touchable } from "@/ui/touchable";

import { useCountContext } from "./count-context";
import { useQuantityEditor } from "./use-quantity-editor";

/** The only component of a row that subscribes to its quantity. */
function QuantityField({ catalogItem }: { catalogItem: CatalogItem }) {
  const colors = useColors();
  const { sessionId, view } = useCountContext();
  const quantity = useLineQuantity(sessionId, catalogItem.id);

  function openKeypad() {
    Keyboard.dismiss();
    view.activateItem(catalogItem.id);
  }

  return (
    <Touchable
      aria-label={`Quantity of ${catalogItem.description}: ${quantity ?? "not counted"}`}
      onPress={openKeypad}
      style={styles.field}
    >
      {quantity === null ? (
        <View style={[styles.blank, { borderColor: colors.textMuted }]} />
      ) : (
        <Text size={quantity < 10_000 ? "heading" : "body"} font="medium" numberOfLines={1} tabular>
          {quantity}
        </Text>
      )}
    </Touchable>
  );
}

export function QuantityStepper({
  catalogItem,
  isActive,
}: {
  catalogItem: CatalogItem;
  isActive: boolean;
}) {
  const { addAmount } = useQuantityEditor();
  return (
    <Stepper
      label={catalogItem.description}
      outline={isActive ? "text" : undefined}
      onStep={(direction) => addAmount(catalogItem, direction)}
    >
      <QuantityField catalogItem={catalogItem} />
    </Stepper>
  );
}

const styles = StyleSheet.create({
  field: { height: touchTargets.minimum, alignItems: "center", justifyContent: "center" },
  blank: { width: 32, height: 32, borderWidth: 1, borderStyle: "dashed", borderRadius: radii.sm },
});
