import { Argument, type Command, InvalidArgumentError } from "commander";
import { z } from "zod";

import type { RunWithDatabase } from "../../db/run-with-database.ts";
import { exportCsv } from "./export-csv.ts";
import { EXPORT_QUERIES, type ExportFilter, type ExportKind } from "./queries.ts";

export function registerExportCommand(program: Command, runWithDatabase: RunWithDatabase): void {
  program
    .command("export")
    .description("write records as CSV to standard output")
    .addArgument(new Argument("<kind>", "what to export").choices(Object.keys(EXPORT_QUERIES)))
    .option("--account <erp_customer_code>", "only this account's records")
    .option("--from <date>", "only counts or orders on or after this date", parseDateArgument)
    .option("--to <date>", "only counts or orders on or before this date", parseDateArgument)
    .action((kind: ExportKind, filter: ExportFilter) =>
      runWithDatabase((database) =>
        exportCsv(database, kind, filter, process.stdout).catch(ignoreClosedOutput),
      ),
    );
}

function parseDateArgument(value: string): string {
  if (z.iso.date().safeParse(value).success) return value;
  throw new InvalidArgumentError("Expected a date as YYYY-MM-DD.");
}

/** A reader such as `head` may close the pipe early. Drizzle wraps the database's own EPIPE. */
function ignoreClosedOutput(error: NodeJS.ErrnoException): void {
  if (error.code !== "EPIPE") throw error;
}
