import type { Cell, SheetRow } from "./sheet.ts";

/** Titles and report details may precede the header. */
export const HEADER_SEARCH_ROW_COUNT = 50;

export interface Header {
  rowIndex: number;
  cells: Cell[];
  missingColumns: string[];
}

/** "Item Number", "ITEM-NUMBER" and "itemNumber" all match item_number. */
export function matchesColumn(heading: Cell, column: string): boolean {
  return normalizeHeading(heading) === normalizeHeading(column);
}

/** Returns the first of the rows that lack the fewest required columns. */
export function findHeader(rows: SheetRow[], requiredColumns: string[]): Header {
  let header: Header = { rowIndex: 0, cells: [], missingColumns: requiredColumns };
  for (const [rowIndex, { cells }] of rows.slice(0, HEADER_SEARCH_ROW_COUNT).entries()) {
    const missingColumns = requiredColumns.filter(
      (column) => !cells.some((cell) => matchesColumn(cell, column)),
    );
    if (missingColumns.length < header.missingColumns.length) {
      header = { rowIndex, cells, missingColumns };
    }
  }
  return header;
}

/** Returns the first of the candidates whose header lacks the fewest columns. */
export function selectBestMatch<Candidate extends { header: Header }>(
  candidates: Candidate[],
): Candidate {
  return candidates.reduce((best, candidate) =>
    candidate.header.missingColumns.length < best.header.missingColumns.length ? candidate : best,
  );
}

function normalizeHeading(heading: Cell): string {
  return String(heading)
    .toLowerCase()
    .replaceAll(/[^\p{L}\p{N}]/gu, "");
}
