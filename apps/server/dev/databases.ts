import { Client, escapeIdentifier, type QueryResult } from "pg";

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || "postgres://postgres:postgres@127.0.0.1:5432/parline_dev";

/** Returns the URL of another database on the development PostgreSQL server. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function createDatabase(name: string, templateName = "template0"): Promise<void> {
  await executeOnServer(
    `create database ${escapeIdentifier(name)} template ${escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
}

export async function createDevDatabaseIfMissing(): Promise<void> {
  const name = decodeURIComponent(new URL(DEV_DATABASE_URL).pathname.slice(1));
  const { rowCount } = await executeOnServer("select from pg_database where datname = $1", [name]);
  if (rowCount === 0) await createDatabase(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await executeOnServer(`drop database if exists ${escapeIdentifier(name)} with (force)`);
}

async function executeOnServer(statement: string, values: string[] = []): Promise<QueryResult> {
  const client = new Client(getDatabaseUrl("postgres"));
  await client.connect();
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}
