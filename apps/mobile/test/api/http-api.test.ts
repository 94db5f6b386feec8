import type { Api } from "@/api/api";

import { sendJson } from "./local-server";
import { COUNT_REQUEST, setUpApi } from "./set-up-api";

type Route = [method: string, url: string, sendRequest: (api: Api) => Promise<unknown>];

const CREDENTIALS = { email: "counter@lakeside.example", password: "correct-password" };
const LEVELS = { par: 10, max: 30 };

test.each<Route>([
  ["POST", "/auth/login", (api) => api.signIn(CREDENTIALS)],
  ["GET", "/closets", (api) => api.listClosets()],
  ["GET", "/closets/c1/items", (api) => api.listClosetItems("c1")],
  ["GET", "/closet-items?closetIds=c1,c2", (api) => api.listClosetItemBatch(["c1", "c2"])],
  ["POST", "/closets/c1/items", (api) => api.linkItem("c1", { catalogItemId: "A", ...LEVELS })],
  ["PUT", "/closet-items/i1", (api) => api.updateParLevels("i1", LEVELS)],
  ["POST", "/sessions", (api) => api.submitCount(COUNT_REQUEST)],
  ["GET", "/closets/c1/sessions?cursor=s9", (api) => api.listCounts("c1", "s9")],
  ["GET", "/closets/c1/item-history", (api) => api.listItemHistory("c1")],
  ["GET", "/catalog/barcode/%2BH123%2F%24%24%3F", (api) => api.findCatalogItem("+H123/$$?")],
  ["GET", "/catalog?q=4%264+gauze", (api) => api.searchCatalog("4&4 gauze")],
  ["GET", "/catalog/version", (api) => api.getCatalogVersion()],
  ["GET", "/catalog/pages?cursor=A", (api) => api.getCatalogPage("A")],
  ["POST", "/orders", (api) => api.placeOrder({ orderId: "o1", closetId: "c1", lines: [] })],
  ["GET", "/orders/o1", (api) => api.getOrder("o1")],
  ["GET", "/orders?closetId=c1&cursor=o9", (api) => api.listOrders("c1", "o9")],
  ["GET", "/closets/c1/ordered-items", (api) => api.listOrderedItems("c1")],
])("sends %s %s", async (method, url, sendRequest) => {
  const body = { accessToken: "a", id: "a", items: [], itemCount: 0, lines: [], nextDueDate: "" };
  const { api, server } = await setUpApi((_, response) => sendJson(response, 200, body));

  await sendRequest(api);

  expect(server.requests).toMatchObject([{ method, url }]);
});

test.each<Route>([
  ["POST", "/auth/logout", (api) => api.signOut("old-refresh")],
  ["POST", "/auth/password", (api) => api.setPassword({ ...CREDENTIALS, invitationCode: "7K3M" })],
  ["PUT", "/closets/c1/sequence", (api) => api.saveSequence("c1", ["i2", "i1"])],
  ["DELETE", "/closet-items/i1", (api) => api.unlinkItem("i1")],
])("sends %s %s and accepts its empty response", async (method, url, sendRequest) => {
  const { api, server } = await setUpApi((_, response) => sendJson(response, 204));

  await sendRequest(api);

  expect(server.requests).toMatchObject([{ method, url }]);
});

test("keeps the cached closet list when its version is current", async () => {
  const { api, server } = await setUpApi((_, response) => sendJson(response, 204));
  const cachedList = { items: [], version: "v7" };

  const list = await api.listClosets(cachedList);

  expect(server.requests).toMatchObject([{ url: "/closets?knownVersion=v7" }]);
  expect(list).toBe(cachedList);
});

test("resolves to null for a barcode that the server does not know", async () => {
  const { api } = await setUpApi((_, response) =>
    sendJson(response, 404, { code: "not_found", message: "Item not in catalog" }),
  );

  await expect(api.findCatalogItem("050000463916")).resolves.toBeNull();
});

test("finds no item for a code that is a relative path segment", async () => {
  const { api } = await setUpApi((_, response) => sendJson(response, 200, { items: [] }));

  await expect(api.findCatalogItem("..")).resolves.toBeNull();
});
