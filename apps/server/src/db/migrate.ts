import { fileURLToPath } from "node:url";

import { migrate } from "drizzle-orm/node-postgres/migrator";

import { installReportQueue } from "../erp/report-queue.ts";
import type { PooledDatabase } from "./database.ts";

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../../migrations", import.meta.url));

export async function migrateDatabase(database: PooledDatabase): Promise<void> {
  await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
  await installReportQueue(database);
}
