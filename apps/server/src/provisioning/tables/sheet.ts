export const MAX_ROW_COUNT = 1_000_000;

/** Only a workbook has numbers and dates, which need no guess at a separator or an order. */
export type Cell = string | number | Date;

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

export function formatCell(cell: Cell): string {
  return cell instanceof Date ? cell.toISOString().slice(0, "YYYY-MM-DD".length) : String(cell);
}
