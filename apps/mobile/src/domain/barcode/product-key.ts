import type { BarcodeFormat } from "./barcode-format";
import { parseDigitalLinkGtin } from "./gs1-digital-link";
import { parseElementStringGtin } from "./gs1-element-string";
import { parseGtin, parseUpcE } from "./gtin";
import { parseHibcPrimaryData } from "./hibc";
import { removeSymbologyIdentifier } from "./symbology-identifier";

function parseStructuredData(data: string): string | null {
  return parseHibcPrimaryData(data) ?? parseDigitalLinkGtin(data) ?? parseElementStringGtin(data);
}

/**
 * Returns what identifies the product in a scan, without lot, expiry or serial number: a 14-digit
 * GTIN, or the labeler, product and unit of an HIBC code. Returns `null` when `scannedText` holds
 * neither, or when its check digit is wrong.
 */
export function getProductKey(scannedText: string, format: BarcodeFormat): string | null {
  const data = removeSymbologyIdentifier(scannedText);

  switch (format) {
    case "ean-8":
    case "ean-13":
    case "itf":
    case "upc-a":
      return parseGtin(data);
    case "upc-e":
      return data.length <= 8 ? parseUpcE(data) : parseGtin(data);
    case "code-39":
    case "code-93":
      return parseHibcPrimaryData(data);
    case "unknown":
      return parseGtin(data) ?? parseStructuredData(data);
    default:
      return parseStructuredData(data);
  }
}
