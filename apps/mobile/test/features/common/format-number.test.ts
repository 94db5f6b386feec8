import {
  formatCount,
  formatMoney,
  formatPacks,
  formatUnitPrice,
} from "@/features/common/format-number";

test.each([
  [0, "0 items"],
  [1, "1 item"],
  [1_200, "1,200 items"],
])("formats a count of %d as %s", (count, expectedText) => {
  expect(formatCount(count, "item")).toBe(expectedText);
});

test.each([
  [40, 10, "4 packs of 10"],
  [6, 6, "1 pack of 6"],
  [6, 1, "Sold singly"],
])("formats %d units in packs of %d as %s", (quantity, packSize, expectedText) => {
  expect(formatPacks(quantity, packSize)).toBe(expectedText);
});

test.each([
  ["1234.5", "USD", "$1,234.50"],
  ["1.005", "USD", "$1.01"],
  ["12", "EUR", "€12.00"],
])("formats a total of %s %s as %s", (amount, currency, expectedText) => {
  expect(formatMoney(amount, currency)).toBe(expectedText);
});

test("keeps the fractions of a cent in a unit price", () => {
  expect(formatUnitPrice("0.0425", "USD")).toBe("$0.0425");
});
