import { hashPassword } from "../../src/auth/passwords.ts";
import type { Database } from "../../src/db/database.ts";
import { insertUser } from "./builders.ts";

export const CREDENTIALS = { email: "dana@lakeside.example", password: "correct-password" };

const passwordHash = await hashPassword(CREDENTIALS.password);

export function insertUserWithCredentials(database: Database, values: { disabled?: boolean } = {}) {
  return insertUser(database, { email: CREDENTIALS.email, passwordHash, ...values });
}
