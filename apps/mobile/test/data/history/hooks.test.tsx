import { useItemHistory } from "@/data/history/hooks";

import { ADMIN, COUNTER } from "../../fakes/server/fake-database";
import { renderDataHook } from "../render-data-hook";
import { CLOSET, createTestServices, GLOVES } from "../test-app";

test("loads the item history for an admin", async () => {
  const itemHistory = [{ catalogItemId: GLOVES.id, history: [] }];
  const phone = createTestServices({ itemHistory });

  const { result } = await renderDataHook(phone, () => useItemHistory(CLOSET.id).data, ADMIN);

  expect(result.current).toEqual(itemHistory);
});

test("does not request the item history for a counter", async () => {
  const phone = createTestServices();

  await renderDataHook(phone, () => useItemHistory(CLOSET.id).data, COUNTER);

  expect(phone.server.requests).not.toContain("listItemHistory");
});
