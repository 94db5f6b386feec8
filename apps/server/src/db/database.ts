import { drizzle, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import { Pool } from "pg";

const CONNECTION_TIMEOUT_MS = 5_000;
const CASING = "snake_case";

/** The connection pool, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export type PooledDatabase = Database & { $client: Pool };

export function connectDatabase(
  databaseUrl: string,
  onConnectionError: (error: Error) => void = () => {},
): PooledDatabase {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // A dropped connection emits "error" on its client, and on the pool too if it was idle. Either
  // event ends the process unless it has a listener. The pool replaces the connection by itself.
  pool.on("connect", (client) => client.on("error", onConnectionError));
  pool.on("error", () => {});

  // Drizzle's own transaction() on a pool never releases a connection that is dropped during BEGIN,
  // so repeated drops would exhaust the pool.
  const runTransaction: Database["transaction"] = async (action, config) => {
    const client = await pool.connect();
    try {
      return await drizzle({ client, casing: CASING }).transaction(action, config);
    } finally {
      client.release();
    }
  };
  return Object.assign(drizzle({ client: pool, casing: CASING }), { transaction: runTransaction });
}
