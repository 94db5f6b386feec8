import Papa from "papaparse";

import { findHeader, HEADER_SEARCH_ROW_COUNT, selectBestMatch } from "./header.ts";
import { isBlank, MAX_ROW_COUNT, type SheetRow } from "./sheet.ts";

const DELIMITERS = [",", ";", "\t", "|"];
const SAMPLE_LENGTH = 64 * 1024;

/**
 * Returns the delimiter that splits a row into the required columns. Papa's own detection counts
 * fields, which a title row, a "sep=;" line or decimal commas mislead.
 */
export function detectDelimiter(text: string, requiredColumns: string[]): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const candidates = DELIMITERS.map((delimiter) => ({
    delimiter,
    header: findHeader(splitRows(sample, delimiter).rows, requiredColumns),
  }));
  return selectBestMatch(candidates).delimiter;
}

export function parseCsv(text: string, delimiter: string): SheetRow[] {
  const { rows, malformedRowNumber } = splitRows(text, delimiter);
  if (malformedRowNumber !== undefined) {
    throw new Error(
      `Row ${malformedRowNumber} has an unmatched quotation mark. Inside a quoted cell, write " as "".`,
    );
  }
  return rows;
}

/** Stops at the first malformed row, and as soon as there are too many rows to import. */
function splitRows(text: string, delimiter: string) {
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  let malformedRowNumber: number | undefined;
  Papa.parse<string[]>(normalizeCsv(text, delimiter), {
    delimiter,
    newline: "\n",
    fastMode: false,
    step: ({ data: cells, errors }, parser) => {
      rowNumber += 1;
      if (errors.length > 0) malformedRowNumber = rowNumber;
      if (!cells.every(isBlank)) rows.push({ rowNumber, cells });
      if (errors.length > 0 || rows.length > HEADER_SEARCH_ROW_COUNT + MAX_ROW_COUNT)
        parser.abort();
    },
  });
  return { rows, malformedRowNumber };
}

/** Papa accepts only one kind of line end, and no space before a cell's opening quotation mark. */
function normalizeCsv(text: string, delimiter: string): string {
  const csv = text.replaceAll(/\r\n?/g, "\n");
  if (!new RegExp(`[${delimiter}\n] +"`).test(csv)) return csv;

  const quotedCellPattern = new RegExp(`(^|[${delimiter}\n]) *("[^"]*(?:""[^"]*)*")`, "g");
  return csv.replaceAll(quotedCellPattern, "$1$2");
}
