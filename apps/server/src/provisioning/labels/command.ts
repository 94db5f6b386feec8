import { writeFile } from "node:fs/promises";

import { Argument, type Command, Option } from "commander";

import type { RunWithDatabase } from "../../db/run-with-database.ts";
import type { LabelOptions } from "./create-labels.ts";
import type { LabelDocument } from "./label-document.ts";
import { PAPER_SIZES } from "./label-sheets.ts";

interface CommandOptions extends LabelOptions {
  output: string;
}

export function registerLabelsCommand(program: Command, runWithDatabase: RunWithDatabase): void {
  program
    .command("labels")
    .description("write a PDF of door labels (closets) or shelf labels (shelves)")
    .addArgument(new Argument("<kind>", "what to label").choices(["closets", "shelves"]))
    .argument("<erp_customer_code>", "the account")
    .requiredOption("--output <file>", "path of the PDF to write")
    .addOption(new Option("--paper <size>", "paper size").choices(PAPER_SIZES).default("letter"))
    .option("--closet <name>", "only this closet's labels")
    .option("--font <file>", "font for scripts other than Latin, Greek and Cyrillic")
    .action(async (kind: string, erpCustomerCode: string, options: CommandOptions) => {
      // Loaded on demand, so that other commands start faster.
      const { createDoorLabels, createShelfLabels } = await import("./create-labels.ts");
      const createLabels = kind === "closets" ? createDoorLabels : createShelfLabels;
      const document = await runWithDatabase((database) =>
        createLabels(database, erpCustomerCode, options),
      );
      await writeFile(options.output, await document.renderPdf());
      printSummary(document, options.output);
    });
}

function printSummary({ labelCount, sheet }: LabelDocument, outputPath: string) {
  const labels = `${labelCount} ${labelCount === 1 ? "label" : "labels"}`;
  console.log(`Wrote ${labels} to ${outputPath}. Print at actual size on ${sheet.productName}.`);
}
