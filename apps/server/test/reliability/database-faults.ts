import { escapeIdentifier } from "pg";
import { expect } from "vitest";

import type { PooledDatabase } from "../../src/db/database.ts";
import { SERVER_APPLICATION_NAME } from "../support/server-process.ts";

const SERVER_CONNECTIONS =
  "pg_stat_activity where datname = current_database() and application_name = $1";

/** Pauses each request at its first write to the table, until the returned function is called. */
export async function blockWrites(database: PooledDatabase, tableName: string) {
  const client = await database.$client.connect();
  await client.query(`begin; lock table ${escapeIdentifier(tableName)} in share mode`);
  return async function unblockWrites(): Promise<void> {
    await client.query("rollback");
    client.release();
  };
}

export async function waitForBlockedRequests(
  database: PooledDatabase,
  requestCount: number,
): Promise<void> {
  const selectBlockedConnections = () =>
    database.$client.query(`select from ${SERVER_CONNECTIONS} and wait_event_type = 'Lock'`, [
      SERVER_APPLICATION_NAME,
    ]);
  await expect
    .poll(selectBlockedConnections, { timeout: 10_000 })
    .toMatchObject({ rowCount: requestCount });
}

export async function dropServerConnections(database: PooledDatabase): Promise<void> {
  await database.$client.query(`select pg_terminate_backend(pid) from ${SERVER_CONNECTIONS}`, [
    SERVER_APPLICATION_NAME,
  ]);
}
