import { Command } from "commander";

import { describeError } from "./db/errors.ts";
import { migrateDatabase } from "./db/migrate.ts";
import { runWithDatabase } from "./db/run-with-database.ts";
import { registerReportCommands } from "./erp/commands.ts";
import { registerOrderCommands } from "./orders/commands.ts";
import { registerProvisioningCommands } from "./provisioning/commands.ts";

const program = new Command("parline").description(
  "Administers the Parline database at DATABASE_URL.",
);

program
  .command("migrate")
  .description("apply the pending database migrations")
  .action(async () => {
    await runWithDatabase(migrateDatabase);
    console.log("The database is up to date.");
  });

registerProvisioningCommands(program, runWithDatabase);
registerOrderCommands(program, runWithDatabase);
registerReportCommands(program, runWithDatabase);

try {
  await program.parseAsync();
} catch (error) {
  console.error(describeError(error));
  process.exitCode = 1;
}
