import { randomUUID } from "node:crypto";

import type { closetItems } from "../../db/schema/closets.ts";
import { type Change, type ImportRow, isInsertOrUpdate } from "./importer.ts";

export type ClosetItemRecord = typeof closetItems.$inferSelect;

interface ItemValues {
  item_number: string;
  par: number;
  max: number;
  sequence?: number | null;
}

interface MatchedRow extends ImportRow<ItemValues> {
  before: ClosetItemRecord | undefined;
}

/** Merges a file's rows for one closet. Only `overwrite` changes an item that the closet has had. */
export function mergeClosetItems(
  closetId: string,
  rows: ImportRow<ItemValues>[],
  storedItems: ClosetItemRecord[],
  overwrite: boolean,
): { changes: Change<ClosetItemRecord>[]; unappliedRowCount: number } {
  const itemsByNumber = new Map(storedItems.map((item) => [item.catalogItemId, item]));
  const matchedRows = rows
    .toSorted((left, right) => getSequence(left) - getSequence(right))
    .map((row) => ({ ...row, before: itemsByNumber.get(row.values.item_number) }));
  const appliedRows = overwrite ? matchedRows : matchedRows.filter((row) => !row.before);
  const getSortOrder = allocateSortOrders(appliedRows, storedItems);

  const changes = appliedRows.map(({ rowNumber, values, before }, index) => ({
    rowNumber,
    before,
    after: {
      id: before?.id ?? randomUUID(),
      closetId,
      catalogItemId: values.item_number,
      par: values.par,
      max: values.max,
      sortOrder: getSortOrder(index),
      active: true,
    },
  }));
  return {
    changes: changes.filter(isInsertOrUpdate),
    unappliedRowCount: overwrite ? 0 : matchedRows.filter(differsFromStoredItem).length,
  };
}

/** Rows without a sequence number come last, in row order. */
function getSequence(row: ImportRow<ItemValues>): number {
  return row.values.sequence ?? Number.MAX_SAFE_INTEGER;
}

/**
 * Returns a function from an index of `rows` to a sort order. The rows reuse the sort orders that
 * their items already have, then append, so an item that the file omits never moves.
 */
function allocateSortOrders(rows: MatchedRow[], storedItems: ClosetItemRecord[]) {
  const existingSortOrders = rows
    .flatMap(({ before }) => (before?.active ? before.sortOrder : []))
    .toSorted((left, right) => left - right);
  const nextSortOrder = Math.max(-1, ...storedItems.map((item) => item.sortOrder)) + 1;
  return (index: number) =>
    existingSortOrders[index] ?? nextSortOrder + index - existingSortOrders.length;
}

function differsFromStoredItem({ values, before }: MatchedRow): boolean {
  if (!before) return false;
  return !before.active || before.par !== values.par || before.max !== values.max;
}
