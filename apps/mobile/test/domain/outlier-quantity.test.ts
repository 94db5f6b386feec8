import { isOutlierQuantity } from "@/domain/outlier-quantity";

import { buildClosetItem } from "../support/builders";

test("flags 140 when max is 36 and the last count was 30", () => {
  expect(isOutlierQuantity(buildClosetItem({ max: 36, lastQuantity: 30 }), 140)).toBe(true);
});

test("flags 44 typed for 4 on the first count of an item with max 20", () => {
  expect(isOutlierQuantity(buildClosetItem({ max: 20, lastQuantity: null }), 44)).toBe(true);
});

test("accepts twice max", () => {
  expect(isOutlierQuantity(buildClosetItem({ max: 20, lastQuantity: 4 }), 40)).toBe(false);
});

test("accepts an overstock that the last count also found", () => {
  expect(isOutlierQuantity(buildClosetItem({ max: 20, lastQuantity: 150 }), 140)).toBe(false);
});

test("accepts an overstock that one large pack explains", () => {
  const item = buildClosetItem({ max: 20, lastQuantity: 4, packSize: 100 });

  expect(isOutlierQuantity(item, 104)).toBe(false);
});

test("accepts a few units over a small max", () => {
  expect(isOutlierQuantity(buildClosetItem({ par: 1, max: 2, packSize: 1 }), 5)).toBe(false);
});
