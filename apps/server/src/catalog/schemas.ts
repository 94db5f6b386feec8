import { z } from "zod";

import { createPageSchema } from "../http/pagination.ts";
import { itemNumberSchema, textSchema } from "../http/schemas.ts";

export const catalogItemSchema = z
  .object({
    id: z.string().describe("ERP item number"),
    description: z.string(),
    unitOfMeasure: z.string().describe("UN/CEFACT code"),
    packSize: z.int().describe("Number of units that ship together"),
    barcode: z.string().nullable().describe("A GTIN is left-padded to 14 digits"),
    packBarcode: z.string().nullable(),
    unitPrice: z.string().nullable().describe("Decimal price of one unit"),
    active: z.boolean(),
  })
  .meta({ id: "CatalogItem" });

export const catalogSearchQuerySchema = z.object({
  q: textSchema.trim().max(200).default(""),
  cursor: itemNumberSchema.optional(),
});

export const catalogSearchPageSchema = createPageSchema(catalogItemSchema).meta({
  id: "CatalogSearchPage",
});

export const barcodeParamsSchema = z.object({ code: textSchema });

export const catalogVersionSchema = z
  .object({ version: z.int(), itemCount: z.int() })
  .meta({ id: "CatalogVersion" });

export const catalogPageQuerySchema = z.object({ cursor: itemNumberSchema.optional() });

export const catalogPageSchema = createPageSchema(catalogItemSchema)
  .extend({ version: z.int() })
  .meta({ id: "CatalogPage" });

export type CatalogItem = z.output<typeof catalogItemSchema>;
export type CatalogVersion = z.output<typeof catalogVersionSchema>;
export type CatalogPage = z.output<typeof catalogPageSchema>;
