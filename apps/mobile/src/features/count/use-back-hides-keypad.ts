import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

import { useCountContext } from "./count-context";

/** Android's back button hides the keypad first, as it does the system keyboard. */
export function useBackHidesKeypad() {
  const { view } = useCountContext();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (Platform.OS !== "android" || !isFocused) return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      const wasKeypadOpen = view.getState().activeItemId !== null;
      view.activateItem(null);
      return wasKeypadOpen;
    });
    return () => subscription.remove();
  }, [isFocused, view]);
}
