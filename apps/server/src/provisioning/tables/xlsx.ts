import readWorkbook from "read-excel-file/node";

import { type Cell, isBlank, type Sheet } from "./sheet.ts";
import { storeDisplayedText } from "./xlsx-displayed-text.ts";

/** Excel keeps 15 significant digits. Any further digit is binary rounding noise, or lost. */
const SIGNIFICANT_DIGIT_COUNT = 15;
const OUT_OF_RANGE_DATE_TEXT = "#####";

export async function parseXlsx(bytes: Buffer): Promise<Sheet[]> {
  try {
    const sheets = await readWorkbook(storeDisplayedText(bytes));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data
        .map((values, rowIndex) => ({ rowNumber: rowIndex + 1, cells: values.map(convertToCell) }))
        .filter((row) => !row.cells.every(isBlank)),
    }));
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error);
    throw new Error(`Cannot read the workbook (${reason}). Save it again as .xlsx or CSV.`, {
      cause: error,
    });
  }
}

function convertToCell(value: unknown): Cell {
  if (typeof value === "string" || typeof value === "boolean") return String(value);
  if (value instanceof Date) return Number.isNaN(value.getTime()) ? OUT_OF_RANGE_DATE_TEXT : value;
  if (typeof value !== "number") return "";
  if (value >= 10 ** SIGNIFICANT_DIGIT_COUNT) return value.toExponential();
  return Number.isInteger(value) ? value : Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}
