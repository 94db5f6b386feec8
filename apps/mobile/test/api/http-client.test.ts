import { ApiError, NetworkError } from "@/api/errors";

import { createDeferred } from "../fakes/deferred";
import { type RequestHandler, sendJson } from "./local-server";
import { COUNT_REQUEST, setUpApi } from "./set-up-api";

const UNAUTHORIZED = { code: "unauthorized", message: "Sign in again" };
const NEW_TOKENS = { accessToken: "new-access", refreshToken: "new-refresh" };
const SUCCESS_BODY = { items: [], nextDueDate: "2027-01-26" };

/** Accepts only "new-access", and passes the refresh request to `handleRefresh`. */
function requireRefresh(
  handleRefresh: RequestHandler = (_, response) => sendJson(response, 200, NEW_TOKENS),
): RequestHandler {
  return (request, response) => {
    if (request.url === "/auth/refresh") handleRefresh(request, response);
    else if (request.authorization === "Bearer new-access") sendJson(response, 200, SUCCESS_BODY);
    else sendJson(response, 401, UNAUTHORIZED);
  };
}

// Sockets need the real microtask and immediate queues.
jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] });

describe("errors", () => {
  test("rejects with the status, code and message of an API error", async () => {
    const body = { code: "forbidden", message: "Your role cannot do this" };
    const { api } = await setUpApi((_, response) => sendJson(response, 403, body));

    const request = api.unlinkItem("closet-item-1");

    await expect(request).rejects.toThrow(ApiError);
    await expect(request).rejects.toMatchObject({ status: 403, ...body });
  });

  test.each([200, 302, 401, 403, 404, 502, 511])(
    "treats a captive portal's page with status %i as a network error",
    async (status) => {
      const { api } = await setUpApi((_, response) =>
        response.writeHead(status).end("<html>Guest Wi-Fi</html>"),
      );

      await expect(api.submitCount(COUNT_REQUEST)).rejects.toThrow(NetworkError);
    },
  );

  test.each([200, 403])(
    "treats a captive portal's JSON with status %i as a network error",
    async (status) => {
      const { api } = await setUpApi((_, response) =>
        sendJson(response, status, { code: "portal", message: "Log in" }),
      );

      await expect(api.submitCount(COUNT_REQUEST)).rejects.toThrow(NetworkError);
    },
  );

  test("does not take a captive portal's JSON for an empty response", async () => {
    const { api } = await setUpApi((_, response) => sendJson(response, 200, { captive: true }));

    await expect(api.saveSequence("closet-1", [])).rejects.toThrow(NetworkError);
  });

  test("treats a reset connection as a network error", async () => {
    const { api } = await setUpApi((_, response) => response.destroy());

    await expect(api.listClosets()).rejects.toThrow(NetworkError);
  });

  test("times out after 15 seconds", async () => {
    const requestArrival = createDeferred();
    const { api } = await setUpApi(requestArrival.resolve);
    const request = api.listClosets();
    await requestArrival.promise;

    jest.advanceTimersByTime(15_000);

    await expect(request).rejects.toThrow(NetworkError);
  });
});

describe("reachability", () => {
  test("reports the server as unreachable after a network error", async () => {
    const { api, setServerReachable } = await setUpApi((_, response) => response.destroy());

    await Promise.allSettled([api.listClosets()]);

    expect(setServerReachable).toHaveBeenLastCalledWith(false);
  });

  test("reports the server as reachable after an API error", async () => {
    const { api, setServerReachable } = await setUpApi((_, response) =>
      sendJson(response, 500, { code: "internal_error", message: "Internal error" }),
    );

    await Promise.allSettled([api.listClosets()]);

    expect(setServerReachable).toHaveBeenLastCalledWith(true);
  });
});

describe("token refresh", () => {
  test("refreshes the token after a 401 and repeats the request", async () => {
    const { api, server } = await setUpApi(requireRefresh());

    await api.listClosets();

    expect(server.requests).toMatchObject([
      { url: "/closets", authorization: "Bearer old-access" },
      { url: "/auth/refresh", body: { refreshToken: "old-refresh" } },
      { url: "/closets", authorization: "Bearer new-access" },
    ]);
  });

  test("shares one refresh among concurrent 401s", async () => {
    const { api, server } = await setUpApi(requireRefresh());

    await Promise.all([api.listClosets(), api.listOrders(), api.submitCount(COUNT_REQUEST)]);

    expect(server.requests.filter(({ url }) => url === "/auth/refresh")).toHaveLength(1);
  });

  test("does not refresh again when the repeated request gets a 401", async () => {
    const { api, server } = await setUpApi(
      requireRefresh((_, response) =>
        sendJson(response, 200, { ...NEW_TOKENS, accessToken: "refused" }),
      ),
    );

    await expect(api.listClosets()).rejects.toMatchObject({ status: 401 });

    expect(server.requests.map(({ url }) => url)).toEqual([
      "/closets",
      "/auth/refresh",
      "/closets",
    ]);
  });

  test("expires the sign-in when the refresh is refused", async () => {
    const { api, expireAuthSession } = await setUpApi(
      requireRefresh((_, response) => sendJson(response, 401, UNAUTHORIZED)),
    );

    await expect(api.listClosets()).rejects.toMatchObject({ status: 401 });

    expect(expireAuthSession).toHaveBeenCalledTimes(1);
  });

  test.each<[string, RequestHandler]>([
    ["a reset connection", (_, response) => response.destroy()],
    ["a captive portal's 401", (_, response) => response.writeHead(401).end("<html></html>")],
    ["a captive portal's JSON", (_, response) => sendJson(response, 200, { captive: true })],
    [
      "a 503",
      (_, response) => sendJson(response, 503, { code: "unavailable", message: "Unavailable" }),
    ],
  ])("keeps the sign-in when the refresh ends in %s", async (_, handleRefresh) => {
    const { api, expireAuthSession } = await setUpApi(requireRefresh(handleRefresh));

    await expect(api.listClosets()).rejects.not.toMatchObject({ status: 401 });

    expect(expireAuthSession).not.toHaveBeenCalled();
  });

  test("sets a count's sentAt at each attempt", async () => {
    const { api, server } = await setUpApi(
      requireRefresh((_, response) => {
        jest.setSystemTime(new Date("2027-01-12T18:00:09Z"));
        sendJson(response, 200, NEW_TOKENS);
      }),
    );
    jest.setSystemTime(new Date("2027-01-12T18:00:00Z"));

    await api.submitCount(COUNT_REQUEST);

    expect(
      server.requests.filter(({ url }) => url === "/sessions").map(({ body }) => body),
    ).toEqual([
      { ...COUNT_REQUEST, sentAt: "2027-01-12T18:00:00.000Z" },
      { ...COUNT_REQUEST, sentAt: "2027-01-12T18:00:09.000Z" },
    ]);
  });
});
