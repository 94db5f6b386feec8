import { z } from "zod";

/** Increase it when a stored shape changes, and convert older values in `parseStoredValue`. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), value: z.unknown() });

export function serializeStoredValue(value: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, value });
}

/** Throws if `text` is not JSON, has another format version or does not match `schema`. */
export function parseStoredValue<Value>(text: string, schema: z.ZodType<Value>): Value {
  return schema.parse(envelopeSchema.parse(JSON.parse(text)).value);
}
