import { NetworkError } from "@/api/errors";
import { useIsOffline } from "@/data/connection/hooks";

import { actAndFlush } from "../../support/act-and-flush";
import { renderDataHook } from "../render-data-hook";
import { createTestServices } from "../test-app";

test.each([
  ["wifi", false],
  ["cellular", false],
  ["none", true],
] as const)("with network type %s, offline is %s", async (networkType, expected) => {
  const phone = createTestServices();
  const { result } = await renderDataHook(phone, useIsOffline);

  await actAndFlush(() => phone.network.setType(networkType));

  expect(result.current).toEqual(expected);
});

test("is offline on Wi-Fi that does not reach the server", async () => {
  const phone = createTestServices();
  phone.server.failRequests("listClosets", new NetworkError("Timeout"));

  const { result } = await renderDataHook(phone, useIsOffline);

  expect(result.current).toBe(true);
});

test("notices within 30 seconds that the server is back", async () => {
  const phone = createTestServices();
  phone.server.failNextRequest("listClosets", new NetworkError("Timeout"));
  const { result } = await renderDataHook(phone, useIsOffline);

  await actAndFlush(() => jest.advanceTimersByTimeAsync(30_000));

  expect(result.current).toBe(false);
});
