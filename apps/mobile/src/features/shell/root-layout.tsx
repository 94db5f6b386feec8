import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { AuthProvider } from "@/data/auth/auth-provider";
import { useColors } from "@/theme/colors";
import { TextScaleProvider } from "@/ui/text-scale";
import { ToastHost } from "@/ui/toast";

import { RootStack } from "./root-stack";

function useNavigationTheme() {
  const { background, border, text, primary } = useColors();
  const baseTheme = useColorScheme() === "dark" ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background, card: background, border, text, primary },
  };
}

export function RootLayout() {
  const navigationTheme = useNavigationTheme();
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={navigationTheme}>
          <TextScaleProvider>
            <StatusBar style="auto" />
            <AuthProvider>
              <RootStack />
            </AuthProvider>
            <ToastHost />
          </TextScaleProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
