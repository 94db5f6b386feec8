import { createContext, type PropsWithChildren, use, useState } from "react";
import { type LayoutChangeEvent, StyleSheet } from "react-native";

import { textSizes } from "@/theme/tokens";

import { Text } from "./text";

const LARGE_TEXT_SCALE = 1.35;

const TextScaleContext = createContext(1);

/** Measures a hidden line of text, because Android's text size is not linear in `fontScale`. */
export function TextScaleProvider({ children }: PropsWithChildren) {
  const [textScale, setTextScale] = useState(1);

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    setTextScale(Math.max(nativeEvent.layout.height / textSizes.body.lineHeight, 1));
  }

  return (
    <TextScaleContext value={textScale}>
      <Text aria-hidden onLayout={handleLayout} style={styles.sample}>
        Aa
      </Text>
      {children}
    </TextScaleContext>
  );
}

export function useTextScale(): number {
  return use(TextScaleContext);
}

/** Whether side-by-side content must stack to leave room for the text. */
export function useIsLargeText(): boolean {
  return useTextScale() >= LARGE_TEXT_SCALE;
}

const styles = StyleSheet.create({
  sample: { position: "absolute", opacity: 0, pointerEvents: "none" },
});
