import { z } from "zod";

import { normalizeBarcode } from "../../catalog/barcodes.ts";
import { createCodeCell } from "./text.ts";

const PLACEHOLDER_PATTERN = /^(?:n\/?a|nan|none|null|tbd|-+|0+)$/i;
const FORMATTED_NUMBER_PATTERN = /^\d{1,3}(?:[,.']\d{3}){3,}$|^\d{8,}[.,]0+$/;

/** A GTIN as it is printed under its bars: "0 61414 10123 3" or "(01)10614141012343". */
const PRINTED_GTIN_PATTERN = /^(?:\(01\) ?)?((?:\d ?){8,14})$/;
const HYPHENATED_GTIN_PATTERN = /^(?:\d-?){12,14}$/;

/** An HIBC code is printed between asterisks. */
const PRINTED_HIBC_PATTERN = /^\*(\+.+)\*$/;

/** Gives the form in which barcodes are stored. */
export const barcodeCell = createCodeCell().pipe(
  z
    .string()
    .refine((text) => !PLACEHOLDER_PATTERN.test(text), "is not a barcode. Leave the cell blank")
    .refine(
      (text) => !FORMATTED_NUMBER_PATTERN.test(text),
      "is formatted as a number. Format the column as text, without separators or decimals",
    )
    .transform(parseBarcode)
    .refine(
      (barcode) => !barcode.startsWith("+"),
      "is not an HIBC product code with a correct check character",
    )
    .refine(
      (barcode) => !barcode.startsWith("(01)"),
      "holds more than the product's GTIN. Keep only the 14 digits after (01)",
    ),
);

function parseBarcode(text: string): string {
  const gtin = PRINTED_GTIN_PATTERN.exec(text)?.[1];
  if (gtin) return normalizeBarcode(gtin.replaceAll(" ", ""));

  // A supplier's own code can have hyphens too, and a scan of it includes them.
  const digits = text.replaceAll("-", "");
  if (HYPHENATED_GTIN_PATTERN.test(text) && hasValidCheckDigit(digits))
    return normalizeBarcode(digits);

  const barcode = normalizeBarcode(text.replace(PRINTED_HIBC_PATTERN, "$1"));
  // An HIBC check character can be a space, which trimming the cell has removed.
  return barcode.startsWith("+") ? normalizeBarcode(`${barcode} `) : barcode;
}

/** The GS1 modulo 10 check: from the right, the weights alternate between 1 and 3. */
function hasValidCheckDigit(gtin: string): boolean {
  const weightedSum = Array.from(gtin, Number)
    .toReversed()
    .reduce((sum, digit, index) => sum + digit * (index % 2 === 0 ? 1 : 3), 0);
  return weightedSum % 10 === 0;
}
