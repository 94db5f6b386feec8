import type { Api } from "@/api/api";
import { isPermanentError } from "@/api/errors";
import type { ClosetCache } from "@/data/closets/closet-cache";
import {
  applySequence,
  type PendingSequence,
  type PendingSequenceStore,
} from "@/data/closets/pending-sequences";
import type { Upload } from "@/data/uploads/upload-queue";

export function listSequenceUploads(
  api: Api,
  sequences: PendingSequenceStore,
  closets: ClosetCache,
): Upload[] {
  async function uploadSequence(sequence: PendingSequence): Promise<void> {
    const { closetId, closetItemIds } = sequence;
    try {
      await api.saveSequence(closetId, closetItemIds);
      await closets.updateItems(closetId, (items) => applySequence(items, closetItemIds));
    } catch (error) {
      // The server refuses a sequence when its closet was removed, which leaves nothing to order.
      if (!isPermanentError(error)) throw error;
    }
    await sequences.removeRecord(sequence);
  }

  return sequences.store.getState().records.map((sequence) => () => uploadSequence(sequence));
}
