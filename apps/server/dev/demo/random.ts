import { createHash } from "node:crypto";

/**
 * Returns an integer from `min` through `max` that depends only on `seed`, so editing one part of
 * the demo data leaves the other parts unchanged.
 */
export function getSeededInteger(seed: string, min: number, max: number): number {
  const hash = createHash("sha256").update(seed).digest().readUInt32BE();
  return min + (hash % (max - min + 1));
}
