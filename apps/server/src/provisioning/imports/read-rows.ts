import { z } from "zod";

import { type DecimalSeparator, detectDecimalSeparator } from "../cells/number.ts";
import { cleanCell } from "../cells/text.ts";
import { matchesColumn } from "../tables/header.ts";
import { readTable, type Table, type TableOptions } from "../tables/read-table.ts";
import { type Cell, isBlank, type SheetRow } from "../tables/sheet.ts";
import { iterateBatches, type ProgressListener } from "./batches.ts";
import type { CellFormat, Importer, ImportRow } from "./importer.ts";
import type { RowErrors } from "./row-errors.ts";

export interface ReadOptions extends TableOptions, CellFormat {
  onProgress?: ProgressListener;
}

interface Column {
  name: string;
  index: number;
}

/** Returns the file's valid rows, and adds an error for each of the others. */
export async function readRows<Values>(
  importer: Importer<Values>,
  filePath: string,
  options: ReadOptions,
  errors: RowErrors,
): Promise<{ rows: ImportRow<Values>[]; ignoredHeadings: Cell[] }> {
  const { shape } = importer.createRowSchema({});
  const columnNames = Object.keys(shape);
  const requiredColumns = columnNames.filter((name) => !shape[name].safeParse(undefined).success);
  const table = await readTable(filePath, requiredColumns, options);
  const columns = locateColumns(table.headings, columnNames);
  const numberColumns = columns.filter(({ name }) => importer.numberColumns.includes(name));
  const format = {
    dateOrder: options.dateOrder,
    decimalSeparator: options.decimalSeparator ?? inferDecimalSeparator(table, numberColumns),
  };

  const parseRow = createRowParser(importer, format, columns, errors);
  const rows: ImportRow<Values>[] = [];
  for (const batch of iterateBatches(table.rows, "Reading", options.onProgress)) {
    for (const sheetRow of batch) {
      reportExtraCell(sheetRow, table.headings.length, errors);
      const row = parseRow(sheetRow);
      if (row) rows.push(row);
    }
  }
  return { rows, ignoredHeadings: listIgnoredHeadings(table.headings, columns) };
}

function locateColumns(headings: Cell[], columnNames: string[]): Column[] {
  return columnNames.flatMap((name) => {
    const columns = headings.flatMap((heading, index) =>
      matchesColumn(heading, name) ? { name, index } : [],
    );
    if (columns.length > 1) throw new Error(`The header repeats the column ${name}.`);
    return columns;
  });
}

function listIgnoredHeadings(headings: Cell[], columns: Column[]): Cell[] {
  return headings
    .filter((_heading, index) => !columns.some((column) => column.index === index))
    .flatMap((heading) => cleanCell(heading) ?? []);
}

function inferDecimalSeparator(table: Table, columns: Column[]): DecimalSeparator | undefined {
  const cells = columns.flatMap(({ index }) => table.rows.map((row) => row.cells[index] ?? ""));
  // Spreadsheets separate cells with commas only in locales that write a decimal point.
  const defaultSeparator = table.delimiter === "," ? "point" : undefined;
  return detectDecimalSeparator([...new Set(cells)].map(cleanCell), defaultSeparator);
}

/** A cell past the header is the sign of an unquoted separator, which shifts the later cells. */
function reportExtraCell({ rowNumber, cells }: SheetRow, columnCount: number, errors: RowErrors) {
  const extraIndex = cells.findIndex((cell, index) => index >= columnCount && !isBlank(cell));
  if (extraIndex === -1) return;
  errors.add({
    rowNumber,
    column: String(extraIndex + 1),
    value: cleanCell(cells[extraIndex] ?? ""),
    message: "has no heading. Put quotation marks around a cell that contains the separator",
  });
}

function createRowParser<Values>(
  importer: Importer<Values>,
  format: CellFormat,
  columns: Column[],
  errors: RowErrors,
) {
  // Compiling saves about a quarter of the CPU time of a large import.
  const rowSchema: z.ZodType<Values> = z.compile(importer.createRowSchema(format));
  const rowNumbersByKey = new Map<string, number>();

  return function parseRow({ rowNumber, cells }: SheetRow): ImportRow<Values> | undefined {
    const cellsByColumn = getCellsByColumn(cells, columns);
    const addError = (column: string, message: string) =>
      errors.add({ rowNumber, column, value: cellsByColumn[column], message });

    const result = rowSchema.safeParse(cellsByColumn);
    if (!result.success) {
      for (const issue of result.error.issues) addError(String(issue.path[0]), issue.message);
      return undefined;
    }
    const key = importer.getKey(result.data);
    const firstRowNumber = rowNumbersByKey.get(key);
    if (firstRowNumber !== undefined) {
      addError(importer.keyColumn, `is a duplicate of row ${firstRowNumber}`);
      return undefined;
    }
    rowNumbersByKey.set(key, rowNumber);
    return { rowNumber, values: result.data };
  };
}

function getCellsByColumn(cells: Cell[], columns: Column[]): Record<string, Cell | null> {
  const cellsByColumn: Record<string, Cell | null> = {};
  for (const { name, index } of columns) {
    const cell = cells[index];
    if (cell !== undefined) cellsByColumn[name] = cleanCell(cell);
  }
  return cellsByColumn;
}
