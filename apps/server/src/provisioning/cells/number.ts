import { z } from "zod";

import type { Cell } from "../tables/sheet.ts";

export const DECIMAL_SEPARATORS = ["point", "comma"] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

const MAX_PRICE = 99_999_999;
const MAX_PRICE_DECIMAL_COUNT = 6;
const CURRENCY_SYMBOL_PATTERN = /^[$€£¥] ?| ?[$€£¥]$/;

/** Digits, either plain or grouped in thousands, then an optional fraction and exponent. */
const DECIMAL_POINT_PATTERN =
  /^-?(?=\.?\d)(?:\d*|[1-9]\d{0,2}(?:[, '’]\d{3})+(?!e))(?:\.\d+)?(?:e[+-]?\d+)?$/i;
const DECIMAL_COMMA_PATTERN =
  /^-?(?=,?\d)(?:\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+(?!e))(?:,\d+)?(?:e[+-]?\d+)?$/i;

/** Returns the value of `text` under each separator, or NaN where it is not a number. */
export function parseWithEachSeparator(text: string): Record<DecimalSeparator, number> {
  const numeral = text.replace(CURRENCY_SYMBOL_PATTERN, "");
  return {
    point: DECIMAL_POINT_PATTERN.test(numeral) ? Number(numeral.replaceAll(/[, '’]/g, "")) : NaN,
    comma: DECIMAL_COMMA_PATTERN.test(numeral)
      ? Number(numeral.replaceAll(/[. '’]/g, "").replace(",", "."))
      : NaN,
  };
}

/** Returns the separator on which the unambiguous numbers among `cells` agree, if there is one. */
export function detectDecimalSeparator(cells: Iterable<Cell | null>): DecimalSeparator | undefined {
  const separators = new Set<DecimalSeparator>();
  for (const cell of cells) {
    if (typeof cell !== "string") continue;
    const { point, comma } = parseWithEachSeparator(cell);
    if (Number.isNaN(point) === Number.isNaN(comma)) continue;
    separators.add(Number.isNaN(comma) ? "point" : "comma");
  }
  const [separator] = separators;
  return separators.size > 1 ? undefined : separator;
}

/** `decimalSeparator` decides only for a number that is valid under both, such as 1.234. */
function createNumberCell(decimalSeparator: DecimalSeparator | undefined) {
  return z.union([z.string(), z.number(), z.date()], "is required").transform((cell, context) => {
    if (typeof cell === "number") return cell;
    if (cell instanceof Date) return NaN;

    const values = parseWithEachSeparator(cell);
    if (Number.isNaN(values.point)) return values.comma;
    if (Number.isNaN(values.comma) || values.comma === values.point) return values.point;
    if (decimalSeparator) return values[decimalSeparator];
    context.addIssue(
      `is ambiguous: ${values.point} or ${values.comma}. Pass --decimal-separator point or comma`,
    );
    return z.NEVER;
  });
}

export function createIntegerCell(min: number, max: number, decimalSeparator?: DecimalSeparator) {
  const message = `must be a whole number from ${min} to ${max.toLocaleString("en")}`;
  return createNumberCell(decimalSeparator).pipe(
    z
      .number(message)
      .refine((value) => Number.isInteger(value) && value >= min && value <= max, message),
  );
}

export function createPriceCell(decimalSeparator?: DecimalSeparator) {
  const rangeMessage = `must be a number from 0 to ${MAX_PRICE.toLocaleString("en")}`;
  return createNumberCell(decimalSeparator).pipe(
    z.number(rangeMessage).min(0, rangeMessage).max(MAX_PRICE, rangeMessage).transform(formatPrice),
  );
}

/** Rounds to 6 decimal places and keeps at least 2. A double holds the 14 digits exactly. */
export function formatPrice(price: number): string {
  return price.toFixed(MAX_PRICE_DECIMAL_COUNT).replace(/0{1,4}$/, "");
}
