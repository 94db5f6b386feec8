import { StyleSheet, View } from "react-native";

import { addToQuantity } from "@/domain/quantity-entry";
import { spacing } from "@/theme/tokens";
import { FieldError } from "@/ui/field-error";
import { NumberField } from "@/ui/number-field";
import { SplitRow } from "@/ui/split-row";
import { Text } from "@/ui/text";

import type { ParLevelsForm } from "./use-par-levels-form";

const FIELDS = [
  { name: "par", label: "Par", hint: "Reorder at or below" },
  { name: "max", label: "Max", hint: "Refill up to" },
] as const;

export function ParLevelFields({ form }: { form: ParLevelsForm }) {
  const { levels, error, editLevels } = form;
  return FIELDS.map(({ name, label, hint }) => (
    <View key={name} style={styles.field}>
      <SplitRow
        trailing={
          <NumberField
            label={label}
            value={levels[name]}
            hasError={error?.field === name}
            onChange={(level) => editLevels({ [name]: level })}
            onStep={(direction) => editLevels({ [name]: addToQuantity(levels[name], direction) })}
          />
        }
      >
        <Text>{label}</Text>
        <Text size="caption" color="textMuted">
          {hint}
        </Text>
      </SplitRow>
      {error?.field === name && <FieldError message={error.message} />}
    </View>
  ));
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, paddingVertical: spacing.xs },
});
