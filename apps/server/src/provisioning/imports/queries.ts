import { getTableColumns, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgTable } from "drizzle-orm/pg-core";

import type { Database } from "../../db/database.ts";
import type { ImportRecord } from "./importer.ts";

/**
 * Inserts or updates by id the columns that the records have. It binds one JSON parameter, which is
 * several times faster than Drizzle's insert with one parameter per value.
 */
export async function upsertRecords(
  transaction: Database,
  table: PgTable,
  records: ImportRecord[],
): Promise<void> {
  const keys = Object.keys(records[0] ?? {});
  const columns = Object.entries(getTableColumns(table)).filter(([key]) => keys.includes(key));
  const names = columns.map(([key]) => sql.identifier(toSnakeCase(key)));
  const assignments = names.map((name) => sql`${name} = excluded.${name}`);
  const fields = columns.map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );

  await transaction.execute(sql`
    insert into ${table} (${sql.join(names, sql`, `)})
    select * from json_to_recordset(${JSON.stringify(records)}) as (${sql.join(fields, sql`, `)})
    on conflict (id) do update set ${sql.join(assignments, sql`, `)}
  `);
}
