import { NetworkError } from "@/api/errors";

import { buildCloset, buildClosetItem } from "../../support/builders";
import { CLOSET, GAUZE, GLOVES, startSignedInApp, type TestApp } from "../test-app";

function buildAccountData(closetCount: number, itemsPerCloset: number) {
  const closets = Array.from({ length: closetCount }, (_, index) =>
    buildCloset({ id: `closet-${index}` }),
  );
  const closetItems = closets.flatMap(({ id }) =>
    Array.from({ length: itemsPerCloset }, (_, index) =>
      buildClosetItem({ closetId: id, catalogItemId: `ITEM-${index}` }),
    ),
  );
  return { closets, closetItems };
}

async function readItemsOffline(app: TestApp) {
  await app.setNetworkType("none");
  await app.restart();
  await app.startDownloads();
  return (await app.scope.queryClient.query(app.scope.closets.getItemsQuery(CLOSET.id))).items;
}

test("makes a closet that was never opened available offline after a restart", async () => {
  const app = await startSignedInApp();

  await app.startDownloads();

  expect(await readItemsOffline(app)).toMatchObject([
    { catalogItem: GLOVES },
    { catalogItem: GAUZE },
  ]);
});

test("downloads the closets' items on cellular too", async () => {
  const app = await startSignedInApp();
  await app.setNetworkType("cellular");

  await app.startDownloads();

  expect(await readItemsOffline(app)).toHaveLength(2);
});

test("downloads the closets' items before the catalog", async () => {
  const app = await startSignedInApp();

  await app.startDownloads();

  expect(app.server.requests).toEqual([
    "signIn",
    "listClosets",
    "listClosetItemBatch",
    "getCatalogVersion",
    "getCatalogPage",
  ]);
});

test("downloads 200 closets of 200 items in four requests", async () => {
  const app = await startSignedInApp(buildAccountData(200, 200));

  await app.startDownloads();

  expect(app.server.countRequests("listClosetItemBatch")).toBe(4);
});

test("asks for at most 10,000 items in a request", async () => {
  const app = await startSignedInApp(buildAccountData(6, 2_000));

  await app.startDownloads();

  expect(app.server.countRequests("listClosetItemBatch")).toBe(2);
});

test("downloads nothing again after a restart when nothing changed", async () => {
  const app = await startSignedInApp();
  await app.startDownloads();
  await app.restart();
  app.server.requests.length = 0;

  await app.startDownloads();

  expect(app.server.requests).toEqual(["listClosets", "getCatalogVersion"]);
});

test("downloads a closet's items again when they changed", async () => {
  const app = await startSignedInApp({ closetItems: [buildClosetItem({ par: 10 })] });
  await app.startDownloads();
  app.server.database.closetItems = [buildClosetItem({ par: 20 })];

  await app.refreshClosets();

  expect(await readItemsOffline(app)).toMatchObject([{ par: 20 }]);
});

test("repeats a failed download after 30 seconds", async () => {
  const app = await startSignedInApp();
  app.server.failNextRequest("listClosetItemBatch", new NetworkError("Timeout"));
  await app.startDownloads();

  await jest.advanceTimersByTimeAsync(30_000);

  expect(await readItemsOffline(app)).toHaveLength(2);
});

test("downloads items again that it could not store", async () => {
  const app = await startSignedInApp();
  app.storage.capacity = 0;
  await app.startDownloads();
  app.storage.capacity = Infinity;

  await app.refreshClosets();

  expect(await readItemsOffline(app)).toHaveLength(2);
});
