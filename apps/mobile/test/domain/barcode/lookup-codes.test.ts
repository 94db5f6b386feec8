import type { BarcodeFormat } from "@/domain/barcode/barcode-format";
import { findItemByScan, getLookupCodes } from "@/domain/barcode/lookup-codes";

import { buildCatalogItem } from "../../support/builders";

describe("getLookupCodes", () => {
  test("lists the untrimmed text before its product key", () => {
    expect(getLookupCodes("+A123KIT7Z1 ", "code-39")).toEqual(["+A123KIT7Z1 ", "A123KIT7Z1"]);
  });

  test("omits a product key that differs only by leading zeros", () => {
    expect(getLookupCodes("050000463916", "upc-a")).toEqual(["050000463916"]);
  });
});

describe("findItemByScan", () => {
  const gloves = buildCatalogItem({
    id: "GLV-2041",
    barcode: "050000463916",
    packBarcode: "10614141101112",
  });

  test.each<[string, string, BarcodeFormat]>([
    ["its UPC-A", "050000463916", "upc-a"],
    ["its EAN-13", "0050000463916", "ean-13"],
    ["a DataMatrix with expiry and lot", "]d201000500004639161728013110LOT7", "data-matrix"],
    ["its pack barcode", "10614141101112", "itf"],
    ["its item number", "GLV-2041", "code-39"],
    ["its item number after a symbology identifier", "]C0GLV-2041", "code-128"],
    ["its item number typed in lower case", "glv-2041", "unknown"],
    ["its barcode typed with spaces", "0 50000 46391 6", "unknown"],
  ])("finds an item by %s", (_, text, format) => {
    expect(findItemByScan([gloves], text, format)).toBe(gloves);
  });

  test("finds an item by its typed UPC-E", () => {
    const item = buildCatalogItem({ barcode: "00073100008528" });

    expect(findItemByScan([item], "07385218", "unknown")).toBe(item);
  });

  test("finds a UPC-E that the catalog holds without its leading zero", () => {
    const item = buildCatalogItem({ barcode: "4252614" });

    expect(findItemByScan([item], "04252614", "upc-e")).toBe(item);
  });

  test("prefers a match of the exact text to a match of its product key", () => {
    const exactItem = buildCatalogItem({ id: "KIT-1", barcode: "010005000046391610A" });

    expect(findItemByScan([gloves, exactItem], "010005000046391610A", "code-128")).toBe(exactItem);
  });

  test("keeps the leading zeros of a short item number significant", () => {
    expect(findItemByScan([buildCatalogItem({ id: "000123" })], "123", "code-128")).toBeNull();
  });

  test("does not trim a scan", () => {
    expect(findItemByScan([gloves], "GLV-2041 ", "code-128")).toBeNull();
  });
});
