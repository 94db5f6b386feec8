import { expect, test } from "vitest";

import { hashPassword, verifyPassword } from "../../src/auth/passwords.ts";

test("accepts a password typed with a combining accent instead of an accented letter", async () => {
  const passwordHash = await hashPassword("caf\u00e9-password");

  expect(await verifyPassword(passwordHash, "cafe\u0301-password")).toBe(true);
});
