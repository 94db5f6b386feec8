import { useState } from "react";
import { StyleSheet } from "react-native";

import { fonts } from "@/theme/tokens";

import { Stepper } from "./stepper";
import { TextInput } from "./text-input";

const WHOLE_NUMBER_OR_EMPTY = /^\d*$/;

interface NumberFieldProps {
  label: string;
  /** `null` is an empty field. */
  value: number | null;
  onChange: (value: number | null) => void;
  onStep: (direction: 1 | -1) => void;
  onBlur?: () => void;
  hasError?: boolean;
}

/** A stepper whose value is typed on the system's number pad. */
export function NumberField({
  label,
  value,
  onChange,
  onStep,
  onBlur,
  hasError,
}: NumberFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const focusOutline = isFocused ? "text" : undefined;

  function handleChangeText(text: string) {
    if (WHOLE_NUMBER_OR_EMPTY.test(text)) onChange(text === "" ? null : Number(text));
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Stepper label={label} onStep={onStep} outline={hasError ? "danger" : focusOutline}>
      <TextInput
        aria-label={label}
        placeholder="Set"
        inputMode="numeric"
        enterKeyHint="done"
        maxLength={5}
        selectTextOnFocus
        value={value === null ? "" : String(value)}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={styles.input}
      />
    </Stepper>
  );
}

const styles = StyleSheet.create({
  input: { textAlign: "center", fontFamily: fonts.medium, fontVariant: ["tabular-nums"] },
});
