import { NetworkError } from "@/api/errors";
import { useCountActions } from "@/data/counts/hooks";
import { type UploadStatus, useUploadStatus } from "@/data/uploads/hooks";

import type { FakeServices } from "../../fakes/fake-services";
import { actAndFlush } from "../../support/act-and-flush";
import { renderDataHook } from "../render-data-hook";
import { CLOSET, CLOSET_ITEMS, createTestServices, GLOVES } from "../test-app";

test.each<[UploadStatus, string, (phone: FakeServices) => void]>([
  ["idle", "the upload succeeds", () => {}],
  ["uploading", "the reply is slow", ({ server }) => server.delayReplies("submitCount")],
  ["retrying", "the upload fails", ({ server }) => server.failRequests("all", new NetworkError())],
  ["offline", "there is no network", ({ network }) => network.setType("none")],
  ["waitingForWifi", "the phone is on cellular", ({ network }) => network.setType("cellular")],
])("reports %s after a submit when %s", async (expectedStatus, _, arrangePhone) => {
  const phone = createTestServices();
  const { result } = await renderDataHook(phone, () => ({
    status: useUploadStatus(),
    actions: useCountActions(),
  }));
  const { startDraft, setQuantity, submitDraft } = result.current.actions;
  await actAndFlush(() => arrangePhone(phone));

  await actAndFlush(() => {
    const { id } = startDraft(CLOSET, false);
    setQuantity(id, GLOVES, 4);
    return submitDraft(id, CLOSET_ITEMS);
  });

  expect(result.current.status).toBe(expectedStatus);
});
