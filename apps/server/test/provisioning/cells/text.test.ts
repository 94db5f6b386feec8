import { expect, test } from "vitest";

import {
  booleanCell,
  cleanCell,
  createCodeCell,
  createTextCell,
} from "../../../src/provisioning/cells/text.ts";

test.each([
  ["surrounding and repeated spaces", "  Exam\u00A0 room ", "Exam room"],
  ["a line break", "Exam\nroom", "Exam room"],
  ["a NUL", "Exam room\0", "Exam room"],
  ["a decomposed accent", "Almace\u0301n", "Almac\u00E9n"],
  ["a text formula", '="000123"', "000123"],
  ["an escaped formula", "'=1+1", "=1+1"],
  ["an ordinary apostrophe", "'t Hoekje", "'t Hoekje"],
  ["nothing but spaces", "  ", null],
])("cleans a cell with %s", (_name, cell, expected) => {
  expect(cleanCell(cell)).toBe(expected);
});

test.each(["#N/A", "#REF!", "#DIV/0!", "#NAME?", "#####"])(
  "refuses the spreadsheet error %s",
  (cell) => {
    expect(() => createTextCell().parse(cell)).toThrow("is a spreadsheet error");
  },
);

test.each(["Almac\uFFFDn", "20\u009645", "Ìàðëÿ"])(
  "refuses the wrongly decoded text %j",
  (cell) => {
    expect(() => createTextCell().parse(cell)).toThrow("--encoding");
  },
);

test("refuses text above the maximum length", () => {
  expect(() => createTextCell(3).parse("Tape")).toThrow("is longer than 3 characters");
});

test("accepts a code that merely contains an E", () => {
  expect(createCodeCell().parse("2E105")).toBe("2E105");
});

test("removes the apostrophe that marks a code as text", () => {
  expect(createCodeCell().parse("'000123")).toBe("000123");
});

test.each([
  ["a decimal number", 100.1],
  ["a date", new Date("2027-01-02")],
])("refuses a code that a workbook stores as %s", (kind, cell) => {
  expect(() => createCodeCell().parse(cell)).toThrow(`is ${kind}`);
});

test.each(["yes", "Y", "TRUE", 1, "Active"])("reads %j as true", (cell) => {
  expect(booleanCell.parse(cell)).toBe(true);
});

test.each(["No", "n", "FALSE", 0, "inactive"])("reads %j as false", (cell) => {
  expect(booleanCell.parse(cell)).toBe(false);
});

test("refuses a boolean that is neither yes nor no", () => {
  expect(() => booleanCell.parse("maybe")).toThrow("must be yes or no");
});
