import { hash } from "node:crypto";

import type { ConstructorOptions, PgBoss } from "pg-boss";

import type { Database, PooledDatabase } from "../db/database.ts";

export interface ReportJob {
  sessionId: string;
}

export const REPORT_QUEUE = "count-reports";
export const FAILED_REPORT_QUEUE = "count-reports-failed";

// pg-boss deletes a waiting job after its retention period and has no setting for "never".
const MAX_RETENTION_SECONDS = 2 ** 31 - 1;

async function createJobQueue(
  database: PooledDatabase,
  options: ConstructorOptions,
): Promise<PgBoss> {
  // Loaded on demand, so that other commands start faster.
  const pgBoss = await import("pg-boss");
  return new pgBoss.PgBoss({
    db: { executeSql: (text, values) => database.$client.query(text, values) },
    schedule: false,
    ...options,
  });
}

/** Installs or upgrades pg-boss's schema, and creates the queues. */
export async function installReportQueue(database: PooledDatabase): Promise<void> {
  const queue = await createJobQueue(database, { supervise: false });
  await queue.start();
  try {
    await queue.createQueue(FAILED_REPORT_QUEUE, { retentionSeconds: MAX_RETENTION_SECONDS });
    await queue.createQueue(REPORT_QUEUE, {
      retentionSeconds: MAX_RETENTION_SECONDS,
      // The job of a killed process is retried after this long.
      expireInSeconds: 60,
      // The delay doubles from 1 s to 1 h, so the attempts span about a day.
      retryLimit: 35,
      retryDelay: 1,
      retryDelayMax: 3_600,
      retryBackoff: true,
      deadLetter: FAILED_REPORT_QUEUE,
    });
  } finally {
    await queue.stop();
  }
}

/** The caller stops the queue before it closes `database`. */
export async function startReportQueue(
  database: PooledDatabase,
  onError: (error: Error) => void,
): Promise<PgBoss> {
  const queue = await createJobQueue(database, { migrate: false });
  queue.on("error", onError);
  if (!(await queue.isInstalled())) {
    throw new Error(
      'The database at DATABASE_URL has no job queue. Run the "migrate" command first.',
    );
  }
  return queue.start();
}

export async function enqueueCountReport(
  queue: PgBoss,
  transaction: Database,
  sessionId: string,
): Promise<void> {
  const job: ReportJob = { sessionId };
  await queue.send(REPORT_QUEUE, job, {
    db: {
      // PostgreSQL plans a named statement once per connection, not once per count.
      executeSql: (text, values) =>
        transaction.$client.query({ name: hash("sha1", text), text, values }),
    },
  });
}
