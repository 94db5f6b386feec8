import { randomBytes } from "node:crypto";

import { and, eq, lte, ne, sql } from "drizzle-orm";

import type { Database, PooledDatabase } from "../db/database.ts";
import { refreshTokens, users } from "../db/schema/auth.ts";
import { hashSecret } from "./secrets.ts";

const REFRESH_TOKEN_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;
const REFRESH_TOKEN_BYTE_COUNT = 32;

export async function issueRefreshToken(
  database: Database,
  origin: { userId: string; familyId?: string; parentTokenHash?: string },
  now: Date,
): Promise<string> {
  const token = randomBytes(REFRESH_TOKEN_BYTE_COUNT).toString("base64url");
  const expiresAt = new Date(now.getTime() + REFRESH_TOKEN_LIFETIME_MS);
  await database
    .delete(refreshTokens)
    .where(and(eq(refreshTokens.userId, origin.userId), lte(refreshTokens.expiresAt, now)));
  await database
    .insert(refreshTokens)
    .values({ ...origin, tokenHash: hashSecret(token), expiresAt });
  return token;
}

/**
 * Issues a successor of `token` and revokes its predecessor. `token` itself stays valid until a
 * successor is used, so a lost response signs nobody out. Returns undefined for an invalid token.
 */
export function rotateRefreshToken(
  database: PooledDatabase,
  token: string,
  now: Date,
): Promise<{ userId: string; refreshToken: string } | undefined> {
  return database.transaction(async (transaction) => {
    const stored = await lockRefreshToken(transaction, token);
    if (!stored || stored.expiresAt <= now) return undefined;

    const { userId, familyId, tokenHash } = stored;
    await transaction
      .delete(refreshTokens)
      .where(
        and(
          eq(refreshTokens.familyId, familyId),
          ne(refreshTokens.tokenHash, tokenHash),
          sql`${refreshTokens.parentTokenHash} is distinct from ${tokenHash}`,
        ),
      );
    const origin = { userId, familyId, parentTokenHash: tokenHash };
    return { userId, refreshToken: await issueRefreshToken(transaction, origin, now) };
  });
}

/** Revokes every token that descends from the same sign-in as `token`. */
export async function revokeTokenFamily(database: PooledDatabase, token: string): Promise<void> {
  await database.transaction(async (transaction) => {
    const stored = await lockRefreshToken(transaction, token);
    if (!stored) return;
    await transaction.delete(refreshTokens).where(eq(refreshTokens.familyId, stored.familyId));
  });
}

/** Call it in a transaction that has updated the user's row, which blocks a concurrent rotation. */
export async function revokeRefreshTokens(transaction: Database, userId: string): Promise<void> {
  await transaction.delete(refreshTokens).where(eq(refreshTokens.userId, userId));
}

/** Locks the token's user before reading it, so that no successor escapes a concurrent revocation. */
async function lockRefreshToken(transaction: Database, token: string) {
  const matchesToken = eq(refreshTokens.tokenHash, hashSecret(token));
  await transaction
    .select({ id: users.id })
    .from(users)
    .innerJoin(refreshTokens, eq(refreshTokens.userId, users.id))
    .where(matchesToken)
    .for("no key update", { of: users });
  const [stored] = await transaction.select().from(refreshTokens).where(matchesToken);
  return stored;
}
