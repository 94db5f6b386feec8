import { getUnitName } from "@/domain/unit-of-measure";

test("names a UN/CEFACT unit code", () => {
  expect(getUnitName("BX")).toBe("Box");
});

test("shows an unknown code unchanged", () => {
  expect(getUnitName("ZZ")).toBe("ZZ");
});
