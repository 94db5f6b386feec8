import { Presets, SingleBar } from "cli-progress";
import { Argument, type Command, Option } from "commander";

import type { RunWithDatabase } from "../../db/run-with-database.ts";
import { DATE_ORDERS } from "../cells/date.ts";
import { DECIMAL_SEPARATORS } from "../cells/number.ts";
import type { ProgressListener } from "./batches.ts";
import {
  IMPORT_KINDS,
  importFile,
  type ImportKind,
  type ImportOptions,
  type ImportSummary,
} from "./import-file.ts";

const MIN_PROGRESS_ROW_COUNT = 10_000;

export function registerImportCommand(program: Command, runWithDatabase: RunWithDatabase): void {
  program
    .command("import")
    .description("create or update records from a CSV or XLSX file, all or nothing")
    .addArgument(new Argument("<kind>", "what the file holds").choices(IMPORT_KINDS))
    .argument("<file>", "path of the file")
    .option("--dry-run", "check the file and print the summary, but write nothing")
    .option("--overwrite", "also replace due dates, QR codes, sequence, par/max and removals")
    .option("--sheet <name>", "worksheet to read, if several have the required columns")
    .option("--encoding <name>", "encoding of a CSV file, if not UTF-8, UTF-16 or Windows-1252")
    .addOption(new Option("--date-order <order>", "how to read 03/04/2027").choices(DATE_ORDERS))
    .addOption(
      new Option("--decimal-separator <name>", "how to read 1.234").choices(DECIMAL_SEPARATORS),
    )
    .action(async (kind: ImportKind, filePath: string, options: ImportOptions) => {
      const summary = await runWithProgressBar((onProgress) =>
        runWithDatabase((database) =>
          importFile(database, kind, filePath, { ...options, onProgress }),
        ),
      );
      printSummary(kind, summary);
      if (options.dryRun) console.log("Dry run: nothing was written.");
    });
}

/** The bar is drawn on standard error, and only if that is a terminal. */
async function runWithProgressBar<Result>(
  action: (onProgress: ProgressListener) => Promise<Result>,
): Promise<Result> {
  const format = "{bar} {phase}: {value} of {total} rows";
  const bar = new SingleBar(
    { format, clearOnComplete: true, linewrap: true },
    Presets.shades_classic,
  );
  try {
    return await action((phase, doneCount, totalCount) => {
      if (totalCount < MIN_PROGRESS_ROW_COUNT) return;
      if (!bar.isActive) bar.start(totalCount, doneCount, { phase });
      bar.setTotal(totalCount);
      bar.update(doneCount, { phase });
    });
  } finally {
    bar.stop();
  }
}

function printSummary(kind: ImportKind, summary: ImportSummary): void {
  const { createdCount, updatedCount, unchangedCount, unappliedRowCount, ignoredHeadings } =
    summary;
  console.log(
    `${kind}: ${createdCount} created, ${updatedCount} updated, ${unchangedCount} unchanged.`,
  );
  if (ignoredHeadings.length > 0) console.log(`Ignored columns: ${ignoredHeadings.join(", ")}.`);
  if (unappliedRowCount > 0) {
    console.log(
      `Rows that keep a stored value that differs from the file: ${unappliedRowCount}. Pass --overwrite to replace such values.`,
    );
  }
}
