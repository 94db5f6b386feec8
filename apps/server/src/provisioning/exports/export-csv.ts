import type { Writable } from "node:stream";
import { pipeline } from "node:stream/promises";

import { type SQL, sql } from "drizzle-orm";
import Papa from "papaparse";

import type { Database, PooledDatabase } from "../../db/database.ts";
import { getAccountByCode } from "../accounts.ts";
import { FORMULA_PATTERN } from "../cells/text.ts";
import { EXPORT_QUERIES, type ExportFilter, type ExportKind } from "./queries.ts";

const FILTER_NAMES = ["account", "from", "to"] as const;

/** Streams the records to `output`, which stays open. Memory use is independent of their number. */
export async function exportCsv(
  database: PooledDatabase,
  kind: ExportKind,
  filter: ExportFilter,
  output: Writable,
): Promise<void> {
  await validateFilter(database, kind, filter);
  const query = EXPORT_QUERIES[kind].buildSql(filter);
  await database.transaction(
    (transaction) => pipeline(generateCsv(transaction, query), output, { end: false }),
    { accessMode: "read only" },
  );
}

/** A mistyped filter must not look like an empty or a filtered result. */
async function validateFilter(database: Database, kind: ExportKind, filter: ExportFilter) {
  for (const name of FILTER_NAMES) {
    if (filter[name] !== undefined && !EXPORT_QUERIES[kind].filters.includes(name)) {
      throw new Error(`--${name} does not apply to an export of ${kind}.`);
    }
  }
  if (filter.from && filter.to && filter.from > filter.to) {
    throw new Error(`--from ${filter.from} is later than --to ${filter.to}.`);
  }
  if (filter.account !== undefined) await getAccountByCode(database, filter.account);
}

async function* generateCsv(transaction: Database, query: SQL): AsyncGenerator<string> {
  await transaction.execute(sql`declare export_cursor no scroll cursor for ${query}`);
  const fetchPage = () => transaction.execute(sql`fetch 1000 from export_cursor`);

  let page = await fetchPage();
  yield formatRows([page.fields.map((field) => field.name)]);
  while (page.rows.length > 0) {
    yield formatRows(page.rows.map((row) => Object.values(row)));
    page = await fetchPage();
  }
}

function formatRows(rows: unknown[][]): string {
  return `${Papa.unparse(rows, { newline: "\n", escapeFormulae: FORMULA_PATTERN })}\n`;
}
