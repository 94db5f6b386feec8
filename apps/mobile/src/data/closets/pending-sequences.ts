import { z } from "zod";

import type { ClosetItem } from "@/api/generated/model";
import { openClosetRecordStore } from "@/data/storage/closet-record-store";
import type { RecordStorage } from "@/data/storage/record-storage";

const pendingSequenceSchema = z.object({
  closetId: z.string(),
  closetItemIds: z.array(z.string()),
});

/** A sequence that was saved on this phone and has not reached the server. */
export type PendingSequence = z.infer<typeof pendingSequenceSchema>;

export type PendingSequenceStore = Awaited<ReturnType<typeof openPendingSequenceStore>>;

export function openPendingSequenceStore(storage: RecordStorage) {
  return openClosetRecordStore(storage, "sequence/", pendingSequenceSchema);
}

/** Like the server, ignores unknown ids and keeps the items that are not listed at the end. */
export function applySequence(items: readonly ClosetItem[], closetItemIds: string[]): ClosetItem[] {
  const indexesById = new Map(closetItemIds.map((id, index) => [id, index]));
  const getIndex = (item: ClosetItem) => indexesById.get(item.id) ?? closetItemIds.length;
  return [...items].sort((first, second) => getIndex(first) - getIndex(second));
}
