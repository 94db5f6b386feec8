import { NetworkError } from "@/api/errors";
import { useConnection } from "@/data/connection/hooks";

import { actAndFlush, renderDataHook } from "../render-data-hook";
import { createTestServices } from "../test-app";

test.each([
  ["wifi", { isOffline: false, isWifi: true }],
  ["cellular", { isOffline: false, isWifi: false }],
  ["none", { isOffline: true, isWifi: false }],
] as const)("reports the network type %s as %j", async (networkType, expected) => {
  const phone = createTestServices();
  const { result } = await renderDataHook(phone, useConnection);

  await actAndFlush(() => phone.network.setType(networkType));

  expect(result.current).toEqual(expected);
});

test("is offline on Wi-Fi that does not reach the server", async () => {
  const phone = createTestServices();
  phone.server.failRequests("listClosets", new NetworkError("Timeout"));

  const { result } = await renderDataHook(phone, useConnection);

  expect(result.current.isOffline).toBe(true);
});

test("notices within 30 seconds that the server is back", async () => {
  const phone = createTestServices();
  phone.server.failNextRequest("listClosets", new NetworkError("Timeout"));
  const { result } = await renderDataHook(phone, useConnection);

  await actAndFlush(() => jest.advanceTimersByTimeAsync(30_000));

  expect(result.current.isOffline).toBe(false);
});
