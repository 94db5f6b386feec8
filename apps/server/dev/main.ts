import { once } from "node:events";

import cors from "cors";
import express from "express";

import { createApp } from "../src/app.ts";
import { connectDatabase } from "../src/db/database.ts";
import { describeError } from "../src/db/errors.ts";
import { migrateDatabase } from "../src/db/migrate.ts";
import { accounts } from "../src/db/schema/accounts.ts";
import { startServer } from "../src/server.ts";
import { readSettings, type ServerSettings, serverSettingsSchema } from "../src/settings.ts";
import { createDevDatabaseIfMissing, DEV_DATABASE_URL } from "./databases.ts";
import { DEMO_LOGINS, DEMO_PASSWORD } from "./demo/logins.ts";
import { seedDemoData } from "./demo/seed-demo-data.ts";
import { createFakeSupplier } from "./supplier/fake-supplier.ts";
import { loadPendingOrders } from "./supplier/pending-orders.ts";

const PORT = Number(process.env.PORT || 4000);
const SUPPLIER_PORT = PORT + 1;
const API_URL = `http://127.0.0.1:${PORT}`;
const SUPPLIER_URL = `http://127.0.0.1:${SUPPLIER_PORT}`;
const SHARED_SECRET = "development-shared-secret";

function readDevSettings(): ServerSettings {
  return readSettings(serverSettingsSchema, {
    // Every interface, so that a phone on the same network can connect.
    HOST: "0.0.0.0",
    LOG_LEVEL: "warn",
    JWT_SECRET: "development-jwt-secret-not-for-production",
    STOREFRONT_URL: `${SUPPLIER_URL}/storefront`,
    STOREFRONT_SHARED_SECRET: SHARED_SECRET,
    ERP_URL: `${SUPPLIER_URL}/erp`,
    ERP_SHARED_SECRET: SHARED_SECRET,
    ...process.env,
    DATABASE_URL: DEV_DATABASE_URL,
    PORT: String(PORT),
  });
}

async function prepareDatabase(): Promise<void> {
  await createDevDatabaseIfMissing();
  const database = connectDatabase(DEV_DATABASE_URL);
  await migrateDatabase(database);
  if ((await database.$count(accounts)) === 0) {
    await database.transaction((transaction) => seedDemoData(transaction, new Date()));
  }
  await database.$client.end();
}

async function startFakeSupplier(supplierIdentity: string): Promise<void> {
  const supplier = createFakeSupplier(
    { url: `${API_URL}/cxml`, sharedSecret: SHARED_SECRET, supplierIdentity },
    await loadPendingOrders(DEV_DATABASE_URL),
  );
  // Unreferenced, so that the process exits once the API server has stopped.
  await once(supplier.listen(SUPPLIER_PORT, "127.0.0.1").unref(), "listening");
}

function printInstructions(): void {
  console.log(`Parline API: ${API_URL}`);
  console.log(`Fake storefront and ERP: ${SUPPLIER_URL}`);
  console.log(`Test logins, with the password ${DEMO_PASSWORD}:`);
  for (const { email, description } of DEMO_LOGINS)
    console.log(`  ${email.padEnd(26)} ${description}`);
}

try {
  const settings = readDevSettings();
  await prepareDatabase();
  await startFakeSupplier(settings.SUPPLIER_IDENTITY);
  // Only the browser preview needs CORS: the phone app is not subject to it.
  await startServer(settings, (dependencies) => express().use(cors(), createApp(dependencies)));
  printInstructions();
} catch (error) {
  console.error(describeError(error));
  process.exit(1);
}
