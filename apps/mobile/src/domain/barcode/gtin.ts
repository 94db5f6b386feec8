export const GTIN_LENGTH = 14;

const GTIN_DIGITS = /^(\d{8}|\d{12,14})$/;
// Number system, six data digits, check digit. Readers omit the check digit, or both outer digits.
const UPC_E_DIGITS = /^(\d{6}|[01]\d{6,7})$/;

/** The GS1 modulo 10 check digit: weights alternate 3 and 1, starting from the right. */
function calculateCheckDigit(digits: string): number {
  const weightedSum = digits
    .split("")
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return (10 - (weightedSum % 10)) % 10;
}

/** Returns a GTIN-8, -12, -13 or -14 as 14 digits, or `null` when its check digit is wrong. */
export function parseGtin(text: string): string | null {
  if (!GTIN_DIGITS.test(text)) return null;
  const isValid = calculateCheckDigit(text.slice(0, -1)) === Number(text.slice(-1));
  return isValid ? text.padStart(GTIN_LENGTH, "0") : null;
}

/** The last of a UPC-E's six data digits says where the zeros were removed. */
function restoreSuppressedZeros(data: string): string {
  const lastDigit = Number(data.slice(-1));
  if (lastDigit <= 2) return `${data.slice(0, 2)}${lastDigit}0000${data.slice(2, 5)}`;
  if (lastDigit <= 4) return `${data.slice(0, lastDigit)}00000${data.slice(lastDigit, 5)}`;
  return `${data.slice(0, 5)}0000${lastDigit}`;
}

/** Expands a UPC-E of 6, 7 or 8 digits to a 14-digit GTIN, or returns `null` when it is invalid. */
export function parseUpcE(text: string): string | null {
  if (!UPC_E_DIGITS.test(text)) return null;
  const digits = text.padStart(7, "0");
  const expanded = digits.slice(0, 1) + restoreSuppressedZeros(digits.slice(1, 7));
  return parseGtin(`${expanded}${digits[7] ?? calculateCheckDigit(expanded)}`);
}
