import { timestamp } from "drizzle-orm/pg-core";

/** Millisecond precision, so that a stored value equals the Date that it is read into. */
export function defineTimestamp() {
  return timestamp({ withTimezone: true, precision: 3 });
}
