import type { Job, JobResult, PgBoss } from "pg-boss";
import type { Logger } from "pino";

import type { Database } from "../db/database.ts";
import { unwrapQueryError } from "../db/errors.ts";
import { getCountReport } from "./count-report.ts";
import type { Erp } from "./erp.ts";
import { REPORT_QUEUE, type ReportJob } from "./report-queue.ts";

interface WorkerDependencies {
  database: Database;
  erp: Erp;
  logger: Logger;
}

async function sendReport(
  { database, erp, logger }: WorkerDependencies,
  job: Job<ReportJob>,
): Promise<JobResult> {
  const { sessionId } = job.data;
  try {
    await erp.sendCountReport(await getCountReport(database, sessionId));
    return { id: job.id, status: "completed" };
  } catch (error) {
    logger.warn({ err: error, sessionId }, "Count report not delivered");
    return { id: job.id, status: "failed", output: { message: unwrapQueryError(error).message } };
  }
}

/** Sends queued reports until `queue` stops. */
export async function startReportWorker(
  queue: PgBoss,
  dependencies: WorkerDependencies,
): Promise<void> {
  await queue.work(
    REPORT_QUEUE,
    { batchSize: 4, burstWhenBatchFull: true, perJobResults: true, pollingIntervalSeconds: 1 },
    (jobs: Job<ReportJob>[]) => Promise.all(jobs.map((job) => sendReport(dependencies, job))),
  );
}
