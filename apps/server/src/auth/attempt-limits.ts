import { getTableName, lt } from "drizzle-orm";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";

import type { PooledDatabase } from "../db/database.ts";
import { rateLimits } from "../db/schema/auth.ts";
import { ApiError } from "../http/api-error.ts";
import { hashSecret } from "./secrets.ts";

const WINDOW_SECONDS = 15 * 60;
const MAX_FAILURES_PER_EMAIL_AND_ADDRESS = 10;
const MAX_FAILURES_PER_ADDRESS = 200;
const MAX_FAILURES_PER_EMAIL = 50;

interface Attempt {
  credential: "password" | "invitation_code";
  email: string;
  clientAddress: string;
}

interface Limit {
  limiter: RateLimiterPostgres;
  key: string;
}

/**
 * Counts the attempt before `checkCredential` runs, so parallel guesses cannot exceed a limit, and
 * refunds it on success, so a clinic whose phones share an address is never blocked by sign-ins.
 */
export async function limitFailedAttempts<Result>(
  database: PooledDatabase,
  attempt: Attempt,
  checkCredential: () => Promise<Result>,
): Promise<Result> {
  // Narrowest first: a client that is already blocked uses up no allowance that others share.
  const limits = [
    createClientLimit(database, attempt),
    createLimit(database, MAX_FAILURES_PER_ADDRESS, ["address", attempt.clientAddress]),
    createEmailLimit(database, attempt),
  ];
  for (const limit of limits) await consumeAttempt(limit);

  const result = await checkCredential();
  await Promise.all(limits.map(({ limiter, key }) => limiter.reward(key)));
  await database.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
  return result;
}

/** Lets a user who was blocked for a forgotten password sign in with the new one at once. */
export async function resetFailedAttempts(
  database: PooledDatabase,
  attempt: Attempt,
): Promise<void> {
  const limits = [createClientLimit(database, attempt), createEmailLimit(database, attempt)];
  await Promise.all(limits.map(({ limiter, key }) => limiter.delete(key)));
}

function createEmailLimit(database: PooledDatabase, { credential, email }: Attempt): Limit {
  return createLimit(database, MAX_FAILURES_PER_EMAIL, [credential, email]);
}

function createClientLimit(
  database: PooledDatabase,
  { credential, email, clientAddress }: Attempt,
): Limit {
  return createLimit(database, MAX_FAILURES_PER_EMAIL_AND_ADDRESS, [
    credential,
    email,
    clientAddress,
  ]);
}

function createLimit(database: PooledDatabase, maxFailureCount: number, keyParts: string[]): Limit {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    points: maxFailureCount,
    duration: WINDOW_SECONDS,
  });
  // Hashed because users sometimes type their password into the email field.
  return { limiter, key: hashSecret(JSON.stringify(keyParts)) };
}

async function consumeAttempt({ limiter, key }: Limit): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw new ApiError("too_many_attempts", "Too many attempts. Try again in 15 minutes.", {
      "Retry-After": String(Math.ceil(rejection.msBeforeNext / 1000)),
    });
  }
}
