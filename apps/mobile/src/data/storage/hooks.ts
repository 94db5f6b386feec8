import { useUserScope } from "@/data/auth/hooks";

/** Returns the storage keys of the user's values that could not be read and were set aside. */
export function useStorageProblems(): string[] {
  return useUserScope().unreadableKeys;
}
