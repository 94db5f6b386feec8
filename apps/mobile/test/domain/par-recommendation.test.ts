import * as fc from "fast-check";

import { getParLevelsError } from "@/domain/par-levels";
import { recommendParLevels } from "@/domain/par-recommendation";

import { buildHistory } from "../support/item-history";

const EVERY_14_DAYS = { countFrequencyDays: 14, packSize: 1 };

test("raises a par that cannot last until the next delivery", () => {
  const history = buildHistory([
    { day: 0, quantity: 40 },
    { day: 14, quantity: 12, ordered: 28 },
    { day: 28, quantity: 12 },
  ]);

  // Par is 28 a cycle, 8 during delivery and 7 of safety stock. Max adds two thirds of 28.
  const recommendation = recommendParLevels({ ...EVERY_14_DAYS, par: 15, max: 40, history });

  expect(recommendation).toEqual({
    par: 43,
    max: 62,
    direction: "raise",
    usagePerCycle: 28,
    stockOutCount: 0,
  });
});

test("raises the levels of an item that keeps running out", () => {
  const history = buildHistory([
    { day: 0, quantity: 16 },
    { day: 14, quantity: 0, ordered: 16 },
    { day: 28, quantity: 0, ordered: 16 },
  ]);

  const recommendation = recommendParLevels({ ...EVERY_14_DAYS, par: 8, max: 16, history });

  expect(recommendation).toEqual({
    par: 31,
    max: 44,
    direction: "raise",
    usagePerCycle: 20,
    stockOutCount: 2,
  });
});

test("raises only par when max is right", () => {
  const history = buildHistory([
    { day: 0, quantity: 30 },
    { day: 14, quantity: 20 },
    { day: 28, quantity: 10 },
  ]);

  const recommendation = recommendParLevels({ ...EVERY_14_DAYS, par: 4, max: 30, history });

  expect(recommendation).toMatchObject({ par: 15, max: 30 });
});

test("keeps more safety stock when the same usage is irregular", () => {
  const history = buildHistory([
    { day: 0, quantity: 80 },
    { day: 14, quantity: 75 },
    { day: 28, quantity: 60 },
    { day: 42, quantity: 50 },
  ]);

  const recommendation = recommendParLevels({ ...EVERY_14_DAYS, par: 40, max: 80, history });

  expect(recommendation).toMatchObject({ par: 21, max: 28, usagePerCycle: 10 });
});

test("keeps one unit of an item that is not used", () => {
  const history = buildHistory([
    { day: 0, quantity: 30 },
    { day: 14, quantity: 30 },
    { day: 28, quantity: 30 },
    { day: 42, quantity: 30 },
  ]);

  const recommendation = recommendParLevels({ ...EVERY_14_DAYS, par: 10, max: 30, history });

  expect(recommendation).toMatchObject({ par: 1, max: 2, usagePerCycle: 0 });
});

test("proposes nothing for levels that fit the usage", () => {
  const history = buildHistory([
    { day: 0, quantity: 42 },
    { day: 14, quantity: 23, ordered: 19 },
    { day: 28, quantity: 24, ordered: 18 },
    { day: 42, quantity: 22, ordered: 20 },
  ]);

  expect(recommendParLevels({ ...EVERY_14_DAYS, par: 24, max: 42, history })).toBeNull();
});

test("proposes nothing from two counts", () => {
  const history = buildHistory([
    { day: 0, quantity: 16 },
    { day: 14, quantity: 0 },
  ]);

  expect(recommendParLevels({ ...EVERY_14_DAYS, par: 8, max: 16, history })).toBeNull();
});

test("does not lower levels from three counts", () => {
  const history = buildHistory([
    { day: 0, quantity: 80 },
    { day: 14, quantity: 70 },
    { day: 28, quantity: 60 },
  ]);

  expect(recommendParLevels({ ...EVERY_14_DAYS, par: 40, max: 80, history })).toBeNull();
});

test("does not lower levels after a recent stock-out", () => {
  const history = buildHistory([
    { day: 0, quantity: 0, ordered: 80 },
    { day: 14, quantity: 70 },
    { day: 28, quantity: 60 },
    { day: 42, quantity: 50 },
  ]);

  expect(recommendParLevels({ ...EVERY_14_DAYS, par: 40, max: 80, history })).toBeNull();
});

describe("with a steady usage of 10 a cycle", () => {
  const history = buildHistory([
    { day: 0, quantity: 80 },
    { day: 14, quantity: 70 },
    { day: 28, quantity: 60 },
    { day: 42, quantity: 50 },
  ]);

  test("lowers levels that hold many cycles of usage", () => {
    const recommendation = recommendParLevels({ ...EVERY_14_DAYS, par: 40, max: 80, history });

    expect(recommendation).toMatchObject({
      par: 15,
      max: 22,
      direction: "lower",
      usagePerCycle: 10,
    });
  });

  test("lowers only max when par is right", () => {
    const recommendation = recommendParLevels({ ...EVERY_14_DAYS, par: 14, max: 80, history });

    expect(recommendation).toMatchObject({ par: 14, max: 22 });
  });

  test("does not lower max by less than one pack", () => {
    expect(
      recommendParLevels({ ...EVERY_14_DAYS, par: 40, max: 80, packSize: 100, history }),
    ).toBeNull();
  });
});

describe("for any history", () => {
  const quantityArbitrary = fc.oneof(fc.nat(50), fc.nat(99_999));
  const countArbitrary = fc.record({
    day: fc.nat(180),
    quantity: quantityArbitrary,
    ordered: quantityArbitrary,
  });
  const inputArbitrary = fc.record({
    par: fc.nat(50),
    max: fc.integer({ min: 50, max: 99_999 }),
    packSize: fc.integer({ min: 1, max: 100 }),
    countFrequencyDays: fc.integer({ min: 1, max: 60 }),
    history: fc
      .array(countArbitrary)
      .map((counts) => buildHistory(counts.sort((a, b) => a.day - b.day))),
  });
  const parameters = { seed: 7, numRuns: 1_000 };

  test("the resulting levels are valid", async () => {
    const property = fc.property(inputArbitrary, (input) => {
      expect(getParLevelsError(recommendParLevels(input) ?? input)).toBeNull();
    });

    await fc.assert(property, parameters);
  });

  test("an applied recommendation is not followed by another", async () => {
    const property = fc.property(inputArbitrary, (input) => {
      const { par, max } = recommendParLevels(input) ?? input;

      expect(recommendParLevels({ ...input, par, max })).toBeNull();
    });

    await fc.assert(property, parameters);
  });
});
