import { describe, expect, test } from "vitest";

import {
  createIntegerCell,
  createPriceCell,
  detectDecimalSeparator,
} from "../../../src/provisioning/cells/number.ts";

describe("a price", () => {
  test.each([
    ["12", "12.00"],
    ["12.5", "12.50"],
    ["12,5", "12.50"],
    ["0,125", "0.125"],
    [".75", "0.75"],
    ["1,249.50", "1249.50"],
    ["1.249,50", "1249.50"],
    ["1 249,50 €", "1249.50"],
    ["$8.75", "8.75"],
    ["1.875e-01", "0.1875"],
    [1.125, "1.125"],
  ])("%j is read as %s", (cell, expected) => {
    expect(createPriceCell().parse(cell)).toBe(expected);
  });

  test.each(["-1", "n/a", "$", "Infinity", "1,24,9", "0x10", "1e999"])("%j is refused", (cell) => {
    expect(() => createPriceCell().parse(cell)).toThrow("must be a number from 0");
  });

  test("is rounded to 6 decimal places", () => {
    expect(createPriceCell().parse(10 / 12)).toBe("0.833333");
  });

  test("1.234 is ambiguous without a decimal separator", () => {
    expect(() => createPriceCell().parse("1.234")).toThrow("is ambiguous: 1.234 or 1234");
  });

  test.each([
    ["point", "1.234"],
    ["comma", "1234.00"],
  ] as const)("1.234 with a decimal %s is %s", (separator, expected) => {
    expect(createPriceCell(separator).parse("1.234")).toBe(expected);
  });
});

describe("an integer from 1 to 100", () => {
  const integerCell = createIntegerCell(1, 100);

  test.each(["12", "12.0", "12,00", 12])("%j is read as 12", (cell) => {
    expect(integerCell.parse(cell)).toBe(12);
  });

  test.each(["0", "101", "1.5", "12 boxes"])("%j is refused", (cell) => {
    expect(() => integerCell.parse(cell)).toThrow("must be a whole number from 1 to 100");
  });
});

describe("the detected decimal separator", () => {
  test("is that of the unambiguous numbers", () => {
    expect(detectDecimalSeparator(["1.234", "8,75"])).toBe("comma");
  });

  test("is undefined when no number decides", () => {
    expect(detectDecimalSeparator(["1.234", "12"])).toBeUndefined();
  });

  test("is undefined when the numbers disagree", () => {
    expect(detectDecimalSeparator(["8.75", "8,75"])).toBeUndefined();
  });
});
