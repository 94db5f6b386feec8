import { type DestinationStream, type Logger, pino } from "pino";

import { unwrapQueryError } from "./db/errors.ts";

/** An allowlist: an error's other properties can hold a failed row or a connection's password. */
export function serializeError(error: unknown) {
  const cause = unwrapQueryError(error);
  return {
    type: cause.constructor.name,
    code: "code" in cause ? cause.code : undefined,
    message: cause.message,
    stack: cause.stack,
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
