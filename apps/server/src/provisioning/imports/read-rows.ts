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

interface ParsedRows<Values, Identifiers> {
  rows: ImportRow<Values>[];
  /** The rows with an invalid cell but valid identifiers. */
  invalidRows: ImportRow<Identifiers>[];
}

/** Adds an error for each invalid cell and repeated key. */
export async function readRows<Values extends Identifiers, Identifiers>(
  importer: Importer<Values, Identifiers>,
  filePath: string,
  options: ReadOptions,
  errors: RowErrors,
): Promise<ParsedRows<Values, Identifiers> & { ignoredHeadings: Cell[] }> {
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

  const { addRow, parsedRows } = createRowCollector(importer, format, columns, errors);
  for (const batch of iterateBatches(table.rows, "Reading", options.onProgress)) {
    for (const sheetRow of batch) {
      reportExtraCell(sheetRow, table.headings.length, errors);
      addRow(sheetRow);
    }
  }
  return { ...parsedRows, ignoredHeadings: listIgnoredHeadings(table.headings, columns) };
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
  return detectDecimalSeparator([...new Set(cells)].map(cleanCell));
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

function createRowCollector<Values extends Identifiers, Identifiers>(
  importer: Importer<Values, Identifiers>,
  format: CellFormat,
  columns: Column[],
  errors: RowErrors,
) {
  // Compiling saves about a quarter of the CPU time of a large import.
  const rowSchema: z.ZodType<Values> = z.compile(importer.createRowSchema(format));
  const rowNumbersByKey = new Map<string, number>();
  const parsedRows: ParsedRows<Values, Identifiers> = { rows: [], invalidRows: [] };

  function addRow({ rowNumber, cells }: SheetRow): void {
    const cellsByColumn = getCellsByColumn(cells, columns);
    const addError = (column: string, message: string) =>
      errors.add({ rowNumber, column, value: cellsByColumn[column], message });

    const { data: values, error } = rowSchema.safeParse(cellsByColumn);
    for (const issue of error?.issues ?? []) addError(String(issue.path[0]), issue.message);
    const identifiers = values ?? importer.identifierSchema.safeParse(cellsByColumn).data;
    if (!identifiers) return;

    const key = importer.getKey(identifiers);
    const firstRowNumber = rowNumbersByKey.get(key);
    if (firstRowNumber !== undefined) {
      addError(importer.keyColumn, `is a duplicate of row ${firstRowNumber}`);
      return;
    }
    rowNumbersByKey.set(key, rowNumber);
    if (values) parsedRows.rows.push({ rowNumber, values });
    else parsedRows.invalidRows.push({ rowNumber, values: identifiers });
  }

  return { addRow, parsedRows };
}

function getCellsByColumn(cells: Cell[], columns: Column[]): Record<string, Cell | null> {
  const cellsByColumn: Record<string, Cell | null> = {};
  for (const { name, index } of columns) cellsByColumn[name] = cleanCell(cells[index] ?? "");
  return cellsByColumn;
}
