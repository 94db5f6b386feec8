import { applySequence } from "@/data/closets/pending-sequences";

import { buildClosetItem } from "../../support/builders";

function orderIds(itemIds: string[], sequence: string[]): string[] {
  const items = itemIds.map((id) => buildClosetItem({ id }));
  return applySequence(items, sequence).map(({ id }) => id);
}

test("ignores the ids of removed items", () => {
  expect(orderIds(["a", "b"], ["b", "removed", "a"])).toEqual(["b", "a"]);
});

test("keeps omitted items at the end, in their previous order", () => {
  expect(orderIds(["a", "b", "c", "d"], ["d", "b"])).toEqual(["d", "b", "a", "c"]);
});
