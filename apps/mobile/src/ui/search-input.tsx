import { StyleSheet, View } from "react-native";

import { useColors } from "@/theme/colors";
import { radii, spacing } from "@/theme/tokens";

import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { TextInput } from "./text-input";

const MAX_QUERY_LENGTH = 100;

interface SearchInputProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  onFocus?: () => void;
  autoFocus?: boolean;
}

export function SearchInput({ label, value, onChange, onFocus, autoFocus }: SearchInputProps) {
  const colors = useColors();
  return (
    <View style={[styles.field, { backgroundColor: colors.surface }]}>
      <Icon name="search" size={20} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        onFocus={onFocus}
        autoFocus={autoFocus}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        style={styles.input}
      />
      {value !== "" && (
        <IconButton
          icon="close"
          label="Clear search"
          color="textMuted"
          onPress={() => onChange("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.xl,
  },
  input: { flex: 1 },
});
