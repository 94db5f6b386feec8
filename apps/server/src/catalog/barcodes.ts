const GTIN_PATTERN = /^\d{8,14}$/;
const MIN_GTIN_LENGTH = 8;
const GTIN_LENGTH = 14;

/** "+", a labeler code, a product number, a unit digit and a check character. */
const HIBC_PATTERN = /^\+[A-Z][A-Z\d]{3}[A-Z\d]{1,18}\d.$/;
const HIBC_ALPHABET = "0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ-. $/+%";

/**
 * Returns the form in which barcodes are stored and compared: 8 to 14 digits left-padded to 14, a
 * valid HIBC code without its "+" and check character, and any other code unchanged.
 */
export function normalizeBarcode(barcode: string): string {
  if (GTIN_PATTERN.test(barcode)) return barcode.padStart(GTIN_LENGTH, "0");
  if (HIBC_PATTERN.test(barcode) && hasValidCheckCharacter(barcode)) return barcode.slice(1, -1);
  return barcode;
}

/** Returns every spelling of a GTIN with 8 to 14 digits, and any other code alone. */
export function listZeroPaddedForms(code: string): string[] {
  if (!GTIN_PATTERN.test(code)) return [code];
  const shortestForm = code.replace(/^0+/, "").padStart(MIN_GTIN_LENGTH, "0");
  const formCount = GTIN_LENGTH - shortestForm.length + 1;
  return Array.from({ length: formCount }, (_, zeroCount) => "0".repeat(zeroCount) + shortestForm);
}

/**
 * A UPC-E or EAN-8 that lost its leading zero is stored as 7 digits, because an import cannot tell
 * it from a supplier's own code.
 */
export function listStoredForms(barcode: string): string[] {
  const normalizedBarcode = normalizeBarcode(barcode);
  return /^0\d{7}$/.test(barcode) ? [normalizedBarcode, barcode.slice(1)] : [normalizedBarcode];
}

function hasValidCheckCharacter(hibcCode: string): boolean {
  let sum = 0;
  for (const character of hibcCode.slice(0, -1)) sum += HIBC_ALPHABET.indexOf(character);
  return hibcCode.at(-1) === HIBC_ALPHABET[sum % HIBC_ALPHABET.length];
}
