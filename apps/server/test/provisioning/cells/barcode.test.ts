import { expect, test } from "vitest";

import { barcodeCell } from "../../../src/provisioning/cells/barcode.ts";

test.each([
  ["a UPC-A", "061414101233", "00061414101233"],
  ["a UPC-A that lost its leading zero", 61414101233, "00061414101233"],
  ["a UPC-A as printed", "0 61414 10123 3", "00061414101233"],
  ["a UPC-A with hyphens", "0-61414-10123-3", "00061414101233"],
  ["a UPC-A after an apostrophe", "'061414101233", "00061414101233"],
  ["a GS1-128 GTIN as printed", "(01)10061414101230", "10061414101230"],
  ["an HIBC code", "+A123B1Q", "A123B1"],
  ["an HIBC code as printed", "*+A123B1Q*", "A123B1"],
  ["an HIBC code whose check character is a space", "+A123N1", "A123N1"],
  ["a supplier's own code", "GLV-m-01", "GLV-m-01"],
  ["hyphenated digits that are not a GTIN", "1234-5678-9011", "1234-5678-9011"],
])("stores %s in its comparable form", (_name, cell, expected) => {
  expect(barcodeCell.parse(cell)).toBe(expected);
});

test.each([
  ["6.14141E+10", "scientific notation"],
  ["6,14141E+10", "scientific notation"],
  ["61,414,101,233", "formatted as a number"],
  ["61414101233.0", "formatted as a number"],
  ["N/A", "is not a barcode"],
  ["+A123B1X", "correct check character"],
  ["(01)10061414101230(10)LOT7", "more than the product's GTIN"],
])("refuses %j", (cell, expectedMessage) => {
  expect(() => barcodeCell.parse(cell)).toThrow(expectedMessage);
});
