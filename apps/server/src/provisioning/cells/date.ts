import { z } from "zod";

import { createTextCell } from "./text.ts";

export const DATE_ORDERS = ["day-first", "month-first"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MONTH_NAMES = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
const MIDNIGHT_PATTERN = /[ T](?:0?0:00(?::00(?:\.0+)?)?Z?|12:00(?::00)? AM)$/i;
const YEAR_PATTERN = /^20\d\d$/;
const isoDateSchema = z.iso.date();

/** Gives YYYY-MM-DD. Without `dateOrder`, refuses a date that is valid in both orders. */
export function createDateCell(dateOrder?: DateOrder) {
  const orders = dateOrder ? [dateOrder] : DATE_ORDERS;
  return createTextCell().transform((text, context) => {
    const [date, otherDate] = new Set(orders.flatMap((order) => parseDate(text, order) ?? []));
    if (date && !otherDate) return date;

    context.addIssue(
      otherDate
        ? `is ambiguous: ${date} or ${otherDate}. Write it as YYYY-MM-DD, or pass --date-order day-first or month-first`
        : "is not a date. Write it as YYYY-MM-DD",
    );
    return z.NEVER;
  });
}

function parseDate(text: string, order: DateOrder): string | undefined {
  const parts = text.replace(MIDNIGHT_PATTERN, "").split(/[-/., ]+/);
  const [first, second, third] = parts;
  if (!first || !second || !third || parts.length > 3) return undefined;

  if (YEAR_PATTERN.test(first)) return formatDate(first, second, third);
  const isMonthFirst = isMonthName(first) || (order === "month-first" && !isMonthName(second));
  return isMonthFirst ? formatDate(third, first, second) : formatDate(third, second, first);
}

function isMonthName(part: string): boolean {
  return /^[a-z]+$/i.test(part);
}

function formatDate(year: string, month: string, day: string): string | undefined {
  const monthDigits = isMonthName(month)
    ? String(MONTH_NAMES.indexOf(month.slice(0, 3).toLowerCase()) + 1)
    : month;
  const date = `${year}-${monthDigits.padStart(2, "0")}-${day.padStart(2, "0")}`;
  return YEAR_PATTERN.test(year) ? isoDateSchema.safeParse(date).data : undefined;
}
