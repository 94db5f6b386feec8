import { expect, test } from "vitest";

import { calculateTotal } from "../../src/orders/money.ts";

test("adds amounts without a floating-point error", () => {
  const lines = [
    { quantity: 1, unitPrice: "0.1" },
    { quantity: 1, unitPrice: "0.2" },
  ];

  expect(calculateTotal(lines)).toBe("0.30");
});

test("keeps fractions of a cent", () => {
  expect(calculateTotal([{ quantity: 3, unitPrice: "0.0125" }])).toBe("0.0375");
});

test("stays exact beyond the precision of a double", () => {
  expect(calculateTotal([{ quantity: 99_999, unitPrice: "999999999.9999" }])).toBe(
    "99998999999990.0001",
  );
});

test("has no total when a line has no price", () => {
  const lines = [
    { quantity: 1, unitPrice: "8.75" },
    { quantity: 1, unitPrice: null },
  ];

  expect(calculateTotal(lines)).toBeNull();
});
