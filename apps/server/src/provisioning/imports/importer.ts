import type { PgTable } from "drizzle-orm/pg-core";
import type { z } from "zod";

import type { Database } from "../../db/database.ts";
import type { DateOrder } from "../cells/date.ts";
import type { DecimalSeparator } from "../cells/number.ts";
import type { ProgressListener } from "./batches.ts";
import type { RowErrors } from "./row-errors.ts";

/** How a file writes the numbers and dates that could be read in two ways. */
export interface CellFormat {
  decimalSeparator?: DecimalSeparator;
  dateOrder?: DateOrder;
}

export interface ImportRow<Values> {
  rowNumber: number;
  /** An optional column is null if its cell is blank, and undefined if the file lacks the column. */
  values: Values;
}

export interface ImportContext {
  transaction: Database;
  errors: RowErrors;
  overwrite: boolean;
  now: Date;
  onProgress?: ProgressListener;
}

/** The columns of a database row that an import writes. */
export type ImportRecord = { id: string } & Record<string, string | number | boolean | null>;

export interface Change<Entity extends ImportRecord = ImportRecord> {
  rowNumber: number;
  /** Undefined if the row creates a record. */
  before: Entity | undefined;
  after: Entity;
}

export interface ImportPlan {
  changes: Change[];
  /** The number of rows with values that only --overwrite would apply. */
  unappliedRowCount?: number;
  /** Runs in the transaction, after at least one change has been written. */
  onSaved?: () => Promise<void>;
}

/** The rules of one kind of import file. */
export interface Importer<Values extends Identifiers, Identifiers> {
  table: PgTable;
  /** The row schema's keys are the file's columns. */
  createRowSchema(format: CellFormat): z.ZodObject & z.ZodType<Values>;
  numberColumns: string[];
  /** The columns that identify the row's record and those that it refers to. */
  identifierSchema: z.ZodType<Identifiers>;
  /** The column under which a repeated key is reported. */
  keyColumn: string;
  getKey(identifiers: Identifiers): string;
  /** Reports the unknown references of invalid rows, which `planChanges` does not receive. */
  checkReferences?(rows: ImportRow<Identifiers>[], context: ImportContext): Promise<unknown>;
  /** Compares the rows with the database and adds to `context.errors`. Writes nothing. */
  planChanges(rows: ImportRow<Values>[], context: ImportContext): Promise<ImportPlan>;
}

export function isInsertOrUpdate({ before, after }: Change): boolean {
  return !before || Object.keys(after).some((key) => after[key] !== before[key]);
}

/** A blank cell (null) clears the stored value, and an absent column (undefined) keeps it. */
export function mergeOptional(
  fileValue: string | null | undefined,
  storedValue: string | null = null,
): string | null {
  return fileValue === undefined ? storedValue : fileValue;
}
