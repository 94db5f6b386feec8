import type { Command } from "commander";
import type { PgBoss } from "pg-boss";
import { z } from "zod";

import type { RunWithDatabase } from "../db/run-with-database.ts";
import { FAILED_REPORT_QUEUE, type ReportJob, startReportQueue } from "./report-queue.ts";

/** The most that pg-boss returns from one query. */
const MAX_REPORT_COUNT = 100_000;

const jobOutputSchema = z
  .object({ message: z.string() })
  .catch({ message: "The attempt was interrupted" });

async function printFailedReports(queue: PgBoss): Promise<void> {
  const jobs = await queue.findJobs<ReportJob>(FAILED_REPORT_QUEUE, { limit: MAX_REPORT_COUNT });
  if (jobs.length === 0) console.log("No failed reports.");
  for (const { data, createdOn, sourceOutput } of jobs) {
    const { message } = jobOutputSchema.parse(sourceOutput);
    console.log(
      [data.sessionId, createdOn.toISOString(), message.replaceAll(/\s+/g, " ")].join("\t"),
    );
  }
}

async function retryFailedReports(queue: PgBoss): Promise<void> {
  const reportCount = await queue.redrive(FAILED_REPORT_QUEUE, { limit: MAX_REPORT_COUNT });
  console.log(`Reports queued again: ${reportCount}`);
}

export function registerReportCommands(program: Command, runWithDatabase: RunWithDatabase): void {
  function runWithQueue(action: (queue: PgBoss) => Promise<void>): Promise<void> {
    return runWithDatabase(async (database) => {
      const queue = await startReportQueue(database, (error) => console.error(error.message));
      await action(queue).finally(() => queue.stop());
    });
  }

  const reportsCommand = program
    .command("reports")
    .description("resolve count reports that the ERP did not accept");

  reportsCommand
    .command("failed")
    .description("list those that ran out of attempts: count id, time of failure, last error")
    .action(() => runWithQueue(printFailedReports));

  reportsCommand
    .command("retry")
    .description("queue them again for the running server to send")
    .action(() => runWithQueue(retryFailedReports));
}
