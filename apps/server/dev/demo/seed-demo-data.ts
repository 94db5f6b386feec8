import { randomUUID } from "node:crypto";

import { hashPassword } from "../../src/auth/passwords.ts";
import { recordCatalogChange } from "../../src/catalog/version.ts";
import { getCalendarDate } from "../../src/counts/schedule.ts";
import type { Database } from "../../src/db/database.ts";
import { accounts } from "../../src/db/schema/accounts.ts";
import { users } from "../../src/db/schema/auth.ts";
import { catalogItems } from "../../src/db/schema/catalog.ts";
import { type DemoAccount, HARBOR, LAKESIDE, NEW_SITE } from "./accounts.ts";
import { readDemoCatalog } from "./catalog.ts";
import { generateClosetItems } from "./closet-items.ts";
import { DEMO_PASSWORD } from "./logins.ts";
import { seedCloset } from "./seed-closet.ts";

async function insertAccount(database: Database, { account, counter, admin }: DemoAccount) {
  const accountId = randomUUID();
  const counterId = randomUUID();
  const adminId = randomUUID();
  const passwordHash = await hashPassword(DEMO_PASSWORD);

  await database.insert(accounts).values({ ...account, id: accountId });
  await database.insert(users).values([
    { ...counter, id: counterId, role: "counter", accountId, passwordHash },
    { ...admin, id: adminId, role: "admin", accountId, passwordHash },
  ]);
  return { accountId, counterId, adminId };
}

/** Fills an empty database. Apart from generated ids, the result depends only on the date of `now`. */
export async function seedDemoData(database: Database, now: Date): Promise<void> {
  const catalog = await readDemoCatalog();
  await database.insert(catalogItems).values(catalog);
  await recordCatalogChange(database, []);

  for (const demoAccount of [LAKESIDE, HARBOR, NEW_SITE]) {
    const ids = await insertAccount(database, demoAccount);
    const today = getCalendarDate(now, demoAccount.account.timeZone);
    for (const closet of demoAccount.closets) {
      await seedCloset({ database, today, ...ids }, closet, generateClosetItems(closet, catalog));
    }
  }
}
