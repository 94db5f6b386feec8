import supertest from "supertest";

import { createApp } from "../../src/app.ts";
import { importAccessTokenKey, signAccessToken } from "../../src/auth/access-tokens.ts";
import type { PooledDatabase } from "../../src/db/database.ts";
import type { AppDependencies } from "../../src/dependencies.ts";
import { createLogger } from "../../src/logger.ts";

export const TEST_JWT_SECRET = "test-jwt-secret-of-at-least-32-characters";

const accessTokenKey = await importAccessTokenKey(TEST_JWT_SECRET);

/** Returns an HTTP client of a new app instance. It sends no token. */
export function createAnonymousClient(
  database: PooledDatabase,
  overrides: Partial<AppDependencies> = {},
) {
  const app = createApp({
    database,
    logger: createLogger("silent"),
    accessTokenKey,
    trustProxy: 0,
    getCurrentTime: () => new Date(),
    storefront: null,
    storefrontSharedSecret: null,
    enqueueCountReport: async () => {},
    ...overrides,
  });
  return supertest.agent(app);
}

/** Returns an HTTP client of a new app instance. It sends the user's access token. */
export async function createClient(
  database: PooledDatabase,
  user: { id: string },
  overrides: Partial<AppDependencies> = {},
) {
  const now = overrides.getCurrentTime?.() ?? new Date();
  const accessToken = await signAccessToken(accessTokenKey, user.id, now);
  return createAnonymousClient(database, overrides).auth(accessToken, { type: "bearer" });
}
