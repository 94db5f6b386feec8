import { getParLevelsError } from "@/domain/par-levels";

test.each([
  { par: 0, max: 0 },
  { par: 10, max: 10 },
  { par: 10, max: 99_999 },
])("accepts par $par with max $max", (levels) => {
  expect(getParLevelsError(levels)).toBeNull();
});

test("refuses a max below par", () => {
  expect(getParLevelsError({ par: 20, max: 10 })).toEqual({
    field: "max",
    message: "Max can't be lower than par.",
  });
});

test.each([
  { par: -1, max: 10, field: "par" },
  { par: 1.5, max: 10, field: "par" },
  { par: null, max: 10, field: "par" },
  { par: 1, max: null, field: "max" },
  { par: 1, max: 100_000, field: "max" },
])("reports $field as out of range for par $par with max $max", ({ par, max, field }) => {
  expect(getParLevelsError({ par, max })).toEqual({
    field,
    message: "Enter a whole number from 0 to 99,999.",
  });
});
