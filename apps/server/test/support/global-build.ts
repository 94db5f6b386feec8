import { rm } from "node:fs/promises";
import { resolve } from "node:path";

import type { TestProject } from "vitest/node";

import { bundleServer } from "../../scripts/bundle-server.ts";

declare module "vitest" {
  interface ProvidedContext {
    buildDirectory: string;
  }
}

/** Builds main.js and cli.js once per test run, for the tests that start them as processes. */
export default async function buildPrograms(project: TestProject) {
  const buildDirectory = resolve("test/dist", String(process.pid));
  await bundleServer(buildDirectory);

  project.provide("buildDirectory", buildDirectory);
  return () => rm(buildDirectory, { recursive: true });
}
