import { onTestFinished } from "vitest";

import type { PooledDatabase } from "../../src/db/database.ts";
import { REPORT_QUEUE, type ReportJob, startReportQueue } from "../../src/erp/report-queue.ts";

/** Opens the report queue for one test, without the jobs of earlier tests. */
export async function setUpReportQueue(database: PooledDatabase) {
  const queue = await startReportQueue(database, (error) => {
    throw error;
  });
  onTestFinished(() => queue.stop());
  await queue.deleteAllJobs();

  async function listQueuedSessionIds(): Promise<string[]> {
    const jobs = await queue.findJobs<ReportJob>(REPORT_QUEUE, { queued: true });
    return jobs.map((job) => job.data.sessionId);
  }
  return { queue, listQueuedSessionIds };
}
