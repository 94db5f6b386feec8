import type { BarcodeFormat } from "./barcode-format";
import { GROUP_SEPARATOR } from "./gs1-element-string";
import { getProductKey } from "./product-key";
import { hasGs1SymbologyIdentifier, removeSymbologyIdentifier } from "./symbology-identifier";

const SECONDARY_DATA_PATTERNS = {
  hibcSecondaryData: /^\*?\+(\$|\d{5})/,
  bracketedElements: /^\(\d{2,4}\)/,
  shippingContainer: /^00\d{18}$/,
  shippingContainerLink: /^https?:\/\/.+\/00\/\d{18}\b/i,
  containerContents: /^02\d{14}(1[0-7]|37)/,
  dateAndLot: /^1[1357]\d\d(0[1-9]|1[0-2])[0-3]\d($|(10|21).)/,
};

/**
 * Whether a scan is a lot, expiry or shipping-container code, which is printed next to the
 * product's barcode. Text that only starts with "10" is not: it is as likely an item number.
 */
export function isSecondaryCode(scannedText: string, format: BarcodeFormat): boolean {
  if (getProductKey(scannedText, format) !== null) return false;
  if (hasGs1SymbologyIdentifier(scannedText) || scannedText.includes(GROUP_SEPARATOR)) return true;

  const data = removeSymbologyIdentifier(scannedText);
  return Object.values(SECONDARY_DATA_PATTERNS).some((pattern) => pattern.test(data));
}
