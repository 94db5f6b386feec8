import AsyncStorage from "@react-native-async-storage/async-storage";

import type { KeyValueStorage } from "@/services/key-value-storage";

// Android writes a larger value without an error, but its CursorWindow cannot read it back.
const MAX_VALUE_BYTES = 2_000_000;
const MAX_BYTES_PER_CODE_UNIT = 3;

function isTooLarge(value: string): boolean {
  // The length check keeps the encoding of a usual draft out of every key press.
  const mayBeTooLarge = value.length * MAX_BYTES_PER_CODE_UNIT > MAX_VALUE_BYTES;
  return mayBeTooLarge && new TextEncoder().encode(value).length > MAX_VALUE_BYTES;
}

export const deviceStorage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  async setItem(key, value) {
    if (isTooLarge(value))
      throw new RangeError(`Value of key "${key}" exceeds ${MAX_VALUE_BYTES} bytes`);
    await AsyncStorage.setItem(key, value);
  },
  removeItem: (key) => AsyncStorage.removeItem(key),
  getAllKeys: () => AsyncStorage.getAllKeys(),
};
