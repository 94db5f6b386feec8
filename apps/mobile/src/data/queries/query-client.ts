import { QueryClient } from "@tanstack/react-query";

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A query function also runs offline, since it loads the stored copy. A failure is shown at
      // once instead of retried: a network change or the return to the foreground refetches.
      queries: { networkMode: "always", retry: false },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}
