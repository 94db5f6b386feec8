import { sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";

import { matchesAny } from "../../db/matches-any.ts";
import { parseWithEachSeparator } from "../cells/number.ts";
import type { ImportContext, ImportRow } from "./importer.ts";

const NUMERIC_CODE_PATTERN = /^[\d.,' ]+$/;

/** Returns the numbers that a spreadsheet could have written as `code`: 1.001 and 1001 for "1,001". */
function listNumericValues(code: string): number[] {
  if (!NUMERIC_CODE_PATTERN.test(code)) return [];
  return Object.values(parseWithEachSeparator(code)).filter(
    (value) => value <= Number.MAX_SAFE_INTEGER,
  );
}

/** A spreadsheet that opens and saves a CSV file turns 000123 into 123, or 1001 into 1,001. */
export function isReformattedCode(code: string, storedCode: string): boolean {
  return code !== storedCode && listNumericValues(code).includes(Number(storedCode));
}

export function describeReformattedCode(storedCode: string): string {
  return `looks like the existing "${storedCode}" after a spreadsheet read it as a number. Restore that spelling`;
}

/** A reformatted key would create a second record. A file that lists both spellings means both. */
export async function reportReformattedKeys<Column extends string>(
  rows: ImportRow<Record<Column, string>>[],
  column: Column,
  storedColumn: PgColumn,
  { transaction, errors }: ImportContext,
): Promise<void> {
  const numericRows = rows.filter(({ values }) => NUMERIC_CODE_PATTERN.test(values[column]));
  if (numericRows.length === 0) return;

  const fileKeys = new Set<string>(numericRows.map((row) => row.values[column]));
  const storedValue = sql`case when ${storedColumn} ~ '^[0-9]+([.][0-9]+)?$' then ${storedColumn}::float8 end`;
  const storedRows = await transaction
    .select({ key: sql<string>`${storedColumn}` })
    .from(storedColumn.table)
    .where(matchesAny(storedValue, [...fileKeys].flatMap(listNumericValues)));
  const storedKeys = new Set(storedRows.map((row) => row.key));
  const unlistedKeysByValue = new Map(
    [...storedKeys].filter((key) => !fileKeys.has(key)).map((key) => [Number(key), key]),
  );

  for (const { rowNumber, values } of numericRows) {
    const key = values[column];
    if (storedKeys.has(key)) continue;
    const [storedKey] = listNumericValues(key).flatMap(
      (value) => unlistedKeysByValue.get(value) ?? [],
    );
    if (storedKey === undefined) continue;
    const message = `${describeReformattedCode(storedKey)}, or list both in the file if they differ`;
    errors.add({ rowNumber, column, value: key, message });
  }
}
