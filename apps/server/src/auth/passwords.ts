import { hash, verify } from "@node-rs/argon2";

/** Keyboards differ in whether they send "é" as one code point or two. */
const UNICODE_FORM = "NFKC";

export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize(UNICODE_FORM));
}

export async function verifyPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  if (passwordHash !== null) return verify(passwordHash, password.normalize(UNICODE_FORM));

  // Hashing takes as long as verifying, so the response time does not reveal an unknown email.
  await hashPassword(password);
  return false;
}
