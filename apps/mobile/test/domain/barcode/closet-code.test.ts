import { findClosetByCode } from "@/domain/barcode/closet-code";

import { buildCloset } from "../../support/builders";

const room112 = buildCloset({ qrCode: "A-1-12" });
const room1102 = buildCloset({ qrCode: "A-11-2" });

test("ignores case, spaces and hyphens", () => {
  const closet = buildCloset({ qrCode: "PL-3WMR-0348" });

  expect(findClosetByCode([closet], " pl 3wmr0348")).toBe(closet);
});

test("prefers the exact code", () => {
  expect(findClosetByCode([room112, room1102], "A-11-2")).toBe(room1102);
});

test("finds nothing when an inexact code fits two closets", () => {
  expect(findClosetByCode([room112, room1102], "a112")).toBeNull();
});

test("finds nothing for an unknown code", () => {
  expect(findClosetByCode([room112], "B-1-12")).toBeNull();
});
