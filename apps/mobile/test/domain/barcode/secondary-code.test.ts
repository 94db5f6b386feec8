import { isSecondaryCode } from "@/domain/barcode/secondary-code";

test.each([
  ["a GS1-128 lot", "]C110LOT7"],
  ["a lot and serial number", "10LOT7\u001d21SN42"],
  ["a printed lot", "(10)LOT7"],
  ["an expiry and lot", "1728013110LOT7"],
  ["a shipping container", "00061414112345678902"],
  ["a shipping container's link", "https://example.org/00/061414112345678902"],
  ["a shipping container's contents", "02095212345000183712"],
  ["HIBC secondary data", "+$$3280131LOT79C"],
])("%s is a secondary code", (_, text) => {
  expect(isSecondaryCode(text, "code-128")).toBe(true);
});

test.each([
  ["a GTIN with a lot", "]C1010952123450001810LOT7"],
  ["an item number", "GLV-2041"],
  ["an item number that starts with 10", "1048227"],
  ["an HIBC product", "+A123IVK335019"],
])("%s is not a secondary code", (_, text) => {
  expect(isSecondaryCode(text, "code-128")).toBe(false);
});
