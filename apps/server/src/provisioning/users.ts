import type { Command } from "commander";
import { eq } from "drizzle-orm";

import { createInvitation } from "../auth/invitations.ts";
import { revokeRefreshTokens } from "../auth/refresh-tokens.ts";
import type { Database, PooledDatabase } from "../db/database.ts";
import type { RunWithDatabase } from "../db/run-with-database.ts";
import { invitations, users } from "../db/schema/auth.ts";

export function registerUserCommands(program: Command, runWithDatabase: RunWithDatabase): void {
  const usersCommand = program.command("users").description("invite, disable and enable users");

  usersCommand
    .command("invite <email>")
    .description("print a one-time code for a first or forgotten password")
    .action(async (email: string) => {
      const { code, expiresAt } = await runWithDatabase((database) => inviteUser(database, email));
      console.log(`Invitation code for ${email}, valid once until ${expiresAt.toUTCString()}:`);
      console.log(code);
    });

  usersCommand
    .command("disable <email>")
    .description("sign a user out and refuse their requests")
    .action(async (email: string) => {
      await runWithDatabase((database) => disableUser(database, email));
      console.log(`${email} is disabled.`);
    });

  usersCommand
    .command("enable <email>")
    .description("let a disabled user sign in again")
    .action(async (email: string) => {
      await runWithDatabase((database) => enableUser(database, email));
      console.log(`${email} is enabled.`);
    });
}

async function inviteUser(database: Database, email: string) {
  const user = await getUserByEmail(database, email);
  if (user.disabled) throw new Error(`${email} is disabled. Run "users enable" first.`);
  return createInvitation(database, user.id, new Date());
}

/** Also revokes the user's refresh tokens and invitation, which enabling the user must not revive. */
async function disableUser(database: PooledDatabase, email: string): Promise<void> {
  const { id } = await getUserByEmail(database, email);
  await database.transaction(async (transaction) => {
    await transaction.delete(invitations).where(eq(invitations.userId, id));
    await transaction.update(users).set({ disabled: true }).where(eq(users.id, id));
    await revokeRefreshTokens(transaction, id);
  });
}

async function enableUser(database: Database, email: string): Promise<void> {
  const { id } = await getUserByEmail(database, email);
  await database.update(users).set({ disabled: false }).where(eq(users.id, id));
}

async function getUserByEmail(database: Database, email: string) {
  const [user] = await database
    .select({ id: users.id, disabled: users.disabled })
    .from(users)
    .where(eq(users.email, email.trim().toLowerCase()));
  if (!user) throw new Error(`No user has the email "${email}".`);
  return user;
}
