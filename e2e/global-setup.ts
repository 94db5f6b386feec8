import { dropDatabase } from "../apps/server/dev/databases";
import { generateDatabaseName, startDevServer } from "./support/servers";

/** Seeds the demo data once, in the template that each test's database is copied from. */
export default async function createTemplateDatabase() {
  const databaseName = generateDatabaseName();
  const server = await startDevServer(databaseName);
  await server.stop();
  process.env.E2E_TEMPLATE_DATABASE = databaseName;

  return () => dropDatabase(databaseName);
}
