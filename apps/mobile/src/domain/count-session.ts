import type { CatalogItem, ClosetItem, SubmitCountResult } from "@/api/generated/model";

export type CountSessionStatus = "draft" | "queued" | "submitting" | "submitted" | "failed";

export interface CountLine {
  catalogItem: CatalogItem;
  /** `null` is uncounted, which differs from a count of 0. */
  quantity: number | null;
  addedByScan: boolean;
  countedAt: string;
}

export interface CountSession {
  id: string;
  closetId: string;
  closetName: string;
  status: CountSessionStatus;
  qrValidated: boolean;
  startedAt: string;
  submittedAt: string | null;
  errorMessage: string | null;
  result: SubmitCountResult | null;
  /**
   * A draft holds only the lines that the user edited or added, in the order of their first edit.
   * A submitted count holds every line.
   */
  lines: CountLine[];
}

export interface CountRow {
  catalogItem: CatalogItem;
  /** `null` when the item was added to this count only, or was unlinked after it was counted. */
  closetItem: ClosetItem | null;
  addedByScan: boolean;
}

export function isPendingUpload(session: Pick<CountSession, "status">): boolean {
  return session.status === "queued" || session.status === "submitting";
}

export function getCountedLineCount(lines: readonly Pick<CountLine, "quantity">[]): number {
  return lines.filter((line) => line.quantity !== null).length;
}

/** Returns `closetItems` in their given sequence, then the lines that have no closet item. */
export function getCountRows(
  closetItems: readonly ClosetItem[],
  session: { lines: readonly Pick<CountLine, "catalogItem" | "addedByScan">[] },
): CountRow[] {
  const linkedItemIds = new Set(closetItems.map((item) => item.catalogItemId));
  const addedItemIds = new Set(
    session.lines.filter((line) => line.addedByScan).map((line) => line.catalogItem.id),
  );

  const linkedRows = closetItems.map((closetItem) => ({
    catalogItem: closetItem.catalogItem,
    closetItem,
    addedByScan: addedItemIds.has(closetItem.catalogItemId),
  }));
  const unlinkedRows = session.lines
    .filter((line) => !linkedItemIds.has(line.catalogItem.id))
    .map(({ catalogItem, addedByScan }) => ({ catalogItem, closetItem: null, addedByScan }));

  return [...linkedRows, ...unlinkedRows];
}
