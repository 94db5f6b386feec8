import { z } from "zod";

import type { CatalogItem } from "@/api/generated/model";

// Not the generated schema: a change to the API must not make stored counts unreadable. If
// `CatalogItem` gains a field, this fails to compile until the stored format is converted.
export const storedCatalogItemSchema: z.ZodType<CatalogItem> = z.object({
  id: z.string(),
  description: z.string(),
  unitOfMeasure: z.string(),
  packSize: z.number(),
  barcode: z.string().nullable(),
  packBarcode: z.string().nullable(),
  unitPrice: z.string().nullable(),
  active: z.boolean(),
});
