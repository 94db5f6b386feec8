import type { Scan } from "@/domain/barcode/barcode-format";
import { createScanFilter, selectProductScan } from "@/domain/barcode/scan-filter";

const gloves: Scan = { text: "GLV-2041", format: "code-128" };
const gauze: Scan = { text: "WND-1180", format: "code-128" };

test("one code seen in 30 frames is one scan", () => {
  const filterNewScans = createScanFilter();
  const timestampsMs = Array.from({ length: 30 }, (_, frameIndex) => frameIndex * 100);

  const scans = timestampsMs.flatMap((timestampMs) => filterNewScans([gloves], timestampMs));

  expect(scans).toEqual([gloves]);
});

test("a code counts again after a second out of view", () => {
  const filterNewScans = createScanFilter();
  filterNewScans([gloves], 0);
  filterNewScans([], 30);

  expect(filterNewScans([gloves], 1_030)).toEqual([gloves]);
});

test("a code that is still in view after a camera pause does not repeat", () => {
  const filterNewScans = createScanFilter();
  filterNewScans([gloves], 0);

  expect(filterNewScans([gloves], 60_000)).toEqual([]);
});

test("the previous scan does not repeat while the camera focuses on it again", () => {
  const filterNewScans = createScanFilter(gloves.text);
  filterNewScans([], 0);

  expect(filterNewScans([gloves], 500)).toEqual([]);
});

test("the previous scan counts again after a second out of view", () => {
  const filterNewScans = createScanFilter(gloves.text);
  filterNewScans([], 0);

  expect(filterNewScans([gloves], 1_000)).toEqual([gloves]);
});

test("another code counts at once", () => {
  const filterNewScans = createScanFilter();
  filterNewScans([gloves], 0);

  expect(filterNewScans([gloves, gauze], 30)).toEqual([gauze]);
});

test("two codes that alternate between frames do not repeat", () => {
  const filterNewScans = createScanFilter();
  filterNewScans([gloves], 0);
  filterNewScans([gauze], 30);

  expect(filterNewScans([gloves], 60)).toEqual([]);
});

describe("selectProductScan", () => {
  const lotScan = { text: "]C11728013110LOT7", format: "code-128" } as const;
  const itemNumberScan = { text: "GLV-2041", format: "code-128" } as const;
  const gtinScan = { text: "050000463916", format: "upc-a" } as const;

  test("prefers a code that holds a product key", () => {
    expect(selectProductScan([lotScan, itemNumberScan, gtinScan])).toBe(gtinScan);
  });

  test("prefers any other code to a lot code", () => {
    expect(selectProductScan([lotScan, itemNumberScan])).toBe(itemNumberScan);
  });

  test("returns a lot code that is alone in view", () => {
    expect(selectProductScan([lotScan])).toBe(lotScan);
  });
});
