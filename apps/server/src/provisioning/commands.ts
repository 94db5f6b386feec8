import type { Command } from "commander";

import type { RunWithDatabase } from "../db/run-with-database.ts";
import { registerExportCommand } from "./exports/command.ts";
import { registerImportCommand } from "./imports/command.ts";
import { registerLabelsCommand } from "./labels/command.ts";
import { registerUserCommands } from "./users.ts";

export function registerProvisioningCommands(
  program: Command,
  runWithDatabase: RunWithDatabase,
): void {
  registerImportCommand(program, runWithDatabase);
  registerExportCommand(program, runWithDatabase);
  registerUserCommands(program, runWithDatabase);
  registerLabelsCommand(program, runWithDatabase);
}
