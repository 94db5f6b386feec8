import { expect, test } from "vitest";

import {
  countryCell,
  currencyCell,
  timeZoneCell,
  unitCell,
} from "../../../src/provisioning/cells/standard-codes.ts";

test.each(["BX", "bx", "Box"])("reads the unit %j as BX", (cell) => {
  expect(unitCell.parse(cell)).toBe("BX");
});

test.each(["box of 100", "100"])("refuses the unit %j", (cell) => {
  expect(() => unitCell.parse(cell)).toThrow("UN/CEFACT");
});

test.each([
  ["america/chicago", "America/Chicago"],
  ["Asia/Kolkata", "Asia/Kolkata"],
  ["utc", "UTC"],
])("reads the time zone %j as %s", (cell, expected) => {
  expect(timeZoneCell.parse(cell)).toBe(expected);
});

test.each(["America/Springfield", "EST", "+05:00"])("refuses the time zone %j", (cell) => {
  expect(() => timeZoneCell.parse(cell)).toThrow("is not a known time zone");
});

test("refuses an unknown currency", () => {
  expect(() => currencyCell.parse("UDS")).toThrow("ISO 4217");
});

test.each(["Canada", "UK", "XX"])("refuses the country %j", (cell) => {
  expect(() => countryCell.parse(cell)).toThrow("two-letter ISO 3166 code");
});
