import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { AuthProvider } from "@/data/auth/auth-provider";
import { useColors } from "@/theme/colors";
import { ColorsProvider } from "@/theme/colors-provider";
import { TextScaleProvider } from "@/ui/text-scale";
import { ToastHost } from "@/ui/toast";

import { RootStack } from "./root-stack";

function NavigationThemeProvider({ children }: PropsWithChildren) {
  const { background, border, text, primary } = useColors();
  const baseTheme = useColorScheme() === "dark" ? DarkTheme : DefaultTheme;
  const colors = { ...baseTheme.colors, background, card: background, border, text, primary };
  return <ThemeProvider value={{ ...baseTheme, colors }}>{children}</ThemeProvider>;
}

export function RootLayout() {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ColorsProvider>
          <NavigationThemeProvider>
            <TextScaleProvider>
              <StatusBar style="auto" />
              <AuthProvider>
                <RootStack />
              </AuthProvider>
              <ToastHost />
            </TextScaleProvider>
          </NavigationThemeProvider>
        </ColorsProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
