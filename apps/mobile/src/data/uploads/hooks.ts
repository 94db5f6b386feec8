import { useStore } from "zustand";

import { useUserScope } from "@/data/auth/hooks";
import type { TransferBlocker } from "@/data/connection/connection-store";
import { useTransferBlocker } from "@/data/connection/hooks";
import { isPendingUpload } from "@/domain/count-session";

export type UploadStatus = "idle" | "uploading" | "retrying" | TransferBlocker;

/** Returns `idle` when no count or sequence is pending, whatever the network. */
export function useUploadStatus(): UploadStatus {
  const { counts, sequences, uploadQueue } = useUserScope();
  const hasPendingCount = useStore(counts.store, (state) => state.sessions.some(isPendingUpload));
  const hasPendingSequence = useStore(sequences.store, (state) => state.records.length > 0);
  const isRetryScheduled = useStore(uploadQueue.store, (state) => state.isRetryScheduled);
  const blocker = useTransferBlocker();

  if (!hasPendingCount && !hasPendingSequence) return "idle";
  return blocker ?? (isRetryScheduled ? "retrying" : "uploading");
}
