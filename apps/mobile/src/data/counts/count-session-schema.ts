import { z } from "zod";

import { storedCatalogItemSchema } from "@/data/catalog/catalog-item-schema";
import type { CountSession } from "@/domain/count-session";

export const storedCountSessionSchema: z.ZodType<CountSession> = z.object({
  id: z.string(),
  closetId: z.string(),
  closetName: z.string(),
  status: z.enum(["draft", "queued", "submitting", "submitted", "failed"]),
  qrValidated: z.boolean(),
  startedAt: z.string(),
  submittedAt: z.string().nullable(),
  errorMessage: z.string().nullable(),
  result: z
    .object({ sessionId: z.string(), lastCountedAt: z.string(), nextDueDate: z.string() })
    .nullable(),
  lines: z.array(
    z.object({
      catalogItem: storedCatalogItemSchema,
      quantity: z.number().nullable(),
      addedByScan: z.boolean(),
      countedAt: z.string(),
    }),
  ),
});
