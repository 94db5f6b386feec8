import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { promisify } from "node:util";

import { ROOT_DIRECTORY } from "./paths";

type Environment = Record<string, string>;

function getProcessOptions(environment: Environment) {
  return { cwd: ROOT_DIRECTORY, env: { ...process.env, ...environment } };
}

/** Resolves with the standard output. Rejects, with the error output, if the command fails. */
export async function runCommand(command: string, args: string[], environment: Environment = {}) {
  const { stdout } = await promisify(execFile)(command, args, getProcessOptions(environment));
  return stdout;
}

/** Runs Node with `args` until it prints `readyText`. Resolves with a function that stops it. */
export async function startNodeProcess(
  args: string[],
  environment: Environment,
  readyText: string,
) {
  const child = spawn(process.execPath, args, {
    ...getProcessOptions(environment),
    stdio: ["ignore", "pipe", "inherit"],
  });
  const closeEvent = once(child, "close");

  await new Promise<void>((resolve, reject) => {
    child.stdout.setEncoding("utf8").on("data", (text: string) => {
      if (text.includes(readyText)) resolve();
    });
    child.on("exit", (code) => reject(new Error(`node ${args.join(" ")} exited with ${code}`)));
  });

  return async () => {
    child.kill("SIGKILL");
    await closeEvent;
  };
}
