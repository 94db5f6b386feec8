import { z } from "zod";

import { createPageSchema } from "../http/pagination.ts";
import { createLinesSchema, itemNumberSchema, quantitySchema } from "../http/schemas.ts";

const timestampSchema = z.iso.datetime({ offset: true }).transform((text) => new Date(text));

const countLineSchema = z
  .object({
    catalogItemId: itemNumberSchema,
    quantity: quantitySchema.nullable().describe("Null when the line was not counted"),
    addedByScan: z.boolean(),
    countedAt: timestampSchema.nullable(),
  })
  .meta({ id: "SubmitCountLine" });

export const submitCountRequestSchema = z
  .object({
    sessionId: z.uuid().toLowerCase(),
    closetId: z.uuid(),
    qrValidated: z.boolean(),
    startedAt: timestampSchema,
    submittedAt: timestampSchema.describe("The phone's clock when the user confirmed"),
    sentAt: timestampSchema.describe("The phone's clock at this HTTP attempt"),
    lines: createLinesSchema(countLineSchema),
  })
  .meta({ id: "SubmitCountRequest" });

export const submitCountResultSchema = z
  .object({ sessionId: z.uuid(), lastCountedAt: z.date(), nextDueDate: z.iso.date() })
  .meta({ id: "SubmitCountResult" });

const submittedCountLineSchema = z
  .object({
    catalogItemId: z.string(),
    description: z.string(),
    unitOfMeasure: z.string(),
    quantity: z.int().nullable(),
    addedByScan: z.boolean(),
    countedAt: z.date().nullable(),
  })
  .meta({ id: "SubmittedCountLine" });

const submittedCountSchema = z
  .object({
    sessionId: z.uuid(),
    closetId: z.uuid(),
    userId: z.uuid(),
    countedByName: z.string(),
    qrValidated: z.boolean(),
    startedAt: z.date(),
    submittedAt: z.date(),
    lines: z.array(submittedCountLineSchema),
  })
  .meta({ id: "SubmittedCount" });

export const countPageQuerySchema = z.object({ cursor: z.uuid().optional() });

export const countPageSchema = createPageSchema(submittedCountSchema).meta({
  id: "SubmittedCountPage",
});

const itemHistoryEntrySchema = z
  .object({
    countedAt: z.date(),
    quantity: z.int(),
    orderedQuantity: z.int().describe("Units ordered between this count of the item and its next"),
  })
  .meta({ id: "ItemHistoryEntry" });

const itemHistorySchema = z
  .object({ catalogItemId: z.string(), history: z.array(itemHistoryEntrySchema) })
  .meta({ id: "ItemHistory" });

export const itemHistoryListSchema = z
  .object({ items: z.array(itemHistorySchema) })
  .meta({ id: "ItemHistoryList" });

export type SubmitCountRequest = z.output<typeof submitCountRequestSchema>;
export type CountSession = Omit<SubmitCountRequest, "sentAt">;
export type SubmitCountResult = z.output<typeof submitCountResultSchema>;
export type SubmittedCount = z.output<typeof submittedCountSchema>;
export type ItemHistory = z.output<typeof itemHistorySchema>;
