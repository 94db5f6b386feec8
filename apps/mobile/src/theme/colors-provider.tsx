import type { PropsWithChildren } from "react";
import { useColorScheme } from "react-native";

import { ColorsContext, darkColors, lightColors } from "./colors";

export function ColorsProvider({ children }: PropsWithChildren) {
  const colors = useColorScheme() === "dark" ? darkColors : lightColors;
  return <ColorsContext value={colors}>{children}</ColorsContext>;
}
