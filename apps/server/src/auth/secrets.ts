import { createHash } from "node:crypto";

/** For random secrets, which unlike passwords are too long to guess and need no slow hash. */
export function hashSecret(secret: string): string {
  return createHash("sha256").update(secret).digest("base64url");
}
