import { estimateUsage } from "@/domain/usage-estimate";

import { buildHistory } from "../support/item-history";

test("usage is the previous quantity plus its order, minus the next quantity", () => {
  const history = buildHistory([
    { day: 0, quantity: 30 },
    { day: 14, quantity: 10, ordered: 20 },
    { day: 28, quantity: 10 },
  ]);

  expect(estimateUsage(history, 14)).toMatchObject({ perCycle: 20, standardDeviation: 0 });
});

test("measures how much usage varies between cycles", () => {
  const history = buildHistory([
    { day: 0, quantity: 100 },
    { day: 14, quantity: 90 },
    { day: 28, quantity: 70 },
    { day: 42, quantity: 40 },
  ]);

  expect(estimateUsage(history, 14)).toMatchObject({ perCycle: 20, standardDeviation: 10 });
});

test("scales irregular intervals to one cycle", () => {
  const history = buildHistory([
    { day: 0, quantity: 100 },
    { day: 10, quantity: 80 },
    { day: 38, quantity: 24 },
  ]);

  expect(estimateUsage(history, 14)).toMatchObject({ perCycle: 28, standardDeviation: 0 });
});

test("assumes more demand than was measured when a count found 0", () => {
  const history = buildHistory([
    { day: 0, quantity: 8 },
    { day: 14, quantity: 0, ordered: 8 },
    { day: 28, quantity: 0 },
  ]);

  expect(estimateUsage(history, 14)).toMatchObject({ perCycle: 10, stockOutCount: 2 });
});

test("a same-day recount replaces a mistyped quantity", () => {
  const history = buildHistory([
    { day: 0, quantity: 24 },
    { day: 14, quantity: 144 },
    { day: 14.1, quantity: 14 },
    { day: 28, quantity: 4 },
  ]);

  expect(estimateUsage(history, 14)).toMatchObject({ perCycle: 10, standardDeviation: 0 });
});

test("an order placed before a same-day recount arrives after it", () => {
  const history = buildHistory([
    { day: 0, quantity: 20 },
    { day: 14, quantity: 10, ordered: 20 },
    { day: 14.1, quantity: 10 },
    { day: 28, quantity: 20 },
  ]);

  expect(estimateUsage(history, 14)).toMatchObject({ perCycle: 10, standardDeviation: 0 });
});

test("an order in transit at an extra count is not usage", () => {
  const history = buildHistory([
    { day: 0, quantity: 24 },
    { day: 14, quantity: 10, ordered: 30 },
    { day: 16, quantity: 8 },
    { day: 28, quantity: 26 },
  ]);

  expect(estimateUsage(history, 14)).toMatchObject({ perCycle: 14, standardDeviation: 0 });
});

test("an order in transit at the newest count is not usage", () => {
  const history = buildHistory([
    { day: 0, quantity: 38 },
    { day: 14, quantity: 24 },
    { day: 28, quantity: 10, ordered: 30 },
    { day: 30, quantity: 8 },
  ]);

  expect(estimateUsage(history, 14)).toMatchObject({ perCycle: 14 });
});

test("an order delivered a cycle late is not usage", () => {
  const history = buildHistory([
    { day: 0, quantity: 20, ordered: 30 },
    { day: 7, quantity: 15 },
    { day: 14, quantity: 40 },
    { day: 21, quantity: 35 },
  ]);

  expect(estimateUsage(history, 7)).toMatchObject({ perCycle: 5, standardDeviation: 0 });
});

test("skips an interval with a restock that had no order", () => {
  const history = buildHistory([
    { day: 0, quantity: 10, ordered: 20 },
    { day: 14, quantity: 20 },
    { day: 28, quantity: 35 },
    { day: 42, quantity: 25 },
  ]);

  expect(estimateUsage(history, 14)).toMatchObject({ perCycle: 10, intervalCount: 2 });
});

test("learns nothing from a shelf that stayed empty", () => {
  const history = buildHistory([
    { day: 0, quantity: 0 },
    { day: 14, quantity: 0 },
    { day: 28, quantity: 0 },
  ]);

  expect(estimateUsage(history, 14)).toBeNull();
});
