import { z } from "zod";

import type { AuthSession } from "@/api/generated/model";
import { parseStoredValue, serializeStoredValue } from "@/data/storage/stored-value";
import { getElapsedDays } from "@/domain/calendar-date";
import type { SecureStore } from "@/services/secure-store";

const SECURE_STORE_KEY = "auth-session";
const OFFLINE_VALIDITY_DAYS = 30;

const storedAuthSessionSchema = z.object({
  user: z.object({
    id: z.string(),
    accountId: z.string(),
    email: z.string(),
    role: z.enum(["counter", "admin"]),
    displayName: z.string(),
  }),
  account: z.object({
    id: z.string(),
    name: z.string(),
    erpCustomerCode: z.string(),
    timeZone: z.string(),
    currency: z.string(),
  }),
  /** `null` once the sign-in has expired. The user is kept to say whose counts are waiting. */
  tokens: z.object({ accessToken: z.string(), refreshToken: z.string() }).nullable(),
  refreshedAt: z.string(),
});

export type StoredAuthSession = z.infer<typeof storedAuthSessionSchema>;

export type ValidAuthSession = StoredAuthSession & {
  tokens: NonNullable<StoredAuthSession["tokens"]>;
};

export function buildStoredAuthSession({
  user,
  account,
  accessToken,
  refreshToken,
}: AuthSession): ValidAuthSession {
  return {
    user,
    account,
    tokens: { accessToken, refreshToken },
    refreshedAt: new Date().toISOString(),
  };
}

export function isAuthSessionValid(
  authSession: StoredAuthSession,
): authSession is ValidAuthSession {
  const ageInDays = getElapsedDays(authSession.refreshedAt, new Date());
  return authSession.tokens !== null && ageInDays < OFFLINE_VALIDITY_DAYS;
}

/** Rejects if the keychain is locked or the value is unreadable. */
export async function readAuthSession(secureStore: SecureStore): Promise<StoredAuthSession | null> {
  const text = await secureStore.getItem(SECURE_STORE_KEY);
  return text === null ? null : parseStoredValue(text, storedAuthSessionSchema);
}

export function writeAuthSession(
  secureStore: SecureStore,
  authSession: StoredAuthSession,
): Promise<void> {
  return secureStore.setItem(SECURE_STORE_KEY, serializeStoredValue(authSession));
}

export function removeAuthSession(secureStore: SecureStore): Promise<void> {
  return secureStore.removeItem(SECURE_STORE_KEY);
}
