import { addToQuantity, appendDigit, deleteDigit } from "@/domain/quantity-entry";

describe("appendDigit", () => {
  test("counts an uncounted line, also with 0", () => {
    expect(appendDigit(null, 0)).toBe(0);
  });

  test("adds the digit at the end", () => {
    expect(appendDigit(14, 2)).toBe(142);
  });

  test("reaches 99,999", () => {
    expect(appendDigit(9_999, 9)).toBe(99_999);
  });

  test("ignores a sixth digit", () => {
    expect(appendDigit(10_000, 0)).toBe(10_000);
  });
});

describe("deleteDigit", () => {
  test("removes the last digit", () => {
    expect(deleteDigit(10)).toBe(1);
  });

  test.each([9, 0, null])("turns %s into an uncounted line", (quantity) => {
    expect(deleteDigit(quantity)).toBeNull();
  });
});

describe("addToQuantity", () => {
  test("adds a pack to the quantity", () => {
    expect(addToQuantity(4, 6)).toBe(10);
  });

  test("starts an uncounted line from 0", () => {
    expect(addToQuantity(null, 1)).toBe(1);
  });

  test("stops at 0", () => {
    expect(addToQuantity(0, -1)).toBe(0);
  });

  test("stops at 99,999", () => {
    expect(addToQuantity(99_998, 6)).toBe(99_999);
  });
});
