import type { CatalogItem, Closet, ClosetItem } from "@/api/generated/model";
import { assertStatus } from "@/data/counts/count-store";
import { type CountLine, type CountSession, getCountRows } from "@/domain/count-session";

export function buildDraft(
  id: string,
  closet: Pick<Closet, "id" | "name">,
  qrValidated: boolean,
): CountSession {
  return {
    id,
    closetId: closet.id,
    closetName: closet.name,
    status: "draft",
    qrValidated,
    startedAt: new Date().toISOString(),
    submittedAt: null,
    errorMessage: null,
    result: null,
    lines: [],
  };
}

/** Applies `changes` to the line of `catalogItem`, which is appended as uncounted if it is missing. */
export function upsertLine(
  draft: CountSession,
  catalogItem: CatalogItem,
  changes: Partial<CountLine>,
): CountSession {
  const lines = [...draft.lines];
  const index = lines.findIndex((line) => line.catalogItem.id === catalogItem.id);
  const existingLine = lines[index];
  if (existingLine) {
    lines[index] = { ...existingLine, ...changes };
  } else {
    const countedAt = new Date().toISOString();
    lines.push({ catalogItem, quantity: null, addedByScan: false, countedAt, ...changes });
  }
  return { ...draft, lines };
}

/** Adds an uncounted line for each closet item that the user did not edit. */
export function buildQueuedSession(
  draft: CountSession,
  closetItems: readonly ClosetItem[],
): CountSession {
  assertStatus(draft, "draft");
  if (draft.lines.every((line) => line.quantity === null)) {
    throw new Error(`Count session ${draft.id} has no counted line`);
  }

  const submittedAt = new Date().toISOString();
  const linesByItemId = new Map(draft.lines.map((line) => [line.catalogItem.id, line]));
  const lines = getCountRows(closetItems, draft).map(
    ({ catalogItem, addedByScan }) =>
      linesByItemId.get(catalogItem.id) ?? {
        catalogItem,
        quantity: null,
        addedByScan,
        countedAt: submittedAt,
      },
  );
  return { ...draft, status: "queued", submittedAt, lines };
}

export function buildReopenedDraft(id: string, failedSession: CountSession): CountSession {
  assertStatus(failedSession, "failed");
  return {
    ...failedSession,
    id,
    status: "draft",
    submittedAt: null,
    errorMessage: null,
    lines: failedSession.lines.filter((line) => line.quantity !== null || line.addedByScan),
  };
}
