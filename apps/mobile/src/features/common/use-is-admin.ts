import { useCurrentUser } from "@/data/auth/hooks";

export function useIsAdmin(): boolean {
  return useCurrentUser().user.role === "admin";
}
