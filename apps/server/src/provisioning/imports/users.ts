import { randomUUID } from "node:crypto";

import { z } from "zod";

import type { Database } from "../../db/database.ts";
import { matchesAny } from "../../db/matches-any.ts";
import { userRole, users } from "../../db/schema/auth.ts";
import { createCodeCell, createTextCell } from "../cells/text.ts";
import { resolveAccounts } from "./account-references.ts";
import { type Importer, isInsertOrUpdate } from "./importer.ts";

const lowerCaseCell = createTextCell().transform((text) => text.toLowerCase());

const identifierSchema = z.object({
  email: lowerCaseCell.pipe(z.email("is not an email address")),
  erp_customer_code: createCodeCell(),
});

const rowSchema = identifierSchema.extend({
  display_name: createTextCell(),
  role: lowerCaseCell.pipe(z.enum(userRole.enumValues, "must be counter or admin")),
});

export const userImporter: Importer<
  z.output<typeof rowSchema>,
  z.output<typeof identifierSchema>
> = {
  table: users,
  createRowSchema: () => rowSchema,
  numberColumns: [],
  identifierSchema,
  keyColumn: "email",
  getKey: (values) => values.email,
  checkReferences: resolveAccounts,

  async planChanges(rows, context) {
    const emails = rows.map((row) => row.values.email);
    const usersByEmail = await loadUsersByEmail(context.transaction, emails);
    const accountRows = await resolveAccounts(rows, context);
    const changes = accountRows.map(({ rowNumber, values, account }) => {
      const { email, display_name: displayName, role } = values;
      const before = usersByEmail.get(email);
      if (before && before.accountId !== account.id) {
        const message = "belongs to a user of another account";
        context.errors.add({ rowNumber, column: "email", value: email, message });
      }
      const id = before?.id ?? randomUUID();
      return { rowNumber, before, after: { id, accountId: account.id, email, displayName, role } };
    });
    return { changes: changes.filter(isInsertOrUpdate) };
  },
};

async function loadUsersByEmail(transaction: Database, emails: string[]) {
  const storedUsers = await transaction.select().from(users).where(matchesAny(users.email, emails));
  return new Map(storedUsers.map((user) => [user.email, user]));
}
