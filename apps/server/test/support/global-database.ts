import { randomBytes } from "node:crypto";

import type { TestProject } from "vitest/node";

import { createDatabase, dropDatabase, getDatabaseUrl } from "../../dev/databases.ts";
import { connectDatabase } from "../../src/db/database.ts";
import { describeError } from "../../src/db/errors.ts";
import { migrateDatabase } from "../../src/db/migrate.ts";

declare module "vitest" {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one database per test run, which each test file then copies. */
export default async function createTemplateDatabase(project: TestProject) {
  const name = `parline_test_${randomBytes(4).toString("hex")}`;
  await createDatabase(name).catch((error: unknown) => {
    throw new Error(describeError(error));
  });
  const database = connectDatabase(getDatabaseUrl(name));
  await migrateDatabase(database);
  await database.$client.end();

  project.provide("templateDatabaseName", name);
  return () => dropDatabase(name);
}
