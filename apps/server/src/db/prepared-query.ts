import type { Database } from "./database.ts";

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
