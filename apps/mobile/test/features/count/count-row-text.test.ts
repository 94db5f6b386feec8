import { describeLevels, describeRow } from "@/features/count/count-row-text";

import { buildCatalogItem, buildClosetItem } from "../../support/builders";

const catalogItem = buildCatalogItem({ unitOfMeasure: "BX" });

test.each([
  [true, "Box · Added by scan"],
  [false, "Box · Added"],
])("describes an unlisted row with addedByScan %p as %s", (addedByScan, expectedText) => {
  expect(describeRow({ catalogItem, closetItem: null, addedByScan })).toBe(expectedText);
});

test.each([
  [null, "Par 10 · Max 30"],
  [0, "Par 10 · Max 30 · Last 0"],
])("describes the levels with a last quantity of %p as %s", (lastQuantity, expectedText) => {
  const closetItem = buildClosetItem({ par: 10, max: 30, lastQuantity });

  expect(describeLevels({ catalogItem, closetItem, addedByScan: false })).toBe(expectedText);
});
