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

/** As `max`, which by itself validates every element of an oversized array before refusing it. */
export function limitArrayLength<Element extends z.ZodType>(
  arraySchema: z.ZodArray<Element>,
  maxLength: number,
) {
  return z.preprocess(
    (input) => (Array.isArray(input) ? input.slice(0, maxLength + 1) : input),
    arraySchema.max(maxLength),
  );
}

/** The lines of a count or an order. */
export function createLinesSchema<Line extends z.ZodType<{ catalogItemId: string }>>(
  lineSchema: Line,
) {
  const linesSchema = z
    .array(lineSchema)
    .min(1)
    .refine(
      (lines) => hasNoDuplicates(lines.map((line) => line.catalogItemId)),
      "Must not repeat a catalogItemId",
    );
  return limitArrayLength(linesSchema, MAX_LINE_COUNT);
}
