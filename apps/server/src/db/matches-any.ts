import { type SQL, sql, type SQLWrapper } from "drizzle-orm";

/** Unlike `inArray`, binds one parameter. PostgreSQL allows only 65,535 in a statement. */
export function matchesAny(expression: SQLWrapper, values: (string | number)[]): SQL {
  return sql`${expression} = any(${sql.param([...new Set(values)])})`;
}
