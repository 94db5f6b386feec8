import { ADMIN } from "../../fakes/server/fake-database";
import fixture from "../../fixtures/phone-storage-v1.json";
import { CLOSET, createTestApp, GAUZE, GLOVES } from "../test-app";

// The fixture is what phones with format version 1 hold. Never regenerate it: when the format
// changes, keep these tests passing and add a fixture for the new version.
async function startAppFromFixture() {
  const app = createTestApp();
  for (const store of ["storage", "secureStore"] as const) {
    for (const [key, value] of Object.entries(fixture[store])) {
      app[store].values.set(key, JSON.stringify(value));
    }
  }
  await app.setNetworkType("none");
  await app.restart();
  return app;
}

test("restores the sign-in and finds every value readable", async () => {
  const app = await startAppFromFixture();

  expect(app.getAuthState()).toMatchObject({ status: "signedIn", user: ADMIN });
  expect(app.scope.unreadableKeys).toEqual([]);
});

test("opens the queued count and the draft", async () => {
  const app = await startAppFromFixture();

  expect(app.listSessions()).toMatchObject([
    { status: "queued", lines: [{ quantity: 4 }, { quantity: null }] },
    { status: "draft", lines: [{ quantity: 12 }, { quantity: null, addedByScan: true }] },
  ]);
});

test("uploads the queued count and the pending sequence", async () => {
  const app = await startAppFromFixture();
  await app.setNetworkType("wifi");

  await app.signIn(ADMIN);

  expect(app.server.database.counts).toMatchObject([
    { lines: [{ quantity: 4 }, { quantity: null }] },
  ]);
  expect(app.server.database.closetItems).toMatchObject([
    { catalogItem: GAUZE },
    { catalogItem: GLOVES },
  ]);
});

test("opens the unresolved order and the settings", async () => {
  const app = await startAppFromFixture();

  expect(app.scope.unresolvedOrders.store.getState().records).toMatchObject([
    { purchaseOrderNumber: "PO-118" },
  ]);
  expect(app.scope.settings.store.getState()).toEqual({ isWifiOnly: false });
});

test("opens the cached closets and catalog", async () => {
  const app = await startAppFromFixture();

  await app.startDownloads();

  expect(app.scope.closets.listClosets()).toMatchObject([{ id: CLOSET.id }]);
  expect(await app.scope.catalogCache.loadItems()).toEqual([GLOVES, GAUZE]);
});
