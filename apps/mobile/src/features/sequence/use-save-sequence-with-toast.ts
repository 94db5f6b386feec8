import { useSaveSequence } from "@/data/closets/hooks";
import { useIsOffline, useTransferBlocker } from "@/data/connection/hooks";
import { showStorageError } from "@/features/common/storage-error";
import { showToast } from "@/ui/toast";

/** The returned function reports the outcome in a toast, and resolves to whether it saved. */
export function useSaveSequenceWithToast(closetId: string) {
  const saveSequence = useSaveSequence();
  const isOffline = useIsOffline();
  const transferBlocker = useTransferBlocker();
  const message =
    isOffline || transferBlocker
      ? "Sequence saved on this phone. It will upload later."
      : "Sequence saved";

  return async (closetItemIds: string[]): Promise<boolean> => {
    try {
      await saveSequence(closetId, closetItemIds);
      showToast({ icon: "check", message });
      return true;
    } catch {
      showStorageError();
      return false;
    }
  };
}
