import { readFile, stat } from "node:fs/promises";

import { ensureString } from "ensure-string";

import { detectDelimiter, parseCsv } from "./csv.ts";
import { findHeader, selectBestMatch } from "./header.ts";
import { type Cell, MAX_ROW_COUNT, type Sheet, type SheetRow } from "./sheet.ts";

const MAX_FILE_MEGABYTES = 200;
const ZIP_SIGNATURE = "504b0304";
const COMPOUND_FILE_SIGNATURE = "d0cf11e0";

export interface TableOptions {
  encoding?: string;
  sheet?: string;
}

export interface Table {
  headings: Cell[];
  rows: SheetRow[];
}

/** Reads the table that has `requiredColumns` from a CSV or XLSX file. */
export async function readTable(
  filePath: string,
  requiredColumns: string[],
  options: TableOptions = {},
): Promise<Table> {
  const bytes = await readImportFile(filePath);
  const signature = bytes.toString("hex", 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw new Error("Cannot read an .xls or password-protected workbook. Save it as .xlsx or CSV.");
  }
  if (signature === ZIP_SIGNATURE) {
    // Loaded on demand, so that other commands start faster.
    const { parseWorkbook } = await import("./xlsx/workbook.ts");
    const sheet = selectSheet(await parseWorkbook(bytes), requiredColumns, options.sheet);
    return splitAtHeader(sheet.rows, requiredColumns);
  }
  const text = ensureString(bytes, { encoding: options.encoding });
  const delimiter = detectDelimiter(text, requiredColumns);
  return splitAtHeader(parseCsv(text, delimiter), requiredColumns);
}

async function readImportFile(filePath: string): Promise<Buffer> {
  const megabytes = (await stat(filePath)).size / 1024 / 1024;
  if (megabytes > MAX_FILE_MEGABYTES) {
    throw new Error(
      `${filePath} has ${Math.ceil(megabytes)} MB, and the limit is ${MAX_FILE_MEGABYTES} MB.`,
    );
  }
  return readFile(filePath);
}

function selectSheet(sheets: Sheet[], requiredColumns: string[], sheetName?: string): Sheet {
  const candidates = sheets
    .filter((sheet) => sheetName === undefined || sheet.name === sheetName)
    .map((sheet) => ({ ...sheet, header: findHeader(sheet.rows, requiredColumns) }));
  if (candidates.length === 0) {
    throw new Error(`The workbook has no such sheet. Its sheets: ${listSheetNames(sheets)}.`);
  }
  const matches = candidates.filter(({ header }) => header.missingColumns.length === 0);
  if (matches.length > 1) {
    throw new Error(
      `Several sheets have the required columns: ${listSheetNames(matches)}. Choose one with --sheet.`,
    );
  }
  return selectBestMatch(candidates);
}

function listSheetNames(sheets: Sheet[]): string {
  return sheets.map((sheet) => `"${sheet.name}"`).join(", ");
}

function splitAtHeader(sheetRows: SheetRow[], requiredColumns: string[]): Table {
  if (sheetRows.length === 0) throw new Error("The file is empty.");

  const header = findHeader(sheetRows, requiredColumns);
  if (header.missingColumns.length > 0) {
    throw new Error(`Required columns are missing: ${header.missingColumns.join(", ")}.`);
  }
  const rows = sheetRows.slice(header.rowIndex + 1);
  if (rows.length > MAX_ROW_COUNT) {
    throw new Error(`The file exceeds the limit of ${MAX_ROW_COUNT.toLocaleString("en")} rows.`);
  }
  return { headings: header.cells, rows };
}
