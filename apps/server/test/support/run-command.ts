import { Command } from "commander";
import { vi } from "vitest";

import type { PooledDatabase } from "../../src/db/database.ts";
import type { RunWithDatabase } from "../../src/db/run-with-database.ts";

/** Runs one feature's command in this process, and returns the lines that it printed. */
export async function runCommand(
  database: PooledDatabase,
  registerCommands: (program: Command, runWithDatabase: RunWithDatabase) => void,
  commandLine: string,
): Promise<string[]> {
  const program = new Command().exitOverride();
  registerCommands(program, (action) => action(database));
  const lines: string[] = [];
  const logSpy = vi.spyOn(console, "log").mockImplementation((line: string) => lines.push(line));
  await program
    .parseAsync(commandLine.split(" "), { from: "user" })
    .finally(() => logSpy.mockRestore());
  return lines;
}
