import type { CatalogItem, Closet, ClosetItem } from "@/api/generated/model";
import { type CountStore, findDraft, findSession } from "@/data/counts/count-store";
import {
  buildDraft,
  buildQueuedSession,
  buildReopenedDraft,
  upsertLine,
} from "@/data/counts/count-transitions";
import type { CountLine, CountSession } from "@/domain/count-session";

/** A failed count cannot be reopened while its closet has another draft. */
export class DraftExistsError extends Error {
  override readonly name = "DraftExistsError";
}

interface CountActionDependencies {
  counts: CountStore;
  generateUuid: () => string;
  uploadPending: () => Promise<void>;
  refreshClosets: () => Promise<void>;
}

export type CountActions = ReturnType<typeof createCountActions>;

/** The actions that return a promise reject, and change nothing, if their write fails. */
export function createCountActions({
  counts,
  generateUuid,
  uploadPending,
  refreshClosets,
}: CountActionDependencies) {
  /** Returns the closet's draft, which is created if there is none. */
  function startDraft(closet: Pick<Closet, "id" | "name">, qrValidated: boolean): CountSession {
    // The refreshed list shows whether a colleague has counted the closet meanwhile.
    void refreshClosets();

    const existingDraft = findDraft(counts.store.getState(), closet.id);
    if (!existingDraft) {
      const draft = buildDraft(generateUuid(), closet, qrValidated);
      counts.addSession(draft);
      return draft;
    }
    if (qrValidated) counts.updateSession({ ...existingDraft, qrValidated });
    return counts.getSession(existingDraft.id);
  }

  function editLine(
    sessionId: string,
    catalogItem: CatalogItem,
    changes: Partial<CountLine>,
  ): void {
    const session = findSession(counts.store.getState(), sessionId);
    // A tap can still arrive while the screen of a submitted or deleted draft is closing.
    if (session?.status === "draft")
      counts.updateSession(upsertLine(session, catalogItem, changes));
  }

  function setQuantity(sessionId: string, catalogItem: CatalogItem, quantity: number | null): void {
    editLine(sessionId, catalogItem, { quantity, countedAt: new Date().toISOString() });
  }

  /** Adds an uncounted line. An existing line keeps its quantity. */
  function addLine(sessionId: string, catalogItem: CatalogItem, addedByScan: boolean): void {
    editLine(sessionId, catalogItem, { addedByScan });
  }

  function retrySave(sessionId: string): void {
    counts.updateSession(counts.getSession(sessionId));
  }

  /** Resolves when the queued count is stored, without waiting for its upload. */
  async function submitDraft(sessionId: string, closetItems: readonly ClosetItem[]): Promise<void> {
    await counts.commitSession(sessionId, (draft) => buildQueuedSession(draft, closetItems));
    void uploadPending();
  }

  /** Queues a failed count again, and ends the backoff of a pending one. */
  async function retryUpload(sessionId: string): Promise<void> {
    await counts.commitSession(sessionId, (session) =>
      session.status === "failed" ? { ...session, status: "queued", errorMessage: null } : session,
    );
    void uploadPending();
  }

  /** Replaces a failed count with a draft that has a new id, and returns the draft. */
  function reopenAsDraft(sessionId: string): Promise<CountSession> {
    return counts.commitSession(sessionId, (session) => {
      if (findDraft(counts.store.getState(), session.closetId)) {
        throw new DraftExistsError(`closetId ${session.closetId} already has a draft`);
      }
      return buildReopenedDraft(generateUuid(), session);
    });
  }

  function deleteDraft(sessionId: string): Promise<void> {
    return counts.removeSession(sessionId, "draft");
  }

  function deleteDraftIfEmpty(sessionId: string): void {
    const session = findSession(counts.store.getState(), sessionId);
    // A failure loses nothing: the empty draft stays listed and can be deleted from there.
    if (session?.lines.length === 0) deleteDraft(sessionId).catch(() => {});
  }

  return {
    startDraft,
    setQuantity,
    addLine,
    retrySave,
    submitDraft,
    retryUpload,
    reopenAsDraft,
    deleteDraft,
    deleteDraftIfEmpty,
  };
}
