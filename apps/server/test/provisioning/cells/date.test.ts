import { expect, test } from "vitest";

import { createDateCell } from "../../../src/provisioning/cells/date.ts";

test.each([
  "2027-01-25",
  "2027/1/25",
  "2027-01-25 00:00:00",
  "25/01/2027",
  "25.1.2027",
  "1/25/2027",
  "1/25/2027 12:00:00 AM",
  "25-Jan-2027",
  "January 25, 2027",
  "1/25/27",
  "25-Jan-27",
  "25.01.27",
  new Date("2027-01-25"),
])("reads %j as 2027-01-25", (cell) => {
  expect(createDateCell().parse(cell)).toBe("2027-01-25");
});

test("accepts a date whose day equals its month", () => {
  expect(createDateCell().parse("03/03/2027")).toBe("2027-03-03");
});

test("refuses a date that is valid in both orders", () => {
  expect(() => createDateCell().parse("03/04/2027")).toThrow(
    "is ambiguous: 2027-04-03 or 2027-03-04",
  );
});

test.each([
  ["day-first", "2027-04-03"],
  ["month-first", "2027-03-04"],
] as const)("reads 03/04/2027 %s as %s", (dateOrder, expected) => {
  expect(createDateCell(dateOrder).parse("03/04/2027")).toBe(expected);
});

test.each(["2027-02-29", "27-01-25", "46412", "2027-01-25T23:00:00-08:00", "next week"])(
  "refuses %j",
  (cell) => {
    expect(() => createDateCell().parse(cell)).toThrow("is not a date");
  },
);
