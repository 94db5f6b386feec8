import { test as base, expect } from "@playwright/test";

import { createDatabase, dropDatabase } from "../../apps/server/dev/databases";
import { serveAppFiles } from "./app-files";
import { Phone } from "./phone";
import {
  generateDatabaseName,
  runCli,
  type Server,
  startBuiltServer,
  startDevServer,
} from "./servers";

interface Options {
  /** Without it, the database has only empty tables. */
  hasDemoData: boolean;
  /** Runs the server's development entry instead of its production build. */
  hasFakeStorefront: boolean;
}

interface Fixtures {
  /** A database that belongs to this test alone. */
  databaseName: string;
  server: Server;
  /** Opens the app on another phone, with storage of its own. */
  openPhone: () => Promise<Phone>;
  phone: Phone;
}

export const test = base.extend<Options & Fixtures>({
  hasDemoData: [true, { option: true }],
  hasFakeStorefront: [false, { option: true }],

  databaseName: async ({ hasDemoData }, use) => {
    const databaseName = generateDatabaseName();
    await createDatabase(databaseName, hasDemoData ? process.env.E2E_TEMPLATE_DATABASE : undefined);
    if (!hasDemoData) await runCli(databaseName, ["migrate"]);
    await use(databaseName);
    await dropDatabase(databaseName);
  },

  server: async ({ databaseName, hasFakeStorefront }, use) => {
    const startServer = hasFakeStorefront ? startDevServer : startBuiltServer;
    const server = await startServer(databaseName);
    await use(server);
    await server.stop();
  },

  openPhone: async ({ browser, server }, use) => {
    const phones: Phone[] = [];

    await use(async () => {
      const context = await browser.newContext({ baseURL: server.url });
      const phone = new Phone(await context.newPage());
      phones.push(phone);
      await serveAppFiles(phone.page, server.url);
      await phone.startApp();
      return phone;
    });

    for (const phone of phones) await phone.page.context().close();
    const messages = phones.flatMap((phone) => phone.console.listUnexpectedMessages());
    expect(messages, "Console warnings, console errors and page errors").toEqual([]);
  },

  phone: async ({ openPhone }, use) => use(await openPhone()),
});
