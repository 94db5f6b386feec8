import { useIsFocused } from "expo-router";
import { useEffect } from "react";

export function useRefetchOnFocus(
  refetch: (options: { cancelRefetch: boolean }) => Promise<unknown>,
) {
  const isFocused = useIsFocused();
  useEffect(() => {
    // Shares the request that a query makes when it mounts.
    if (isFocused) void refetch({ cancelRefetch: false });
  }, [isFocused, refetch]);
}
