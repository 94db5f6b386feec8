import { getSaveStatus } from "@/data/counts/count-store";

import { CLOSET_ITEMS, flushPromises, GLOVES, startSignedInApp } from "../test-app";

async function startOfflineAppWithDraft(quantity: number) {
  const app = await startSignedInApp();
  await app.setNetworkType("none");
  const sessionId = await app.countGloves(quantity);
  const readSaveStatus = () => getSaveStatus(app.scope.counts.store.getState(), sessionId);
  return { app, sessionId, readSaveStatus };
}

test("reports an edit as saved only after its write has completed", async () => {
  const { app, readSaveStatus } = await startOfflineAppWithDraft(4);
  const releaseWrites = app.storage.delayWrites();
  await app.countGloves(5);
  const statusDuringWrite = readSaveStatus();

  releaseWrites();
  await flushPromises();

  expect([statusDuringWrite, readSaveStatus()]).toEqual(["saving", "saved"]);
});

test("does not report saved while a later edit is unwritten", async () => {
  const { app, readSaveStatus } = await startOfflineAppWithDraft(4);
  const releaseFirstWrite = app.storage.delayWrites();
  await app.countGloves(5);
  app.storage.delayWrites();
  await app.countGloves(6);

  releaseFirstWrite();
  await flushPromises();

  expect(readSaveStatus()).toBe("saving");
});

test("saves all edits made during a write with one more write", async () => {
  const { app } = await startOfflineAppWithDraft(4);
  const releaseWrites = app.storage.delayWrites();
  app.storage.writtenKeys.length = 0;

  for (const quantity of [1, 12, 123, 1234]) await app.countGloves(quantity);
  releaseWrites();
  await flushPromises();
  await app.restart();

  expect(app.storage.writtenKeys).toHaveLength(2);
  expect(app.listSessions()).toMatchObject([{ lines: [{ quantity: 1234 }] }]);
});

test("reports a failed write and keeps the edit on screen", async () => {
  const { app, readSaveStatus } = await startOfflineAppWithDraft(4);
  app.storage.capacity = 0;

  await app.countGloves(5);

  expect(readSaveStatus()).toBe("failed");
  expect(app.listSessions()).toMatchObject([{ lines: [{ quantity: 5 }] }]);
});

test("saves the edit of a failed write on retry", async () => {
  const { app, sessionId } = await startOfflineAppWithDraft(4);
  app.storage.capacity = 0;
  await app.countGloves(5);
  app.storage.capacity = Infinity;

  app.scope.countActions.retrySave(sessionId);
  await flushPromises();
  await app.restart();

  expect(app.listSessions()).toMatchObject([{ lines: [{ quantity: 5 }] }]);
});

test("shows a count as queued only after its write has completed", async () => {
  const { app, sessionId } = await startOfflineAppWithDraft(4);
  app.storage.delayWrites();

  void app.scope.countActions.submitDraft(sessionId, CLOSET_ITEMS);
  await flushPromises();

  expect(app.listSessions()).toMatchObject([{ status: "draft" }]);
});

test("keeps the draft when the submit cannot be written", async () => {
  const { app, sessionId } = await startOfflineAppWithDraft(4);
  app.storage.capacity = 0;

  await expect(app.scope.countActions.submitDraft(sessionId, CLOSET_ITEMS)).rejects.toThrow("full");

  expect(app.listSessions()).toMatchObject([{ status: "draft", lines: [{ quantity: 4 }] }]);
});

test("never overwrites a queued count with a draft write", async () => {
  const { app, sessionId } = await startOfflineAppWithDraft(4);
  const releaseWrites = app.storage.delayWrites();
  void app.scope.countActions.submitDraft(sessionId, CLOSET_ITEMS);
  await flushPromises();

  app.scope.countActions.setQuantity(sessionId, GLOVES, 5);
  releaseWrites();
  await flushPromises();
  await app.restart();

  expect(app.listSessions()).toMatchObject([{ status: "queued" }]);
});

test("queues a count again that was being uploaded when the app was killed", async () => {
  const app = await startSignedInApp();
  app.server.delayReplies("submitCount");
  await app.submitGloves(4);
  await app.setNetworkType("none");

  await app.restart();

  expect(app.listSessions()).toMatchObject([{ status: "queued" }]);
});
