import { type Cell, isBlank, type SheetRow } from "../sheet.ts";
import type { Part } from "./archive.ts";
import { convertPlainNumber, type NumberConverter } from "./number-formats.ts";
import { StringCollector } from "./strings.ts";
import { type Attributes, visitElements } from "./xml-visitor.ts";

interface WorkbookTables {
  sharedStrings: string[];
  numberConverters: NumberConverter[];
}

interface CellElement {
  /** `r` is the reference, such as B7, `t` the type and `s` the style index. */
  attributes: Attributes;
  value?: string;
  hasFormula?: boolean;
}

const COLUMN_LETTERS_PATTERN = /^[A-Z]{1,3}/;
const ALPHABET = "ABCDEFGHIJKLMNOPQRSTUVWXYZ";

export async function parseWorksheet(part: Part, tables: WorkbookTables): Promise<SheetRow[]> {
  const rows: SheetRow[] = [];
  const inlineString = new StringCollector();
  let row: SheetRow = { rowNumber: 0, cells: [] };
  let cell: CellElement = { attributes: {} };

  await visitElements(part, {
    onOpen(name, getAttributes) {
      if (name === "c") cell = { attributes: getAttributes() };
      if (name === "row")
        row = { rowNumber: Number(getAttributes().r ?? row.rowNumber + 1), cells: [] };
    },
    onClose(name, text) {
      if (name === "v") cell.value = text;
      else if (name === "f") cell.hasFormula = true;
      else if (name === "is") cell.value = inlineString.takeString();
      else if (name === "c") appendCell(row.cells, cell, tables);
      else if (name === "row") rows.push(row);
      else inlineString.addElement(name, text);
    },
  });
  return rows.filter(({ cells }) => !cells.every(isBlank));
}

/** A worksheet omits empty cells, and may omit the reference of a cell that follows another. */
function appendCell(cells: Cell[], element: CellElement, tables: WorkbookTables): void {
  const [letters = ""] = COLUMN_LETTERS_PATTERN.exec(element.attributes.r ?? "") ?? [];
  let columnNumber = 0;
  for (const letter of letters)
    columnNumber = columnNumber * ALPHABET.length + ALPHABET.indexOf(letter) + 1;

  while (cells.length < columnNumber - 1) cells.push("");
  cells.push(convertCell(element, tables));
}

/** Never reads an error or a formula without a result as a blank, which would clear a stored value. */
function convertCell({ attributes, value, hasFormula }: CellElement, tables: WorkbookTables): Cell {
  const { t: type = "n", s: styleIndex = "0" } = attributes;
  const isEmptyText = type === "str" && value === "";
  if (!value) return hasFormula && !isEmptyText ? "#UNCALCULATED!" : "";

  switch (type) {
    case "n":
      return (tables.numberConverters[Number(styleIndex)] ?? convertPlainNumber)(Number(value));
    case "s":
      return tables.sharedStrings[Number(value)] ?? "#REF!";
    case "b":
      return String(value === "1" || value === "true");
    default:
      return value;
  }
}
