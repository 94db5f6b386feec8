import { useState } from "react";
import { StyleSheet, View } from "react-native";

import type { CatalogItem, ClosetItem } from "@/api/generated/model";
import { placeOrderBodyPurchaseOrderNumberMax } from "@/api/generated/schemas";
import { CatalogPicker } from "@/features/catalog/catalog-picker";
import { spacing } from "@/theme/tokens";
import { Button } from "@/ui/button";
import { Notice } from "@/ui/notice";
import { Overlay } from "@/ui/overlay";
import { TextField } from "@/ui/text-field";

import type { OrderForm } from "./use-order-form";

interface OrderFormFooterProps {
  form: OrderForm;
  closetItems: ClosetItem[];
  discontinuedItems: CatalogItem[];
}

export function OrderFormFooter({ form, closetItems, discontinuedItems }: OrderFormFooterProps) {
  const [isPicking, setIsPicking] = useState(false);
  const closePicker = () => setIsPicking(false);

  function getUnavailableReason(item: CatalogItem) {
    if (form.lines.some((line) => line.catalogItem.id === item.id)) return "On this order";
    return item.active ? null : "Discontinued";
  }

  function addItem(item: CatalogItem) {
    const closetItem = closetItems.find(({ catalogItemId }) => catalogItemId === item.id);
    form.setQuantity(
      { catalogItem: item, onHandQuantity: closetItem?.lastQuantity ?? null },
      item.packSize,
    );
    closePicker();
  }

  return (
    <View style={styles.footer}>
      <Button
        label="Add item"
        icon="add"
        variant="secondary"
        size="small"
        onPress={() => setIsPicking(true)}
      />
      {discontinuedItems.map(({ id, description }) => (
        <Notice key={id} icon="info" title={`${description} is discontinued and was left out.`} />
      ))}
      <TextField
        label="PO number (optional)"
        value={form.purchaseOrderNumber}
        onChangeText={form.setPurchaseOrderNumber}
        autoCapitalize="characters"
        enterKeyHint="done"
        maxLength={placeOrderBodyPurchaseOrderNumberMax}
      />
      {isPicking && (
        <Overlay label="Add item" onClose={closePicker}>
          <CatalogPicker
            title="Add item"
            getUnavailableReason={getUnavailableReason}
            onSelect={addItem}
            onClose={closePicker}
          />
        </Overlay>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.lg, padding: spacing.lg },
});
