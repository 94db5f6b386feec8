import { type Cell, formatCell } from "../tables/sheet.ts";

const MAX_ERROR_COUNT = 200;
const MAX_VALUE_LENGTH = 80;

interface RowError {
  rowNumber: number;
  column: string;
  /** Null or undefined for a blank cell. */
  value: Cell | null | undefined;
  /** Continues a sentence whose subject is the value, such as "is not a known account". */
  message: string;
}

/** Collects the errors of one file, so that they are reported together. */
export class RowErrors {
  readonly #errors: RowError[] = [];

  /** Throws the report as soon as it is full. */
  add(error: RowError): void {
    this.#errors.push(error);
    if (this.#errors.length === MAX_ERROR_COUNT) {
      throw this.#createReport(`Stopped after ${MAX_ERROR_COUNT} errors.`);
    }
  }

  assertEmpty(): void {
    const errorCount = this.#errors.length;
    if (errorCount > 0) {
      throw this.#createReport(`Found ${errorCount} ${errorCount === 1 ? "error" : "errors"}.`);
    }
  }

  #createReport(conclusion: string): Error {
    const lines = this.#errors
      .toSorted((left, right) => left.rowNumber - right.rowNumber)
      .map(
        ({ rowNumber, column, value, message }) =>
          `Row ${rowNumber}, column ${column}: ${quoteValue(value)} ${message}.`,
      );
    return new Error([...lines, `${conclusion} Nothing was imported.`].join("\n"));
  }
}

function quoteValue(value: RowError["value"]): string {
  if (value === null || value === undefined) return "a value";
  // A control character would garble the terminal.
  const text = formatCell(value).replaceAll(/\p{Cc}/gu, "\uFFFD");
  return text.length > MAX_VALUE_LENGTH ? `"${text.slice(0, MAX_VALUE_LENGTH)}…"` : `"${text}"`;
}
