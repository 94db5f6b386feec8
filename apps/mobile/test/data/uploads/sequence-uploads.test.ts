import { buildClosetItem } from "../../support/builders";
import { CLOSET, flushPromises, startSignedInApp } from "../test-app";

async function startAppWithItems(closetItemIds: string[]) {
  const app = await startSignedInApp({
    closetItems: closetItemIds.map((id) => buildClosetItem({ id, catalogItemId: id })),
  });

  async function saveSequence(sequence: string[]): Promise<void> {
    await app.scope.sequences.saveRecord({ closetId: CLOSET.id, closetItemIds: sequence });
    void app.scope.uploadQueue.uploadPending();
    await flushPromises();
  }

  const getServerSequence = () => app.server.database.closetItems.map(({ id }) => id);
  return { app, saveSequence, getServerSequence };
}

test("uploads a sequence that was saved offline before a restart", async () => {
  const { app, saveSequence, getServerSequence } = await startAppWithItems(["a", "b", "c"]);
  await app.setNetworkType("none");
  await saveSequence(["c", "a", "b"]);
  await app.restart();

  await app.setNetworkType("wifi");

  expect(getServerSequence()).toEqual(["c", "a", "b"]);
});

test("uploads a sequence that was saved during the previous one's upload", async () => {
  const { app, saveSequence, getServerSequence } = await startAppWithItems(["a", "b", "c"]);
  const releaseReplies = app.server.delayReplies("saveSequence");
  await saveSequence(["c", "a", "b"]);
  await saveSequence(["b", "c", "a"]);

  releaseReplies();
  await flushPromises();

  expect(getServerSequence()).toEqual(["b", "c", "a"]);
});

test("does not send an uploaded sequence again after a restart", async () => {
  const { app, saveSequence } = await startAppWithItems(["a", "b"]);
  await saveSequence(["b", "a"]);

  await app.restart();

  expect(app.server.countRequests("saveSequence")).toBe(1);
});

test("discards the sequence of a closet that was removed", async () => {
  const { app, saveSequence } = await startAppWithItems(["a", "b"]);
  app.server.database.closets = [];

  await saveSequence(["b", "a"]);

  expect(app.scope.sequences.store.getState().records).toEqual([]);
});
