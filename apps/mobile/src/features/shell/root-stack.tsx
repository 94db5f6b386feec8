import { Stack } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";

import { useAuthState } from "@/data/auth/hooks";
import { useStackOptions } from "@/ui/use-stack-options";

export function RootStack() {
  const authState = useAuthState();
  const stackOptions = useStackOptions();
  const isLoading = authState.status === "loading";
  const isSignedIn = authState.status === "signedIn";

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    <Stack screenOptions={stackOptions}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(signed-in)" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="set-password" />
      </Stack.Protected>
    </Stack>
  );
}
