export const MAX_ROW_COUNT = 1_000_000;

/** A number comes only from a workbook, whose numbers have no ambiguous separators. */
export type Cell = string | number;

export interface SheetRow {
  /** The number that a spreadsheet shows for this row, from 1. */
  rowNumber: number;
  cells: Cell[];
}

export interface Sheet {
  name: string;
  /** Omits blank rows. */
  rows: SheetRow[];
}

export function isBlank(cell: Cell): boolean {
  return typeof cell === "string" && cell.trim() === "";
}
