import { and, eq, not, type SQL } from "drizzle-orm";

import type { Database, PooledDatabase } from "../db/database.ts";
import { getOnlyRow } from "../db/rows.ts";
import { accounts } from "../db/schema/accounts.ts";
import { users } from "../db/schema/auth.ts";
import type { AppDependencies } from "../dependencies.ts";
import { ApiError } from "../http/api-error.ts";
import { signAccessToken } from "./access-tokens.ts";
import { redeemInvitation } from "./invitations.ts";
import { hashPassword, verifyPassword } from "./passwords.ts";
import { issueRefreshToken, revokeRefreshTokens, rotateRefreshToken } from "./refresh-tokens.ts";
import type { AuthSession, SetPasswordRequest, SignInRequest } from "./schemas.ts";
import { userColumns } from "./users.ts";

const accountColumns = {
  id: accounts.id,
  name: accounts.name,
  erpCustomerCode: accounts.erpCustomerCode,
  timeZone: accounts.timeZone,
  currency: accounts.currency,
};

export async function signIn(
  { database, accessTokenKey, getCurrentTime }: AppDependencies,
  { email, password }: SignInRequest,
): Promise<AuthSession> {
  const profile = await findEnabledProfile(database, eq(users.email, email));
  const isPasswordCorrect = await verifyPassword(profile?.passwordHash ?? null, password);
  if (!profile || !isPasswordCorrect) rejectCredentials();

  const { user, account } = profile;
  const now = getCurrentTime();
  const accessToken = await signAccessToken(accessTokenKey, user.id, now);
  const refreshToken = await database.transaction(async (transaction) => {
    // A password replaced during the check above must not yield a token that escapes its revocation.
    if ((await lockPasswordHash(transaction, user.id)) !== profile.passwordHash)
      rejectCredentials();
    return issueRefreshToken(transaction, { userId: user.id }, now);
  });
  return { accessToken, refreshToken, user, account };
}

export async function refreshAuthSession(
  { database, accessTokenKey, getCurrentTime }: AppDependencies,
  refreshToken: string,
): Promise<AuthSession> {
  const now = getCurrentTime();
  const successor = await rotateRefreshToken(database, refreshToken, now);
  const profile = successor && (await findEnabledProfile(database, eq(users.id, successor.userId)));
  if (!profile) throw new ApiError("unauthorized", "Your sign-in has expired. Sign in again.");

  const { user, account } = profile;
  const accessToken = await signAccessToken(accessTokenKey, user.id, now);
  return { accessToken, refreshToken: successor.refreshToken, user, account };
}

export async function setPassword(
  database: PooledDatabase,
  { email, invitationCode, password }: SetPasswordRequest,
  now: Date,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await database.transaction(async (transaction) => {
    const userId = await redeemInvitation(transaction, email, invitationCode, now);
    if (!userId) {
      throw new ApiError(
        "invalid_invitation_code",
        "That email and code don't match, or the code has expired. Ask your supplier for a new one.",
      );
    }
    await transaction.update(users).set({ passwordHash }).where(eq(users.id, userId));
    await revokeRefreshTokens(transaction, userId);
  });
}

function rejectCredentials(): never {
  throw new ApiError("invalid_credentials", "Email or password is incorrect.");
}

async function lockPasswordHash(transaction: Database, userId: string): Promise<string | null> {
  const rows = await transaction
    .select({ passwordHash: users.passwordHash })
    .from(users)
    .where(eq(users.id, userId))
    .for("share");
  return getOnlyRow(rows).passwordHash;
}

async function findEnabledProfile(database: Database, userCondition: SQL) {
  const [profile] = await database
    .select({ user: userColumns, account: accountColumns, passwordHash: users.passwordHash })
    .from(users)
    .innerJoin(accounts, eq(accounts.id, users.accountId))
    .where(and(userCondition, not(users.disabled)));
  return profile;
}
