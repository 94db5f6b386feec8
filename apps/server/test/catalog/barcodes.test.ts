import { expect, test } from "vitest";

import { normalizeBarcode } from "../../src/catalog/barcodes.ts";

test.for(["050000463916", "0050000463916", "00050000463916"])("pads %s to 14 digits", (barcode) => {
  expect(normalizeBarcode(barcode)).toBe("00050000463916");
});

test("strips the plus sign and check character of an HIBC code", () => {
  expect(normalizeBarcode("+M123GZ4410")).toBe("M123GZ441");
});

test.for([
  { kind: "7 digits", barcode: "1234567" },
  { kind: "15 digits", barcode: "123456789012345" },
  { kind: "a supplier's own code", barcode: "sup-0042 " },
  { kind: "an HIBC code with a wrong check character", barcode: "+M123GZ441A" },
])("leaves $kind unchanged", ({ barcode }) => {
  expect(normalizeBarcode(barcode)).toBe(barcode);
});
