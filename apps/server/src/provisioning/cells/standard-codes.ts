import { z } from "zod";

import { getUnitCode } from "../units.ts";
import { createTextCell } from "./text.ts";

export const unitCell = createTextCell()
  .transform(getUnitCode)
  .refine(
    (code) => /^(?=.*[A-Z])[A-Z\d]{2,3}$/.test(code),
    "must be a UN/CEFACT unit code, such as EA, BX or CS",
  );

export const currencyCell = createTextCell()
  .transform((code) => code.toUpperCase())
  .refine(
    (code) => Intl.supportedValuesOf("currency").includes(code),
    "must be an ISO 4217 currency code, such as USD",
  );

export const countryCell = createTextCell()
  .transform((code) => code.toUpperCase())
  .refine(isCountryCode, "must be a two-letter ISO 3166 code, such as US or GB");

export const timeZoneCell = createTextCell()
  .transform(resolveTimeZone)
  .pipe(z.string("is not a known time zone. Use an IANA name, such as America/Chicago"));

function isCountryCode(code: string): boolean {
  if (!/^[A-Z]{2}$/.test(code)) return false;
  const name = new Intl.DisplayNames("en", { type: "region", fallback: "none" }).of(code);
  // Intl also names aliases such as UK, which a locale replaces with the ISO code.
  return name !== undefined && new Intl.Locale("en", { region: code }).region === code;
}

function resolveTimeZone(name: string): string | undefined {
  // Intl also accepts abbreviations and offsets, such as EST, which ignore daylight saving time.
  if (!name.includes("/") && name.toUpperCase() !== "UTC") return undefined;
  try {
    const { timeZone } = new Intl.DateTimeFormat("en", { timeZone: name }).resolvedOptions();
    // Intl corrects the letter case, but also turns Asia/Kolkata into its old name Asia/Calcutta.
    return timeZone.toLowerCase() === name.toLowerCase() ? timeZone : name;
  } catch {
    return undefined;
  }
}
