import type { Api, ApiContext } from "@/api/api";
import { hasErrorStatus, NetworkError } from "@/api/errors";
import { createTokenRefresher } from "@/api/token-refresher";
import type { Network } from "@/services/network";

import { createFakeAuth } from "./auth-routes";
import { createCatalogRoutes } from "./catalog-routes";
import { createClosetRoutes } from "./closet-routes";
import { createCountRoutes } from "./count-routes";
import { createFakeDatabase, type FakeDatabase } from "./fake-database";
import { createFakeTransport, type Operation } from "./fake-transport";
import { createOrderRoutes } from "./order-routes";

type UserOperation = Exclude<keyof Api, "signIn" | "signOut" | "setPassword">;
type Results = { [Name in UserOperation]: Awaited<ReturnType<Api[Name]>> };
type UserRoutes = {
  [Name in UserOperation]: (...args: Parameters<Api[Name]>) => Promise<Results[Name]>;
};

export type FakeServer = ReturnType<typeof createFakeServer>;

/** An in-memory Parline server behind the `Api` interface. */
export function createFakeServer(initialData: Partial<FakeDatabase> = {}) {
  const database = createFakeDatabase(initialData);
  const auth = createFakeAuth(database);
  const transport = createFakeTransport();

  function getUserRoutes(accessToken: string): UserRoutes {
    const user = auth.authenticateUser(accessToken);
    return {
      ...createClosetRoutes(database, user),
      ...createCountRoutes(database, user),
      ...createCatalogRoutes(database),
      ...createOrderRoutes(database, user),
    };
  }

  function createApi(network: Pick<Network, "getType">, context?: ApiContext): Api {
    async function sendRequest<Result>(operation: Operation, handleRequest: () => Promise<Result>) {
      try {
        if ((await network.getType()) === "none")
          throw new NetworkError("The phone has no network");
        const result = await transport.sendRequest(operation, handleRequest);
        context?.setServerReachable(true);
        return result;
      } catch (error) {
        context?.setServerReachable(!(error instanceof NetworkError));
        throw error;
      }
    }

    const getAccessToken = () => context?.tokenStore.getTokens().accessToken ?? "";
    const replaceAccessToken =
      context &&
      createTokenRefresher(context.tokenStore, (refreshToken) =>
        sendRequest("refreshAuthSession", () => auth.refreshAuthSession(refreshToken)),
      );

    function createUserMethod<Name extends UserOperation>(operation: Name) {
      return async (...args: Parameters<Api[Name]>): Promise<Results[Name]> => {
        const sendWithToken = (token: string) =>
          sendRequest<Results[Name]>(operation, () => getUserRoutes(token)[operation](...args));
        const accessToken = getAccessToken();
        try {
          return await sendWithToken(accessToken);
        } catch (error) {
          if (!hasErrorStatus(error, 401)) throw error;
          await replaceAccessToken?.(accessToken);
          return await sendWithToken(getAccessToken());
        }
      };
    }

    return {
      signIn: (request) => sendRequest("signIn", () => auth.routes.signIn(request)),
      signOut: (token) => sendRequest("signOut", () => auth.routes.signOut(token)),
      setPassword: (request) => sendRequest("setPassword", () => auth.routes.setPassword(request)),
      listClosets: createUserMethod("listClosets"),
      listClosetItems: createUserMethod("listClosetItems"),
      listClosetItemBatch: createUserMethod("listClosetItemBatch"),
      saveSequence: createUserMethod("saveSequence"),
      linkItem: createUserMethod("linkItem"),
      updateParLevels: createUserMethod("updateParLevels"),
      unlinkItem: createUserMethod("unlinkItem"),
      submitCount: createUserMethod("submitCount"),
      listCounts: createUserMethod("listCounts"),
      listItemHistory: createUserMethod("listItemHistory"),
      findCatalogItem: createUserMethod("findCatalogItem"),
      searchCatalog: createUserMethod("searchCatalog"),
      getCatalogVersion: createUserMethod("getCatalogVersion"),
      getCatalogPage: createUserMethod("getCatalogPage"),
      placeOrder: createUserMethod("placeOrder"),
      getOrder: createUserMethod("getOrder"),
      listOrders: createUserMethod("listOrders"),
      listOrderedItems: createUserMethod("listOrderedItems"),
    };
  }

  const { expireAccessTokens, revokeAllTokens } = auth;
  return { database, createApi, expireAccessTokens, revokeAllTokens, ...transport.controls };
}
