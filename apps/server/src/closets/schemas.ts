import { z } from "zod";

import { catalogItemSchema } from "../catalog/schemas.ts";
import { hasNoDuplicates, itemNumberSchema, quantitySchema } from "../http/schemas.ts";
import { MAX_CLOSET_ITEM_COUNT } from "../limits.ts";

const MAX_BATCH_CLOSET_COUNT = 50;

const itemsVersionSchema = z.int().describe("Changes whenever the closet's items do");

const closetSchema = z
  .object({
    id: z.uuid(),
    accountId: z.uuid(),
    name: z.string(),
    locationText: z.string(),
    qrCode: z.string(),
    countFrequencyDays: z.int(),
    nextDueDate: z.iso.date(),
    lastCountedAt: z.date().nullable(),
    itemCount: z.int(),
    itemsVersion: itemsVersionSchema,
    lastCount: z
      .object({
        sessionId: z.uuid(),
        countedByName: z.string(),
        countedLineCount: z.int(),
        lineCount: z.int(),
      })
      .nullable(),
    lastOrderedAt: z
      .date()
      .nullable()
      .describe("Time of the newest order that is neither rejected nor failed"),
  })
  .meta({ id: "Closet" });

export const closetListQuerySchema = z.object({ knownVersion: z.string().optional() });

export const closetListSchema = z
  .object({
    items: z.array(closetSchema),
    version: z.string().describe("Opaque; send it back as knownVersion"),
  })
  .meta({ id: "ClosetList" });

export const closetItemSchema = z
  .object({
    id: z.uuid(),
    closetId: z.uuid(),
    catalogItemId: z.string(),
    par: z.int(),
    max: z.int(),
    sortOrder: z.int(),
    active: z.boolean(),
    lastQuantity: z.int().nullable().describe("Newest counted quantity"),
    lastCountedAt: z.date().nullable().describe("Submit time of the count that gave lastQuantity"),
    catalogItem: catalogItemSchema,
  })
  .meta({ id: "ClosetItem" });

export const closetItemListSchema = z
  .object({ items: z.array(closetItemSchema), itemsVersion: itemsVersionSchema })
  .meta({ id: "ClosetItemList" });

export const closetItemBatchQuerySchema = z.object({
  closetIds: z
    .string()
    .transform((closetIds) => closetIds.split(","))
    .pipe(z.array(z.uuid()).max(MAX_BATCH_CLOSET_COUNT))
    .describe(`At most ${MAX_BATCH_CLOSET_COUNT} comma-separated closet ids`),
});

const closetItemBatchEntrySchema = z
  .object({ closetId: z.uuid(), ...closetItemListSchema.shape })
  .meta({ id: "ClosetItemBatchEntry" });

export const closetItemBatchSchema = z
  .object({ items: z.array(closetItemBatchEntrySchema) })
  .meta({ id: "ClosetItemBatch" });

export const saveSequenceRequestSchema = z
  .object({
    closetItemIds: z
      .array(z.uuid().toLowerCase())
      .max(MAX_CLOSET_ITEM_COUNT)
      .refine(hasNoDuplicates, "Must not repeat an id"),
  })
  .meta({ id: "SaveSequenceRequest" });

const parLevelsSchema = z
  .object({ par: quantitySchema, max: quantitySchema })
  .refine(({ par, max }) => max >= par, { path: ["max"], error: "Must not be lower than par" });

export const updateParLevelsRequestSchema = parLevelsSchema.meta({ id: "UpdateParLevelsRequest" });

export const linkItemRequestSchema = parLevelsSchema
  .safeExtend({ catalogItemId: itemNumberSchema })
  .meta({ id: "LinkItemRequest" });

export type Closet = z.output<typeof closetSchema>;
export type ClosetList = z.output<typeof closetListSchema>;
export type ClosetItem = z.output<typeof closetItemSchema>;
export type ClosetItemList = z.output<typeof closetItemListSchema>;
export type ClosetItemBatchEntry = z.output<typeof closetItemBatchEntrySchema>;
export type ParLevels = z.output<typeof parLevelsSchema>;
export type LinkItemRequest = z.output<typeof linkItemRequestSchema>;
