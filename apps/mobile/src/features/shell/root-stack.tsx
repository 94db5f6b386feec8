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
  const isAdmin = isSignedIn && authState.user.role === "admin";

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    <Stack screenOptions={stackOptions}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen
          name="scan"
          options={{ presentation: "fullScreenModal", animation: "fade" }}
        />
        <Stack.Screen name="closets/[closetId]/index" />
        <Stack.Screen name="closets/[closetId]/sequence" />
        <Stack.Screen name="closets/[closetId]/history/index" />
        <Stack.Screen name="closets/[closetId]/history/[sessionId]" />
        <Stack.Screen name="counts/[sessionId]" />
      </Stack.Protected>
      <Stack.Protected guard={isAdmin}>
        <Stack.Screen name="closets/[closetId]/items/index" />
        <Stack.Screen name="closets/[closetId]/items/[closetItemId]" />
        <Stack.Screen name="closets/[closetId]/link" />
        <Stack.Screen name="closets/[closetId]/new-order" />
        <Stack.Screen name="closets/[closetId]/orders" />
        <Stack.Screen name="orders/[orderId]" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="set-password" />
      </Stack.Protected>
    </Stack>
  );
}
