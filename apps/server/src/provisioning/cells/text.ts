import { z } from "zod";

import type { Cell } from "../tables/sheet.ts";

/** Text that a spreadsheet would evaluate. An export prefixes it with an apostrophe. */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** ERP exports write ="000123" to stop a spreadsheet from dropping the zeros. */
const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;
/** They also write '000123 for that purpose. */
const TEXT_PREFIX_PATTERN = /^'+(?=[^'])/;
const PLAIN_TEXT_PATTERN = /^[!-~]+(?: [!-~]+)*$/;
const SPREADSHEET_ERROR_PATTERN = /^#(N\/A|NAME\?|[A-Z/0]+!|##+)$/;
const SCIENTIFIC_NOTATION_PATTERN = /^\d(?:[.,]\d+E\+?|E\+)\d+$/i;
const TEXT_FORMAT_HINT = "Format the column as text and enter it again";

/** C1 controls, the replacement character and text such as "Ìàðëÿ" come from a wrong encoding. */
const UNREADABLE_TEXT_PATTERN = /[\u0080-\u009F\uFFFD]|[\u00A1-\u00FF]{5}/;

/** Returns the cell without its spacing and escaping, or null if it is blank. */
export function cleanCell(cell: Cell): Cell | null {
  if (typeof cell !== "string") return cell;
  return unescapeFormula(normalizeText(cell)) || null;
}

function normalizeText(text: string): string {
  if (PLAIN_TEXT_PATTERN.test(text) || UNREADABLE_TEXT_PATTERN.test(text)) return text;
  return text
    .toWellFormed()
    .normalize("NFC")
    .replaceAll(/[\s\p{Cc}\u200B]+/gu, " ")
    .trim();
}

function unescapeFormula(text: string): string {
  if (text.startsWith("'") && FORMULA_PATTERN.test(text)) return text.slice(1);
  return TEXT_FORMULA_PATTERN.exec(text)?.[1]?.trim() ?? text;
}

export function createTextCell(maxLength = 200) {
  return z.preprocess(
    (cell) => (typeof cell === "number" ? String(cell) : cell),
    z
      .string({
        error: ({ input }) =>
          input instanceof Date ? `is a date. ${TEXT_FORMAT_HINT}` : "is required",
      })
      .max(maxLength, `is longer than ${maxLength} characters`)
      .refine((text) => !SPREADSHEET_ERROR_PATTERN.test(text), "is a spreadsheet error")
      .refine(
        (text) => !UNREADABLE_TEXT_PATTERN.test(text),
        "has unreadable characters. Save the file as CSV UTF-8, or name its encoding with --encoding",
      ),
  );
}

/** An identifier, which a spreadsheet may have mistaken for a number. */
export function createCodeCell(maxLength = 64) {
  const textCell = createTextCell(maxLength)
    .transform((code) => code.replace(TEXT_PREFIX_PATTERN, ""))
    .refine(
      (code) => !SCIENTIFIC_NOTATION_PATTERN.test(code),
      `is in scientific notation, so digits are lost. ${TEXT_FORMAT_HINT}`,
    );
  return z
    .unknown()
    .refine(
      (cell) => typeof cell !== "number" || Number.isInteger(cell),
      `is a decimal number, so trailing zeros are lost. ${TEXT_FORMAT_HINT}`,
    )
    .pipe(textCell);
}

export const booleanCell = createTextCell().pipe(
  z.stringbool({
    truthy: ["yes", "y", "true", "t", "1", "on", "active"],
    falsy: ["no", "n", "false", "f", "0", "off", "inactive", "discontinued"],
    error: "must be yes or no",
  }),
);
