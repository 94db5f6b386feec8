import { explainRecommendation } from "@/features/par-levels/recommendation-text";

test.each([
  ["raise", 20, 0, "You use about 20 between counts, so this could run out before a delivery."],
  ["raise", 20, 1, "You use about 20 between counts and ran out once."],
  ["raise", 20, 3, "You use about 20 between counts and ran out 3 times."],
  ["lower", 0, 0, "You use less than 1 between counts, so you can keep less on the shelf."],
] as const)(
  "explains %s with a usage of %d and %d stock-outs",
  (direction, usagePerCycle, stockOutCount, expectedText) => {
    const recommendation = { par: 10, max: 30, direction, usagePerCycle, stockOutCount };

    expect(explainRecommendation(recommendation)).toBe(expectedText);
  },
);
