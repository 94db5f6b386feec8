import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";

import { installReportQueue } from "../erp/report-queue.ts";
import { MIGRATIONS_DIRECTORY } from "../paths.ts";
import type { PooledDatabase } from "./database.ts";

export async function migrateDatabase(database: PooledDatabase): Promise<void> {
  await migrate(drizzle(database.$client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  await installReportQueue(database);
}
