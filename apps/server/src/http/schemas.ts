import { z } from "zod";

import { MAX_ITEM_NUMBER_LENGTH, MAX_LINE_COUNT, MAX_QUANTITY } from "../limits.ts";

/** PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate. */
export const textSchema = z
  .string()
  .refine(
    (text) => text.isWellFormed() && !text.includes("\0"),
    "Must not contain NUL or a lone surrogate",
  );

export const itemNumberSchema = textSchema.min(1).max(MAX_ITEM_NUMBER_LENGTH);

export const quantitySchema = z.int().min(0).max(MAX_QUANTITY);

export const idParamsSchema = z.object({ id: z.uuid() });

export function hasNoDuplicates(values: string[]): boolean {
  return new Set(values).size === values.length;
}

/** The lines of a count or an order. */
export function createLinesSchema<Line extends z.ZodType<{ catalogItemId: string }>>(
  lineSchema: Line,
) {
  return z
    .array(lineSchema)
    .max(MAX_LINE_COUNT)
    .refine(
      (lines) => hasNoDuplicates(lines.map((line) => line.catalogItemId)),
      "Must not repeat a catalogItemId",
    );
}
