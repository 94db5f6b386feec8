import { suggestSequence } from "@/domain/counting-sequence";

import { buildCatalogItem, buildClosetItem, buildCountLine } from "../support/builders";

/** Each letter of `sequence` is the id of one closet item and of its catalog item. */
function buildClosetItems(sequence: string) {
  return sequence.split("").map((id) => buildClosetItem({ id, catalogItemId: id }));
}

function buildLines(countingOrder: string, quantity: number | null = 1) {
  return countingOrder
    .split("")
    .map((id) => buildCountLine({ catalogItem: buildCatalogItem({ id }), quantity }));
}

const closetItems = buildClosetItems("abcdefgh");

test("suggests the counting order when two shelves were counted in swapped order", () => {
  expect(suggestSequence(closetItems, buildLines("efghabcd"))?.join("")).toBe("efghabcd");
});

test("keeps an uncounted item behind its predecessor", () => {
  expect(suggestSequence(closetItems, buildLines("hgfecba"))?.join("")).toBe("hgfecdba");
});

test("keeps an uncounted first item first", () => {
  expect(suggestSequence(closetItems, buildLines("hgfedcb"))?.join("")).toBe("ahgfedcb");
});

test("leaves out a line whose item is not linked", () => {
  expect(suggestSequence(closetItems, buildLines("hgfeXdcba"))?.join("")).toBe("hgfedcba");
});

test("suggests nothing when the closet was counted in sequence", () => {
  expect(suggestSequence(closetItems, buildLines("abcdefgh"))).toBeNull();
});

test("suggests nothing when two skipped items were counted at the end", () => {
  expect(suggestSequence(closetItems, buildLines("bcefghad"))).toBeNull();
});

test("suggests nothing when less than a quarter of the items moved", () => {
  const lines = buildLines("defghijklmnopabc");

  expect(suggestSequence(buildClosetItems("abcdefghijklmnop"), lines)).toBeNull();
});

test("suggests nothing when less than three quarters of the items have a quantity", () => {
  const lines = [...buildLines("hgfed"), ...buildLines("cba", null)];

  expect(suggestSequence(closetItems, lines)).toBeNull();
});
