import type { AxiosResponse } from "axios";

import type { Api, ApiContext } from "@/api/api";
import { hasErrorStatus, NetworkError } from "@/api/errors";
import type {
  AuthSession,
  CatalogItem,
  CatalogVersion,
  ClosetItem,
  ClosetList,
  Order,
  SubmitCountResult,
} from "@/api/generated/model";
import { createHttpClient } from "@/api/http-client";

export function createHttpApi(baseUrl: string, context?: ApiContext): Api {
  const client = createHttpClient(baseUrl, context);

  /** A captive portal can also respond with status 200 and JSON, but not with the route's fields. */
  function rejectNonApiResponse({ config, status }: AxiosResponse<unknown>): never {
    context?.setServerReachable(false);
    throw new NetworkError(`Response to ${config.url} with status ${status} is not from the API`);
  }

  function readBody<Body>(response: AxiosResponse<Body>, requiredField: keyof Body): Body {
    if (response.data[requiredField] === undefined) rejectNonApiResponse(response);
    return response.data;
  }

  function assertNoContent(response: AxiosResponse<unknown>): void {
    if (response.status !== 204) rejectNonApiResponse(response);
  }

  async function getList<List extends { items: unknown[] }>(path: string, params?: object) {
    return readBody(await client.get<List>(path, { params }), "items");
  }

  async function getItems<Item>(path: string, params?: object): Promise<Item[]> {
    return (await getList<{ items: Item[] }>(path, params)).items;
  }

  return {
    async signIn(request) {
      return readBody(await client.post<AuthSession>("/auth/login", request), "accessToken");
    },
    async signOut(refreshToken) {
      assertNoContent(await client.post("/auth/logout", { refreshToken }));
    },
    async setPassword(request) {
      assertNoContent(await client.post("/auth/password", request));
    },

    async listClosets(cachedList) {
      const params = { knownVersion: cachedList?.version };
      const response = await client.get<ClosetList>("/closets", { params });
      return cachedList && response.status === 204 ? cachedList : readBody(response, "items");
    },
    listClosetItems: (closetId) => getList(`/closets/${closetId}/items`),
    listClosetItemBatch: (ids) => getItems("/closet-items", { closetIds: ids.join(",") }),
    async saveSequence(closetId, closetItemIds) {
      assertNoContent(await client.put(`/closets/${closetId}/sequence`, { closetItemIds }));
    },
    async linkItem(closetId, request) {
      return readBody(await client.post<ClosetItem>(`/closets/${closetId}/items`, request), "id");
    },
    async updateParLevels(closetItemId, levels) {
      return readBody(await client.put<ClosetItem>(`/closet-items/${closetItemId}`, levels), "id");
    },
    async unlinkItem(closetItemId) {
      assertNoContent(await client.delete(`/closet-items/${closetItemId}`));
    },

    async submitCount(request) {
      const response = await client.post<SubmitCountResult>("/sessions", request, {
        headers: { "Content-Type": "application/json" },
        // Runs again when the request is repeated after a token refresh.
        transformRequest: () => JSON.stringify({ ...request, sentAt: new Date().toISOString() }),
      });
      return readBody(response, "nextDueDate");
    },
    listCounts: (closetId, cursor) => getList(`/closets/${closetId}/sessions`, { cursor }),
    listItemHistory: (closetId) => getItems(`/closets/${closetId}/item-history`),

    async findCatalogItem(code) {
      // URL parsers remove these two path segments, even when they are percent-encoded.
      if (code === "." || code === "..") return null;
      try {
        const path = `/catalog/barcode/${encodeURIComponent(code)}`;
        return readBody(await client.get<CatalogItem>(path), "id");
      } catch (error) {
        // A 400 means that no item can have this code.
        if (hasErrorStatus(error, 404) || hasErrorStatus(error, 400)) return null;
        throw error;
      }
    },
    searchCatalog: (query) => getList("/catalog", { q: query }),
    async getCatalogVersion() {
      return readBody(await client.get<CatalogVersion>("/catalog/version"), "itemCount");
    },
    getCatalogPage: (cursor) => getList("/catalog/pages", { cursor }),

    async placeOrder(request) {
      return readBody(await client.post<Order>("/orders", request), "lines");
    },
    async getOrder(orderId) {
      return readBody(await client.get<Order>(`/orders/${orderId}`), "lines");
    },
    listOrders: (closetId, cursor) => getList("/orders", { closetId, cursor }),
    listOrderedItems: (closetId) => getItems(`/closets/${closetId}/ordered-items`),
  };
}
