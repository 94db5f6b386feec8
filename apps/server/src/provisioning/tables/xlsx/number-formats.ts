import { format, getFormatFromId, getFormatInfo } from "numfmt";

import type { Cell } from "../sheet.ts";
import type { Part } from "./archive.ts";
import { listAttributes } from "./xml-visitor.ts";

/** Excel keeps 15 significant digits. Any further digit is binary rounding noise, or lost. */
const SIGNIFICANT_DIGIT_COUNT = 15;
const DAY_MS = 24 * 60 * 60 * 1000;

export type NumberConverter = (value: number) => Cell;

/** Returns a converter for each cell style. `epoch` is the date whose serial number is 0. */
export async function createNumberConverters(
  styles: Part,
  epoch: Date,
): Promise<NumberConverter[]> {
  const numberFormats = await listAttributes(styles, "numFmts", "numFmt");
  const cellStyles = await listAttributes(styles, "cellXfs", "xf");
  const customFormats = new Map(
    numberFormats.map(({ numFmtId, formatCode }) => [numFmtId, formatCode]),
  );
  return cellStyles.map(({ numFmtId = "0" }) =>
    createNumberConverter(customFormats.get(numFmtId) ?? getFormatFromId(Number(numFmtId)), epoch),
  );
}

function createNumberConverter(numberFormat: string, epoch: Date): NumberConverter {
  const { isDate, type, maxDecimals } = getFormatInfo(numberFormat);
  if (isDate) return (value) => convertToDate(value, epoch);

  // 789 in the format 000\-0000 is the code 000-0789, which is a different item number than 789.
  const isCodeFormat = type === "number" && maxDecimals === 0 && numberFormat !== "0";
  if (!isCodeFormat) return convertPlainNumber;
  return (value) => {
    const cell = convertPlainNumber(value);
    return Number.isInteger(cell) ? format(numberFormat, cell) : cell;
  };
}

function convertToDate(serialNumber: number, epoch: Date): Cell {
  const date = new Date(epoch.getTime() + Math.round(serialNumber * DAY_MS));
  return Number.isNaN(date.getTime()) ? "#####" : date;
}

export function convertPlainNumber(value: number): Cell {
  if (value >= 10 ** SIGNIFICANT_DIGIT_COUNT) return value.toExponential();
  return Number.isInteger(value) ? value : Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}
