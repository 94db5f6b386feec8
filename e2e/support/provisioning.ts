import { writeFile } from "node:fs/promises";

import { test } from "@playwright/test";

import type { Server } from "./servers";

/** `lines` are the lines of a CSV file, header first. */
export async function importCsv(server: Server, kind: string, lines: string[]): Promise<void> {
  const file = test.info().outputPath(`${kind}.csv`);
  await writeFile(file, lines.join("\n"));
  await server.runCli("import", kind, file);
}

/** Returns the invitation code, which the command prints on its last line. */
export async function inviteUser(server: Server, email: string): Promise<string> {
  const output = (await server.runCli("users", "invite", email)).trimEnd();
  return output.slice(output.lastIndexOf("\n") + 1);
}
