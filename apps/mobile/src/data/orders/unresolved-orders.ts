import { z } from "zod";

import { storedCatalogItemSchema } from "@/data/catalog/catalog-item-schema";
import { openClosetRecordStore } from "@/data/storage/closet-record-store";
import type { RecordStorage } from "@/data/storage/record-storage";

const unresolvedOrderSchema = z.object({
  orderId: z.string(),
  closetId: z.string(),
  sessionId: z.string().nullish(),
  purchaseOrderNumber: z.string().nullish(),
  allowAdditionalOrder: z.boolean().optional(),
  lines: z.array(z.object({ catalogItem: storedCatalogItemSchema, quantity: z.number() })),
});

/** An order that was stored before it was sent, and whose result has not arrived. */
export type UnresolvedOrder = z.infer<typeof unresolvedOrderSchema>;

export type UnresolvedOrderStore = Awaited<ReturnType<typeof openUnresolvedOrderStore>>;

export function openUnresolvedOrderStore(storage: RecordStorage) {
  return openClosetRecordStore(storage, "order/", unresolvedOrderSchema);
}
