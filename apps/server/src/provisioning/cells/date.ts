import { z } from "zod";

import { formatCell } from "../tables/sheet.ts";
import { createTextCell } from "./text.ts";

export const DATE_ORDERS = ["day-first", "month-first"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MONTH_NAMES = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
const MIDNIGHT_PATTERN = /[ T](?:0?0:00(?::00(?:\.0+)?)?Z?|12:00(?::00)? AM)$/i;
const YEAR_PATTERN = /^20\d\d$/;
/** 27-01-25 is as likely to start with its year as to end with it. */
const SHORT_ISO_DATE_PATTERN = /^\d\d-\d\d-\d\d\b/;
const isoDateSchema = z.iso.date();
const dateTextCell = z.preprocess(
  (cell) => (cell instanceof Date ? formatCell(cell) : cell),
  createTextCell(),
);

/** Gives YYYY-MM-DD. Without `dateOrder`, refuses a date that is valid in both orders. */
export function createDateCell(dateOrder?: DateOrder) {
  const orders = dateOrder ? [dateOrder] : DATE_ORDERS;
  return dateTextCell.transform((text, context) => {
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
  if (SHORT_ISO_DATE_PATTERN.test(text)) return undefined;

  const year = third.length === 2 ? `20${third}` : third;
  const isMonthFirst = isMonthName(first) || (order === "month-first" && !isMonthName(second));
  return isMonthFirst ? formatDate(year, first, second) : formatDate(year, second, first);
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
