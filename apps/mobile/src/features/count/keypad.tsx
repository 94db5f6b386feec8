import { StyleSheet, View } from "react-native";

import type { CatalogItem } from "@/api/generated/model";
import { useColors } from "@/theme/colors";
import { spacing, touchTargets } from "@/theme/tokens";
import { useBottomPadding } from "@/ui/use-bottom-padding";

import { useCountContext, useCountView } from "./count-context";
import { DigitKey, FunctionKey, NextKey } from "./keypad-key";
import { useQuantityEditor } from "./use-quantity-editor";

const DIGIT_ROWS = [
  [1, 2, 3],
  [4, 5, 6],
  [7, 8, 9],
];

interface KeypadProps {
  item: CatalogItem;
  onDigit: (digit: number) => void;
  onNext: () => void;
}

export function Keypad({ item, onDigit, onNext }: KeypadProps) {
  const colors = useColors();
  const bottomPadding = useBottomPadding();
  const { view } = useCountContext();
  const wasScanned = useCountView((state) => state.activeScanText !== null);
  const { deleteLastDigit, addAmount } = useQuantityEditor();

  return (
    <View style={[styles.keypad, bottomPadding, { backgroundColor: colors.surface }]}>
      <View style={styles.digits}>
        {DIGIT_ROWS.map((digits) => (
          <View key={digits[0]} style={styles.row}>
            {digits.map((digit) => (
              <DigitKey key={digit} digit={digit} onPress={onDigit} />
            ))}
          </View>
        ))}
        <View style={styles.row}>
          <FunctionKey
            label="Scan barcode"
            icon="barcode"
            caption="Scan"
            onPress={() => view.openOverlay("scanner")}
          />
          <DigitKey digit={0} onPress={onDigit} />
          <FunctionKey
            label="Hide keypad"
            icon="chevronDown"
            caption="Hide"
            onPress={() => view.activateItem(null)}
          />
        </View>
      </View>
      <View style={styles.column}>
        <View style={styles.column}>
          <FunctionKey
            label="Delete digit"
            icon="backspace"
            onPress={() => deleteLastDigit(item)}
          />
          <FunctionKey
            label={`+${item.packSize} pack`}
            text={`+${item.packSize}`}
            caption="pack"
            onPress={() => addAmount(item, item.packSize)}
          />
        </View>
        <NextKey icon={wasScanned ? "barcode" : "arrowDown"} onPress={onNext} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { flexDirection: "row", gap: spacing.sm, padding: spacing.md },
  // The basis covers the two gaps between three keys, so that all four columns are equally wide.
  digits: { flexGrow: 3, flexBasis: 2 * spacing.sm, gap: spacing.sm },
  row: { height: touchTargets.large, flexDirection: "row", gap: spacing.sm },
  column: { flex: 1, gap: spacing.sm },
});
