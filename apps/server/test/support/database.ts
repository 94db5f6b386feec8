import { randomBytes } from "node:crypto";

import { escapeIdentifier, type Pool } from "pg";
import { afterAll, afterEach, inject } from "vitest";

import { createDatabase, dropDatabase, getDatabaseUrl } from "../../dev/databases.ts";
import { connectDatabase } from "../../src/db/database.ts";

/** Gives a test file its own migrated database, emptied after each test. Await it at top level. */
export async function setUpTestDatabase() {
  const templateName = inject("templateDatabaseName");
  const databaseName = `${templateName}_${randomBytes(4).toString("hex")}`;
  await createDatabase(databaseName, templateName);
  const databaseUrl = getDatabaseUrl(databaseName);
  const database = connectDatabase(databaseUrl);

  afterEach(() => deleteAllRows(database.$client));
  afterAll(async () => {
    await database.$client.end();
    await dropDatabase(databaseName);
  });
  return { database, databaseUrl };
}

/** One statement, so foreign keys impose no order. TRUNCATE is far slower on small tables. */
async function deleteAllRows(pool: Pool): Promise<void> {
  const { rows } = await pool.query<{ tablename: string }>(
    "select tablename from pg_tables where schemaname = 'public'",
  );
  const deletes = rows.map(
    ({ tablename }, index) => `delete_${index} as (delete from ${escapeIdentifier(tablename)})`,
  );
  await pool.query(`with ${deletes.join(", ")} select`);
}
