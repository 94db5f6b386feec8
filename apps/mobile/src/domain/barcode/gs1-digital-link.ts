import { parseGtin } from "./gtin";

const PATH_AND_QUERY = /^https?:\/\/[^/?#]+([^?#]*)([^#]*)/i;
// "gtin" is the short name for application identifier 01 in versions of the standard before 1.3.
const PATH_GTIN = /\/(?:01|gtin)\/(\d{8,14})(?:\/|$)/;
const QUERY_GTIN = /[?&]01=(\d{8,14})(?:&|$)/;

/** Reads the GTIN of a GS1 Digital Link URI, from its path or else from its query. */
export function parseDigitalLinkGtin(text: string): string | null {
  const [, path = "", query = ""] = PATH_AND_QUERY.exec(text) ?? [];
  const digits = PATH_GTIN.exec(path)?.[1] ?? QUERY_GTIN.exec(query)?.[1];
  return digits === undefined ? null : parseGtin(digits);
}
