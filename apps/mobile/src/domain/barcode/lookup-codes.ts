import type { CatalogItem } from "@/api/generated/model";

import type { BarcodeFormat } from "./barcode-format";
import { GTIN_LENGTH, parseUpcE } from "./gtin";
import { getProductKey } from "./product-key";
import { removeSymbologyIdentifier } from "./symbology-identifier";

type ItemCodes = Pick<CatalogItem, "id" | "barcode" | "packBarcode">;

/** Pads 8 to 14 digits to a GTIN's length, so that leading zeros do not affect a comparison. */
export function normalizeBarcode(code: string): string {
  return /^\d{8,14}$/.test(code) ? code.padStart(GTIN_LENGTH, "0") : code;
}

/** A typed code may have the label's spaces or lower case, and 8 digits may be an EAN-8 or a UPC-E. */
function getTypedVariants(typedText: string): (string | null)[] {
  const text = typedText.replace(/\s/g, "").toUpperCase();
  return [text, getProductKey(text, "unknown"), text.length === 8 ? parseUpcE(text) : null];
}

/** A spreadsheet may have dropped the leading zero of a UPC-E or EAN-8 before the catalog import. */
function getSevenDigitForm(scannedText: string): string | null {
  return /^0\d{7}$/.test(scannedText) ? scannedText.slice(1) : null;
}

/** Returns the codes to look up for a scan, in matching order: the exact text comes first. */
export function getLookupCodes(scannedText: string, format: BarcodeFormat): string[] {
  const codes = [
    scannedText,
    removeSymbologyIdentifier(scannedText),
    getProductKey(scannedText, format),
    ...(format === "unknown" ? getTypedVariants(scannedText) : []),
    format === "upc-e" || format === "ean-8" ? getSevenDigitForm(scannedText) : null,
  ].filter((code): code is string => code !== null && code !== "");

  const normalizedCodes = codes.map(normalizeBarcode);
  return codes.filter((code, index) => normalizedCodes.indexOf(normalizeBarcode(code)) === index);
}

function findItemByCode<Item extends ItemCodes>(items: readonly Item[], code: string) {
  const normalizedCode = normalizeBarcode(code);
  // The suffix test spares normalizing every barcode of a large catalog.
  const matchesCode = (barcode: string | null) =>
    barcode !== null &&
    normalizedCode.endsWith(barcode) &&
    normalizeBarcode(barcode) === normalizedCode;

  return (
    items.find((item) => item.id === code) ??
    items.find(
      (item) => matchesCode(item.barcode) || matchesCode(item.packBarcode) || matchesCode(item.id),
    )
  );
}

export function findItemByScan<Item extends ItemCodes>(
  items: readonly Item[],
  scannedText: string,
  format: BarcodeFormat,
): Item | null {
  for (const code of getLookupCodes(scannedText, format)) {
    const item = findItemByCode(items, code);
    if (item) return item;
  }
  return null;
}
