import { fillPlaceholders, type SQL } from "drizzle-orm";
import { PgDialect } from "drizzle-orm/pg-core";
import type { QueryResultRow } from "pg";

import { COLUMN_CASING, type Database } from "./database.ts";

interface PreparedQuery<Result> {
  execute(placeholderValues: Record<string, unknown>): Promise<Result>;
}

/**
 * For the queries of frequent requests. Drizzle builds the SQL once per `Database`, and PostgreSQL
 * parses it once per connection. `name` must be unique in the server.
 */
export function definePreparedQuery<Result>(
  name: string,
  buildQuery: (database: Database) => { prepare(name: string): PreparedQuery<Result> },
) {
  const queries = new WeakMap<Database, PreparedQuery<Result>>();
  return (database: Database, placeholderValues: Record<string, unknown>): Promise<Result> => {
    const query = queries.get(database) ?? buildQuery(database).prepare(name);
    queries.set(database, query);
    return query.execute(placeholderValues);
  };
}

/** As `definePreparedQuery`, for a statement written in SQL whose column aliases match `Row`. */
export function definePreparedSql<Row extends QueryResultRow>(name: string, statement: SQL) {
  const { sql: text, params } = new PgDialect({ casing: COLUMN_CASING }).sqlToQuery(statement);
  return async (database: Database, placeholderValues: Record<string, unknown>): Promise<Row[]> => {
    const values = fillPlaceholders(params, placeholderValues);
    const { rows } = await database.$client.query<Row>({ name, text, values });
    return rows;
  };
}
