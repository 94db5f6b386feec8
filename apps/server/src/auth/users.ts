import { and, eq, not, sql } from "drizzle-orm";

import type { Database } from "../db/database.ts";
import { definePreparedQuery } from "../db/prepared-query.ts";
import { users } from "../db/schema/auth.ts";
import type { User } from "./schemas.ts";

export const userColumns = {
  id: users.id,
  accountId: users.accountId,
  email: users.email,
  role: users.role,
  displayName: users.displayName,
};

const selectEnabledUser = definePreparedQuery("select_enabled_user", (database) =>
  database
    .select(userColumns)
    .from(users)
    .where(and(eq(users.id, sql.placeholder("userId")), not(users.disabled))),
);

export async function findEnabledUser(
  database: Database,
  userId: string,
): Promise<User | undefined> {
  const [user] = await selectEnabledUser(database, { userId });
  return user;
}
