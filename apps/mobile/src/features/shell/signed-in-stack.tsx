import { Stack } from "expo-router";

import { useIsAdmin } from "@/data/auth/hooks";
import { useStackOptions } from "@/ui/use-stack-options";

export function SignedInStack() {
  const stackOptions = useStackOptions();
  const isAdmin = useIsAdmin();
  return (
    <Stack screenOptions={stackOptions}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="scan" options={{ presentation: "fullScreenModal", animation: "fade" }} />
      <Stack.Screen name="closets/[closetId]/index" />
      <Stack.Screen name="closets/[closetId]/sequence" />
      <Stack.Screen name="closets/[closetId]/history/index" />
      <Stack.Screen name="closets/[closetId]/history/[sessionId]" />
      <Stack.Screen name="counts/[sessionId]" />
      <Stack.Protected guard={isAdmin}>
        <Stack.Screen name="closets/[closetId]/items/index" />
        <Stack.Screen name="closets/[closetId]/items/[closetItemId]" />
        <Stack.Screen name="closets/[closetId]/link" />
        <Stack.Screen name="closets/[closetId]/new-order" />
        <Stack.Screen name="closets/[closetId]/orders" />
        <Stack.Screen name="orders/[orderId]" />
      </Stack.Protected>
    </Stack>
  );
}
