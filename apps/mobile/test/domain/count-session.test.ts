import { getCountedLineCount, getCountRows } from "@/domain/count-session";

import { buildCatalogItem, buildClosetItem, buildCountLine } from "../support/builders";

const gloves = buildClosetItem({ catalogItemId: "GLV-2041" });
const gauze = buildClosetItem({ catalogItemId: "WND-1180" });

test("lists every closet item in sequence, whichever lines the draft holds", () => {
  const lines = [buildCountLine({ catalogItem: gauze.catalogItem })];

  const rows = getCountRows([gloves, gauze], { lines });

  expect(rows.map((row) => row.closetItem)).toEqual([gloves, gauze]);
});

test("puts a line added by scan after the closet items", () => {
  const dressing = buildCatalogItem({ id: "WND-2207" });
  const lines = [buildCountLine({ catalogItem: dressing, addedByScan: true })];

  const rows = getCountRows([gloves], { lines });

  expect(rows[1]).toEqual({ catalogItem: dressing, closetItem: null, addedByScan: true });
});

test("keeps a counted line whose item was unlinked", () => {
  const lines = [buildCountLine({ catalogItem: gauze.catalogItem })];

  const rows = getCountRows([], { lines });

  expect(rows).toEqual([{ catalogItem: gauze.catalogItem, closetItem: null, addedByScan: false }]);
});

test("lists an item once when it was added by scan and then linked", () => {
  const lines = [buildCountLine({ catalogItem: gauze.catalogItem, addedByScan: true })];

  const rows = getCountRows([gauze], { lines });

  expect(rows).toEqual([{ catalogItem: gauze.catalogItem, closetItem: gauze, addedByScan: true }]);
});

test("a line of 0 is counted and a blank line is not", () => {
  expect(getCountedLineCount([{ quantity: 4 }, { quantity: 0 }, { quantity: null }])).toBe(2);
});
