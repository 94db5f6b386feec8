import { and, eq, gt, inArray, not } from "drizzle-orm";

import type { Database } from "../db/database.ts";
import { invitations, users } from "../db/schema/auth.ts";
import { generateRandomCode } from "../random-code.ts";
import { hashSecret } from "./secrets.ts";

const INVITATION_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;
const CODE_GROUP_COUNT = 4;

/** Replaces the user's previous invitation. Only the hash of the returned code is stored. */
export async function createInvitation(
  database: Database,
  userId: string,
  now: Date,
): Promise<{ code: string; expiresAt: Date }> {
  const code = generateRandomCode(CODE_GROUP_COUNT);
  const codeHash = hashInvitationCode(code);
  const expiresAt = new Date(now.getTime() + INVITATION_LIFETIME_MS);
  await database
    .insert(invitations)
    .values({ userId, codeHash, expiresAt })
    .onConflictDoUpdate({ target: invitations.userId, set: { codeHash, expiresAt } });
  return { code, expiresAt };
}

/** Deletes the invitation and returns its user's id, or undefined if the code is not valid. */
export async function redeemInvitation(
  database: Database,
  email: string,
  code: string,
  now: Date,
): Promise<string | undefined> {
  const enabledUserIds = database
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.email, email), not(users.disabled)));
  const [invitation] = await database
    .delete(invitations)
    .where(
      and(
        inArray(invitations.userId, enabledUserIds),
        eq(invitations.codeHash, hashInvitationCode(code)),
        gt(invitations.expiresAt, now),
      ),
    )
    .returning({ userId: invitations.userId });
  return invitation?.userId;
}

function hashInvitationCode(code: string): string {
  return hashSecret(code.replaceAll(/[\s-]/g, "").toUpperCase());
}
