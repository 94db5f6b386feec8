import { useOfflineDataStatus } from "@/data/downloads/hooks";

import { renderDataHook } from "../render-data-hook";
import { createTestServices } from "../test-app";

test("reports the closets' download in progress", async () => {
  const phone = createTestServices();
  phone.server.delayReplies("listClosetItemBatch");

  const { result } = await renderDataHook(phone, useOfflineDataStatus);

  expect(result.current.closets).toEqual({
    status: "downloading",
    downloadedCount: 0,
    totalCount: 1,
    updatedAt: null,
  });
});

test("reports the catalog's download in progress", async () => {
  const phone = createTestServices();
  phone.server.delayReplies("getCatalogPage");

  const { result } = await renderDataHook(phone, useOfflineDataStatus);

  expect(result.current.catalog).toEqual({
    status: "downloading",
    downloadedCount: 0,
    totalCount: 2,
    updatedAt: null,
  });
});

test("reports that the catalog waits for Wi-Fi", async () => {
  const phone = createTestServices();
  phone.network.setType("cellular");

  const { result } = await renderDataHook(phone, useOfflineDataStatus);

  expect(result.current.catalog.status).toBe("waitingForWifi");
});

test("reports both as ready, with the time of their update", async () => {
  const { result } = await renderDataHook(createTestServices(), useOfflineDataStatus);

  const updatedAt = expect.stringContaining("2027-01-12T15:00:00");
  expect(result.current).toEqual({
    closets: { status: "ready", downloadedCount: 1, totalCount: 1, updatedAt },
    catalog: { status: "ready", downloadedCount: 2, totalCount: 2, updatedAt },
  });
});
