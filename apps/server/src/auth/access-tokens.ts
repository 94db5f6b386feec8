import { subtle, type webcrypto } from "node:crypto";

import { errors, jwtVerify, SignJWT } from "jose";

const ALGORITHM = "HS256";
const ACCESS_TOKEN_LIFETIME_MS = 15 * 60 * 1000;

export type AccessTokenKey = webcrypto.CryptoKey;

/** Called once at start-up: given the raw secret, jose would import it for every request. */
export function importAccessTokenKey(secret: string): Promise<AccessTokenKey> {
  const algorithm = { name: "HMAC", hash: "SHA-256" };
  return subtle.importKey("raw", Buffer.from(secret), algorithm, false, ["sign", "verify"]);
}

export function signAccessToken(key: AccessTokenKey, userId: string, now: Date): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(userId)
    .setIssuedAt(now)
    .setExpirationTime(new Date(now.getTime() + ACCESS_TOKEN_LIFETIME_MS))
    .sign(key);
}

/** Returns the user id, or undefined for an invalid or expired token. */
export async function verifyAccessToken(
  key: AccessTokenKey,
  token: string,
  now: Date,
): Promise<string | undefined> {
  try {
    const { payload } = await jwtVerify(token, key, { algorithms: [ALGORITHM], currentDate: now });
    return payload.sub;
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}
