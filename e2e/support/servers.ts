import { randomBytes } from "node:crypto";

import { getDatabaseUrl } from "../../apps/server/dev/databases";
import { findFreePort } from "./ports";
import { runCommand, startNodeProcess } from "./processes";

const HOST = "127.0.0.1";

export type Server = Awaited<ReturnType<typeof startServer>>;

export function generateDatabaseName(): string {
  return `parline_e2e_${randomBytes(6).toString("hex")}`;
}

export function runCli(databaseName: string, args: string[]): Promise<string> {
  return runCommand(process.execPath, ["apps/server/dist/cli.js", ...args], {
    DATABASE_URL: getDatabaseUrl(databaseName),
  });
}

async function startServer(databaseName: string, nodeArgs: string[]) {
  const port = await findFreePort();
  const settings = {
    DATABASE_URL: getDatabaseUrl(databaseName),
    JWT_SECRET: randomBytes(32).toString("hex"),
    HOST,
    PORT: String(port),
    LOG_LEVEL: "info",
  };
  return {
    url: `http://${HOST}:${port}`,
    storefrontUrl: `http://${HOST}:${port + 1}`,
    /** Runs the built command line on this server's database, and resolves with its output. */
    runCli: (...args: string[]) => runCli(databaseName, args),
    stop: await startNodeProcess(nodeArgs, settings, "Server listening"),
  };
}

/** The development entry. It creates and seeds a missing database, and runs the fake storefront. */
export function startDevServer(databaseName: string): Promise<Server> {
  return startServer(databaseName, ["--import", "tsx", "apps/server/dev/main.ts"]);
}

/** The production build. It starts several times faster, and has no storefront. */
export function startBuiltServer(databaseName: string): Promise<Server> {
  return startServer(databaseName, ["apps/server/dist/main.js"]);
}
