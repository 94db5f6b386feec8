import { getCountRows } from "@/domain/count-session";
import { findNextUncountedItemId, getCountedItemIds } from "@/features/count/next-row";

import { buildCatalogItem, buildClosetItem, buildCountLine } from "../../support/builders";

const closetItems = ["A", "B", "C", "D"].map((catalogItemId) => buildClosetItem({ catalogItemId }));
const rows = getCountRows(closetItems, { lines: [] });

test("moves forward past counted items, although an earlier item was skipped", () => {
  expect(findNextUncountedItemId(rows, "B", new Set(["B", "C"]))).toBe("D");
});

test("wraps around to the first skipped item", () => {
  expect(findNextUncountedItemId(rows, "D", new Set(["A", "D"]))).toBe("B");
});

test("does not return to the active item when only that is uncounted", () => {
  expect(findNextUncountedItemId(rows, "B", new Set(["A", "C", "D"]))).toBeNull();
});

test("treats a quantity of 0 as counted, and null as uncounted", () => {
  const lines = [
    buildCountLine({ catalogItem: buildCatalogItem({ id: "A" }), quantity: 0 }),
    buildCountLine({ catalogItem: buildCatalogItem({ id: "B" }), quantity: null }),
  ];

  expect(getCountedItemIds(lines)).toEqual(new Set(["A"]));
});
