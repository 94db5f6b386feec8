import { sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";

import type { ImportContext, ImportRow } from "./importer.ts";
import { matchesAny } from "./queries.ts";

/**
 * A spreadsheet that opens and saves a CSV file turns the key 000123 into 123, which would create a
 * second record. A file that also lists 000123 shows that both are meant.
 */
export async function reportLostLeadingZeros<Column extends string>(
  rows: ImportRow<Record<Column, string>>[],
  column: Column,
  storedColumn: PgColumn,
  { transaction, errors }: ImportContext,
): Promise<void> {
  const numericRows = rows.filter(({ values }) => /^\d+$/.test(values[column]));
  if (numericRows.length === 0) return;

  const rowNumbersByKey = new Map<string, number>(
    numericRows.map((row) => [row.values[column], row.rowNumber]),
  );
  const storedRows = await transaction
    .select({ key: sql<string>`${storedColumn}` })
    .from(storedColumn.table)
    .where(matchesAny(sql`ltrim(${storedColumn}, '0')`, [...rowNumbersByKey.keys()]));
  const storedKeys = new Set(storedRows.map((row) => row.key));

  for (const storedKey of storedKeys) {
    const value = storedKey.replace(/^0+/, "");
    const rowNumber = rowNumbersByKey.get(value);
    if (rowNumber === undefined || storedKeys.has(value) || rowNumbersByKey.has(storedKey))
      continue;
    errors.add({
      rowNumber,
      column,
      value,
      message: `looks like the existing "${storedKey}" without its leading zeros. Restore them, or list both in the file if they differ`,
    });
  }
}
