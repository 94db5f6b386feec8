import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import type { PgTransactionConfig } from "drizzle-orm/pg-core";
import { Pool, type PoolClient } from "pg";

import { isDatabaseUnavailable } from "./errors.ts";

const CONNECTION_TIMEOUT_MS = 5_000;

export const COLUMN_CASING = "snake_case";

/** The connection pool, or a transaction on one of its connections. */
export type Database = Omit<NodePgDatabase, "transaction"> & { $client: Pool | PoolClient };

export interface PooledDatabase extends Database {
  $client: Pool;
  transaction: <Result>(
    action: (transaction: Database) => Promise<Result>,
    config?: PgTransactionConfig,
  ) => Promise<Result>;
}

interface ConnectionOptions {
  /** Without it, a query waits forever on an open connection that has stopped answering. */
  queryTimeoutMs?: number;
  onConnectionError?: (error: Error) => void;
}

/** Cached between transactions, so that a connection's prepared queries are too. */
const databaseByClient = new WeakMap<PoolClient, NodePgDatabase & Database>();

export function connectDatabase(
  databaseUrl: string,
  { queryTimeoutMs, onConnectionError = () => {} }: ConnectionOptions = {},
): PooledDatabase {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
    allowExitOnIdle: true,
  });
  // A dropped connection emits "error" on its client, and on the pool too if it was idle. Either
  // event ends the process unless it has a listener. The pool replaces the connection by itself.
  pool.on("connect", (client) => client.on("error", onConnectionError));
  pool.on("error", () => {});

  const database: Database = drizzle({ client: pool, casing: COLUMN_CASING });
  return Object.assign(database, { $client: pool, transaction: createTransactionRunner(pool) });
}

/**
 * Replaces Drizzle's transaction() on a pool, which never releases a connection that is dropped
 * during BEGIN, so that repeated drops exhaust the pool.
 */
function createTransactionRunner(pool: Pool): PooledDatabase["transaction"] {
  return async (action, config) => {
    const client = await pool.connect();
    const database = databaseByClient.get(client) ?? drizzle({ client, casing: COLUMN_CASING });
    databaseByClient.set(client, database);
    let shouldDestroyClient = false;
    try {
      return await database.transaction(() => action(database), config);
    } catch (error) {
      // After a timeout the transaction may still be open, so the pool must not reuse the connection.
      shouldDestroyClient = isDatabaseUnavailable(error);
      throw error;
    } finally {
      client.release(shouldDestroyClient);
    }
  };
}
