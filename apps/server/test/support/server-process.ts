import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";

import supertest from "supertest";
import { inject, onTestFinished, vi } from "vitest";

import { importAccessTokenKey, signAccessToken } from "../../src/auth/access-tokens.ts";
import { TEST_JWT_SECRET } from "./app.ts";

/** Identifies a server process's connections in pg_stat_activity. */
export const SERVER_APPLICATION_NAME = "parline-test-server";

const START_TIMEOUT_MS = 25_000;

/** Runs the built server on a free loopback port until the test ends, and signs `user` in. */
export async function startServerProcess(
  databaseUrl: string,
  user: { id: string },
  settings: Record<string, string> = {},
) {
  const child = spawn(process.execPath, [join(inject("buildDirectory"), "main.js")], {
    env: {
      PATH: process.env.PATH,
      PGAPPNAME: SERVER_APPLICATION_NAME,
      DATABASE_URL: databaseUrl,
      JWT_SECRET: TEST_JWT_SECRET,
      HOST: "127.0.0.1",
      PORT: "0",
      ...settings,
    },
  });
  const closeEvent = once(child, "close");
  let output = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding("utf8").on("data", (text: string) => (output += text));
  }

  /** Resolves with the exit code. */
  async function stopServer(signal: NodeJS.Signals): Promise<number | null> {
    child.kill(signal);
    await closeEvent;
    return child.exitCode;
  }
  onTestFinished(async () => {
    await stopServer("SIGKILL");
  });

  function getUrl(): string {
    const port = /"port":(\d+)/.exec(output)?.[1];
    if (!port) throw new Error(`The server is not listening. Its output: ${output}`);
    return `http://127.0.0.1:${port}`;
  }
  const url = await vi.waitFor(getUrl, { timeout: START_TIMEOUT_MS });
  const accessToken = await signAccessToken(
    await importAccessTokenKey(TEST_JWT_SECRET),
    user.id,
    new Date(),
  );
  const client = supertest.agent(url).auth(accessToken, { type: "bearer" });
  return { client, stopServer, getOutput: () => output };
}
