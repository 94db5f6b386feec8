import { StyleSheet, View } from "react-native";

import { useGetCountSession } from "@/data/counts/hooks";
import type { CountRow } from "@/domain/count-session";
import { useServices } from "@/services/services";
import { spacing } from "@/theme/tokens";
import { BottomBar } from "@/ui/bottom-bar";
import { Button } from "@/ui/button";

import { useCountContext, useCountView } from "./count-context";
import type { CountViewState } from "./count-view-store";
import { Keypad } from "./keypad";
import { findNextUncountedItemId, getCountedItemIds } from "./next-row";
import { useQuantityEditor } from "./use-quantity-editor";

interface CountFooterProps {
  visibleRows: CountRow[];
  onReview: () => void;
}

/** The keypad while a row is active, and otherwise the count's two actions. */
export function CountFooter({ visibleRows, onReview }: CountFooterProps) {
  const { sessionId, view } = useCountContext();
  const { haptics } = useServices();
  const getSession = useGetCountSession();
  const { typeDigit } = useQuantityEditor();
  const findActiveItem = ({ activeItemId }: CountViewState) =>
    visibleRows.find((row) => row.catalogItem.id === activeItemId)?.catalogItem;
  const activeItem = useCountView(findActiveItem);

  // Does not capture `activeItem`, so that Next does not render the digit keys.
  function handleDigit(digit: number) {
    const item = findActiveItem(view.getState());
    if (item) typeDigit(item, digit);
  }

  function handleNext(itemId: string) {
    haptics.play("key");
    const countedItemIds = getCountedItemIds(getSession(sessionId).lines);
    const { activeScanText, hiddenItemIds } = view.getState();
    if (hiddenItemIds) view.setState({ hiddenItemIds: countedItemIds });

    if (activeScanText === null) {
      view.activateItem(findNextUncountedItemId(visibleRows, itemId, countedItemIds));
    } else {
      view.openOverlay("scanner");
    }
  }

  if (activeItem) {
    return (
      <Keypad item={activeItem} onDigit={handleDigit} onNext={() => handleNext(activeItem.id)} />
    );
  }
  return (
    <BottomBar>
      <View style={styles.actions}>
        <Button
          label="Scan barcode"
          icon="barcode"
          variant="secondary"
          onPress={() => view.openOverlay("scanner")}
          style={styles.action}
        />
        <Button label="Review" onPress={onReview} style={styles.action} />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1 },
});
