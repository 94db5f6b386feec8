import { z } from "zod";

import { orderStatus } from "../db/schema/orders.ts";
import { createPageSchema } from "../http/pagination.ts";
import { createLinesSchema, itemNumberSchema, textSchema } from "../http/schemas.ts";
import { MAX_QUANTITY } from "../limits.ts";

const orderStatusSchema = z.enum(orderStatus.enumValues).meta({ id: "OrderStatus" });

const orderLineSchema = z
  .object({
    catalogItemId: z.string(),
    description: z.string(),
    quantity: z.int().describe("Units, not packs"),
    unitOfMeasure: z.string(),
    packSize: z.int(),
    unitPrice: z.string().nullable().describe("Decimal price of one unit"),
    rejected: z.boolean(),
  })
  .meta({ id: "OrderLine" });

export const orderSchema = z
  .object({
    id: z.uuid(),
    closetId: z.uuid(),
    closetName: z.string(),
    sessionId: z.uuid().nullable(),
    createdBy: z.uuid(),
    createdByName: z.string(),
    status: orderStatusSchema,
    statusReason: z.string().nullable(),
    storefrontOrderRef: z.string().nullable(),
    purchaseOrderNumber: z.string().nullable(),
    acknowledgedAt: z.date().nullable(),
    createdAt: z.date(),
    currency: z.string(),
    total: z.string().nullable().describe("Decimal amount; null unless every line has a price"),
    lines: z.array(orderLineSchema),
  })
  .meta({ id: "Order" });

const placeOrderLineSchema = z
  .object({
    catalogItemId: itemNumberSchema,
    quantity: z.int().min(1).max(MAX_QUANTITY).describe("Units; a multiple of the pack size"),
  })
  .meta({ id: "PlaceOrderLine" });

export const placeOrderRequestSchema = z
  .object({
    orderId: z.uuid(),
    closetId: z.uuid(),
    sessionId: z.uuid().nullish(),
    purchaseOrderNumber: textSchema.trim().max(64).nullish(),
    allowAdditionalOrder: z.boolean().optional(),
    lines: createLinesSchema(placeOrderLineSchema).min(1),
  })
  .meta({ id: "PlaceOrderRequest" });

export const orderPageQuerySchema = z.object({
  closetId: z.uuid().optional(),
  cursor: z.uuid().optional(),
});

export const orderPageSchema = createPageSchema(orderSchema).meta({ id: "OrderPage" });

const orderedItemSchema = z
  .object({
    catalogItemId: z.string(),
    orderId: z.uuid(),
    quantity: z.int(),
    orderedAt: z.date(),
    status: orderStatusSchema,
    isOpen: z.boolean(),
  })
  .meta({ id: "OrderedItem" });

export const orderedItemListSchema = z
  .object({ items: z.array(orderedItemSchema) })
  .meta({ id: "OrderedItemList" });

export type Order = z.output<typeof orderSchema>;
export type OrderPageQuery = z.output<typeof orderPageQuerySchema>;
export type OrderedItem = z.output<typeof orderedItemSchema>;
export type PlaceOrderRequest = z.output<typeof placeOrderRequestSchema>;
