import * as fc from "fast-check";

import type { BarcodeFormat } from "@/domain/barcode/barcode-format";
import { getProductKey } from "@/domain/barcode/product-key";

const GS = "\u001d";
const GTIN = "09521234500018";

describe("bare digits", () => {
  test.each<[string, BarcodeFormat, string]>([
    ["050000463916", "upc-a", "00050000463916"],
    ["0050000463916", "ean-13", "00050000463916"],
    ["95212340", "ean-8", "00000095212340"],
    ["10614141101112", "itf", "10614141101112"],
    ["9521234500018", "unknown", GTIN],
    ["]E09521234500018", "ean-13", GTIN],
  ])("%s in %s is the GTIN %s", (text, format, expectedKey) => {
    expect(getProductKey(text, format)).toBe(expectedKey);
  });

  test.each<BarcodeFormat>(["code-128", "code-39", "qr-code", "data-matrix"])(
    "are not a GTIN in %s",
    (format) => {
      expect(getProductKey(GTIN, format)).toBeNull();
    },
  );

  test("are not a GTIN with a wrong check digit", () => {
    expect(getProductKey("9521234500019", "ean-13")).toBeNull();
  });

  test("are not a GTIN at a length of 10", () => {
    expect(getProductKey("0095212340", "itf")).toBeNull();
  });
});

describe("UPC-E", () => {
  test.each([
    ["07385218", "00073100008528"],
    ["07385235", "00073800000525"],
    ["07385245", "00073850000025"],
    ["07385278", "00073852000078"],
    ["17385215", "00173100008525"],
  ])("%s expands to %s", (text, expectedKey) => {
    expect(getProductKey(text, "upc-e")).toBe(expectedKey);
  });

  test.each(["738521", "0738521", "073100008528", "0073100008528"])(
    "%s is another form of 07385218",
    (text) => {
      expect(getProductKey(text, "upc-e")).toBe("00073100008528");
    },
  );

  test.each([
    ["a wrong check digit", "07385219"],
    ["number system 2", "2738521"],
  ])("has no key with %s", (_, text) => {
    expect(getProductKey(text, "upc-e")).toBeNull();
  });
});

describe("a GS1 element string", () => {
  test.each([
    ["before expiry and lot", `01${GTIN}1728013110LOT7`],
    ["after a symbology identifier", `]d201${GTIN}`],
    ["after a leading group separator", `${GS}01${GTIN}`],
    ["after fixed-length elements", `17280131310300125001${GTIN}`],
    ["after a variable-length element", `10LOT7${GS}01${GTIN}`],
    ["after an unassigned identifier", `6699ABC${GS}01${GTIN}`],
    ["in the printed form", `(10)LOT7 (01) ${GTIN} (17)280131`],
  ])("gives its GTIN %s", (_, text) => {
    expect(getProductKey(text, "data-matrix")).toBe(GTIN);
  });

  test.each([
    ["a wrong check digit", "0109521234500019"],
    ["a truncated GTIN", "019521234500018"],
    ["a lot number that looks like a GTIN element", `1001${GTIN}`],
    ["only the contents of a shipping container", `02${GTIN}3712`],
  ])("has no key with %s", (_, text) => {
    expect(getProductKey(text, "code-128")).toBeNull();
  });
});

describe("a GS1 Digital Link", () => {
  test.each([
    `https://id.example.org/01/${GTIN}/10/LOT7?17=280131`,
    `HTTP://EXAMPLE.ORG/01/${GTIN}#details`,
    "https://example.org/2027/01/15/01/9521234500018",
    `https://example.org/gtin/${GTIN}`,
    `https://example.org/8004/95212345?10=LOT7&01=${GTIN}`,
  ])("%s gives its GTIN", (text) => {
    expect(getProductKey(text, "qr-code")).toBe(GTIN);
  });

  test.each([
    "https://example.org/01/09521234500019",
    `https://example.org/01/${GTIN}5`,
    `https://example.org/search?path=/01/${GTIN}`,
    `https://01/${GTIN}`,
  ])("%s has no key", (text) => {
    expect(getProductKey(text, "qr-code")).toBeNull();
  });
});

describe("an HIBC code", () => {
  test.each([
    ["alone", "+A123IVK335019"],
    ["in the printed form", "*+A123IVK335019*"],
    ["with concatenated expiry and lot", "+A123IVK33501/$$3280131LOT7B"],
    ["followed by its secondary symbol", "+A123IVK335019+$$3280131LOT79C"],
  ])("gives its labeler, product and unit %s", (_, text) => {
    expect(getProductKey(text, "code-128")).toBe("A123IVK33501");
  });

  test.each([
    ["+A123KIT7Z1 ", "A123KIT7Z1"],
    ["+A123KIT7Z1_", "A123KIT7Z1"],
    ["+A123KIT011/", "A123KIT011"],
    ["+A123KIT021+", "A123KIT021"],
  ])("%j ends in a valid check character", (text, expectedKey) => {
    expect(getProductKey(text, "code-39")).toBe(expectedKey);
  });

  test.each([
    ["a wrong check character", "+A123IVK335018"],
    ["an altered lot number", "+A123IVK33501/$$3280131LOT8B"],
    ["secondary data only", "+$$3280131LOT79C"],
  ])("has no key with %s", (_, text) => {
    expect(getProductKey(text, "code-128")).toBeNull();
  });
});

test("any text gives null or a well-formed key, and never throws", async () => {
  const fragmentArbitrary = fc.oneof(
    fc.constantFrom(GS, GTIN, "01", "(01)", "]d2", "+A123", "/", "+$", "https://a/01/", "?01="),
    fc.nat().map(String),
    fc.string({ unit: "binary", maxLength: 4 }),
  );
  const formatArbitrary = fc.constantFrom<BarcodeFormat>(
    "ean-13",
    "upc-e",
    "code-39",
    "qr-code",
    "unknown",
  );

  const property = fc.property(
    fc.string({ unit: fragmentArbitrary }),
    formatArbitrary,
    (text, format) => {
      const key = getProductKey(text, format);
      return key === null || /^(\d{14}|[A-Z][A-Z\d]{4,21}\d)$/.test(key);
    },
  );

  await fc.assert(property, { seed: 3, numRuns: 10_000 });
});
