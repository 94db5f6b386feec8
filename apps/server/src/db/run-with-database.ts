import { databaseSettingsSchema, readSettings } from "../settings.ts";
import { connectDatabase, type PooledDatabase } from "./database.ts";

export type RunWithDatabase = typeof runWithDatabase;

/** Connects to DATABASE_URL for the duration of one command. */
export async function runWithDatabase<Result>(
  action: (database: PooledDatabase) => Promise<Result>,
): Promise<Result> {
  const database = connectDatabase(readSettings(databaseSettingsSchema).DATABASE_URL);
  try {
    return await action(database);
  } finally {
    await database.$client.end();
  }
}
