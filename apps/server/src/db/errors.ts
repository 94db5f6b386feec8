import { DrizzleQueryError } from "drizzle-orm";
import { DatabaseError } from "pg";

const UNDEFINED_TABLE_STATE = "42P01";

/** Connection exception, rollback (deadlock), insufficient resources, operator intervention. */
const TRANSIENT_STATE_PATTERN = /^(08|40|53|57)/;

const SOCKET_ERROR_CODES = new Set<unknown>([
  "EAI_AGAIN",
  "ECONNREFUSED",
  "ECONNRESET",
  "EHOSTUNREACH",
  "ENETUNREACH",
  "ENOTFOUND",
  "EPIPE",
  "ETIMEDOUT",
]);

/** pg gives its own connection errors neither a class nor a code. */
const CONNECTION_MESSAGE_PATTERN =
  /^(Connection terminated|Query read timeout|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** Drizzle's wrapper quotes the query's parameters, which must reach neither a log nor a terminal. */
export function unwrapQueryError(error: unknown): Error {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof Error ? cause : new Error(String(cause));
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (cause instanceof DatabaseError) return TRANSIENT_STATE_PATTERN.test(cause.code ?? "");
  if ("code" in cause) return SOCKET_ERROR_CODES.has(cause.code);
  return CONNECTION_MESSAGE_PATTERN.test(cause.message);
}

/** The message for an operator whose command or server start failed. */
export function describeError(error: unknown): string {
  const cause = unwrapQueryError(error);
  if (cause instanceof DatabaseError) {
    const hint = cause.code === UNDEFINED_TABLE_STATE ? '. Run the "migrate" command first.' : "";
    return `PostgreSQL at DATABASE_URL reported: ${cause.message}${hint}`;
  }
  if (isDatabaseUnavailable(cause)) {
    return `Cannot reach PostgreSQL. Check that it is running and that DATABASE_URL is correct. ${cause.message}`;
  }
  return cause.message;
}
