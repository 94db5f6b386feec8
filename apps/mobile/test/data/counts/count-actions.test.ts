import { ApiError } from "@/api/errors";
import { DraftExistsError } from "@/data/counts/count-actions";

import { buildCatalogItem } from "../../support/builders";
import { CLOSET, CLOSET_ITEMS, flushPromises, GAUZE, GLOVES, startSignedInApp } from "../test-app";

async function startAppWithFailedCount(quantity: number) {
  const app = await startSignedInApp();
  app.server.failNextRequest(
    "submitCount",
    new ApiError(404, "not_found", "Closet not on your account"),
  );
  return { app, failedSessionId: await app.submitGloves(quantity) };
}

describe("drafts", () => {
  test("starts a draft with nothing prefilled", async () => {
    const app = await startSignedInApp();

    const draft = app.scope.countActions.startDraft(CLOSET, false);

    expect(draft).toMatchObject({ closetId: CLOSET.id, status: "draft", lines: [] });
  });

  test("resumes the closet's draft instead of starting a second one", async () => {
    const app = await startSignedInApp();
    const sessionId = await app.countGloves(4);

    app.scope.countActions.startDraft(CLOSET, false);

    expect(app.listSessions()).toMatchObject([{ id: sessionId, lines: [{ quantity: 4 }] }]);
  });

  test.each([
    [true, false],
    [false, true],
  ])(
    "records a QR scan (at the start: %s, on resuming: %s)",
    async (isScannedFirst, isScannedLater) => {
      const app = await startSignedInApp();
      app.scope.countActions.startDraft(CLOSET, isScannedFirst);

      const draft = app.scope.countActions.startDraft(CLOSET, isScannedLater);

      expect(draft.qrValidated).toBe(true);
    },
  );

  test("refreshes the closets without waiting for the response", async () => {
    const app = await startSignedInApp();
    app.server.delayReplies("listClosets");

    await app.countGloves(4);

    expect(app.server.requests).toContain("listClosets");
    expect(app.listSessions()).toHaveLength(1);
  });

  test.each([0, null])("keeps the quantity %s across a restart", async (quantity) => {
    const app = await startSignedInApp();
    await app.countGloves(quantity);

    await app.restart();

    expect(app.listSessions()).toMatchObject([{ lines: [{ quantity }] }]);
  });

  test("keeps an added item's details and its addedByScan flag when it is counted", async () => {
    const app = await startSignedInApp();
    const dressing = buildCatalogItem({ id: "WND-2207", description: "Hydrocolloid dressing" });
    const { id } = app.scope.countActions.startDraft(CLOSET, false);

    app.scope.countActions.addLine(id, dressing, true);
    app.scope.countActions.setQuantity(id, dressing, 7);

    expect(app.listSessions()).toMatchObject([
      { lines: [{ catalogItem: dressing, quantity: 7, addedByScan: true }] },
    ]);
  });

  test("keeps the quantity of an item that is added again", async () => {
    const app = await startSignedInApp();
    const sessionId = await app.countGloves(4);

    app.scope.countActions.addLine(sessionId, GLOVES, true);

    expect(app.listSessions()).toMatchObject([{ lines: [{ quantity: 4 }] }]);
  });

  test("keeps a counted line when a refresh shows that its item was unlinked", async () => {
    const app = await startSignedInApp();
    await app.startDownloads();
    await app.countGloves(4);
    app.server.database.closetItems = [];

    await app.refreshClosets();

    expect(app.listSessions()).toMatchObject([{ lines: [{ catalogItem: GLOVES, quantity: 4 }] }]);
  });

  test("deletes a draft whose last edit is still being written", async () => {
    const app = await startSignedInApp();
    const sessionId = await app.countGloves(4);
    app.scope.countActions.setQuantity(sessionId, GLOVES, 5);

    await app.scope.countActions.deleteDraft(sessionId);
    await app.restart();

    expect(app.listSessions()).toEqual([]);
  });

  test("refuses to delete a count that is not a draft", async () => {
    const { app, failedSessionId } = await startAppWithFailedCount(4);

    await expect(app.scope.countActions.deleteDraft(failedSessionId)).rejects.toThrow(
      'expected "draft"',
    );
  });
});

describe("submit", () => {
  test("sends the uncounted items of a partial count as null", async () => {
    const app = await startSignedInApp();

    await app.submitGloves(4);

    expect(app.server.database.counts[0]?.lines).toMatchObject([
      { catalogItemId: GLOVES.id, quantity: 4 },
      { catalogItemId: GAUZE.id, quantity: null },
    ]);
  });

  test("refuses a count with no counted line", async () => {
    const app = await startSignedInApp();
    const sessionId = await app.countGloves(null);

    await expect(app.scope.countActions.submitDraft(sessionId, CLOSET_ITEMS)).rejects.toThrow(
      "no counted line",
    );
  });

  test("ignores an edit of a queued count", async () => {
    const app = await startSignedInApp();
    await app.setNetworkType("none");
    const sessionId = await app.submitGloves(4);

    app.scope.countActions.setQuantity(sessionId, GLOVES, 9);

    expect(app.listSessions()[0]?.lines[0]?.quantity).toBe(4);
  });
});

describe("failed counts", () => {
  test("uploads a retried count under its original id", async () => {
    const { app, failedSessionId } = await startAppWithFailedCount(4);

    await app.scope.countActions.retryUpload(failedSessionId);
    await flushPromises();

    expect(app.listSessions()).toMatchObject([
      { id: failedSessionId, status: "submitted", errorMessage: null },
    ]);
  });

  test("reopens a count as a draft with a new id and the same quantities", async () => {
    const { app, failedSessionId } = await startAppWithFailedCount(4);

    const draft = await app.scope.countActions.reopenAsDraft(failedSessionId);

    expect(draft.id).not.toBe(failedSessionId);
    expect(app.listSessions()).toMatchObject([
      { id: draft.id, status: "draft", lines: [{ quantity: 4 }] },
    ]);
  });

  test("stores a reopened and edited count only once", async () => {
    const { app, failedSessionId } = await startAppWithFailedCount(4);
    await app.scope.countActions.reopenAsDraft(failedSessionId);
    await app.countGloves(5);

    await app.restart();

    expect(app.listSessions()).toMatchObject([{ status: "draft", lines: [{ quantity: 5 }] }]);
  });

  test("refuses to reopen a count while its closet has a draft", async () => {
    const { app, failedSessionId } = await startAppWithFailedCount(4);
    await app.countGloves(9);

    await expect(app.scope.countActions.reopenAsDraft(failedSessionId)).rejects.toThrow(
      DraftExistsError,
    );
  });
});
