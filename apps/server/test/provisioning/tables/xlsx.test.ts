import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { expect, test } from "vitest";
import writeWorkbook, { type Cell } from "write-excel-file/node";

import { readTable, type TableOptions } from "../../../src/provisioning/tables/read-table.ts";
import { parseWorkbook } from "../../../src/provisioning/tables/xlsx/workbook.ts";
import { writeTemporaryFile } from "../../support/import-files.ts";

const JANUARY_SHEET = { sheet: "January", data: [["value"], ["old"]] };
const FEBRUARY_SHEET = { sheet: "February", data: [["value"], ["new"]] };

function buildWorkbook(cell: Cell): Promise<Buffer> {
  return writeWorkbook([["Price list"], [], ["Value"], [cell]]).toBuffer();
}

function replaceXml(workbook: Buffer, path: string, pattern: RegExp, xml: string): Uint8Array {
  const files = unzipSync(workbook);
  const partXml = strFromU8(files[path] ?? new Uint8Array());
  expect(partXml).toMatch(pattern);
  return zipSync({ ...files, [path]: strToU8(partXml.replace(pattern, xml)) });
}

async function buildWorkbookFromXml(cellXml: string): Promise<Uint8Array> {
  return replaceXml(
    await buildWorkbook(1),
    "xl/worksheets/sheet1.xml",
    /<c r="A4".*<\/c>/,
    cellXml,
  );
}

async function readFirstCell(workbook: Uint8Array, options?: TableOptions) {
  const table = await readTable(await writeTemporaryFile(workbook), ["value"], options);
  return table.rows[0]?.cells[0];
}

test.each([
  ["text with leading zeros", "000123", "000123"],
  ["a number that its format pads with zeros", { value: 123, format: "000000" }, "000123"],
  ["a number that its format hyphenates", { value: 789, format: "000\\-0000" }, "000-0789"],
  ["a number that its format groups", { value: 1000, format: "#,##0" }, 1000],
  ["a number that its format rounds", { value: 0.1875, format: "0.00" }, 0.1875],
  ["a 14-digit number", 10061414101230, 10061414101230],
  ["a number with binary rounding noise", 0.1 + 0.2, 0.3],
  ["a number with more digits than Excel keeps", 1.23456789012345e17, "1.23456789012345e+17"],
  ["a date", { value: new Date("2027-03-04"), format: "dd/mm/yyyy" }, new Date("2027-03-04")],
  ["a boolean", false, "false"],
])("reads %s", async (_name, cell, expected) => {
  expect(await readFirstCell(await buildWorkbook(cell))).toEqual(expected);
});

test.each([
  ["an error", '<c r="A4" t="e"><v>#N/A</v></c>', "#N/A"],
  ["a formula", '<c r="A4"><f>1+1</f><v>2</v></c>', 2],
  ["an uncalculated formula", '<c r="A4"><f>1+1</f><v/></c>', "#UNCALCULATED!"],
])("does not read %s as a blank", async (_name, cellXml, expected) => {
  expect(await readFirstCell(await buildWorkbookFromXml(cellXml))).toBe(expected);
});

test.each([
  ["several runs", "<is><r><t>Gauze </t></r><r><t>pad</t></r></is>", "Gauze pad"],
  ["a pronunciation hint", "<is><t>薬</t><rPh><t>クスリ</t></rPh></is>", "薬"],
  ["escaped characters", "<is><t>&#129508;&amp;_x000D_</t></is>", "🧤&\r"],
  ["namespace prefixes", "<x:is><x:t>Gauze</x:t></x:is>", "Gauze"],
])("reads a string with %s", async (_name, stringXml, expected) => {
  const workbook = await buildWorkbookFromXml(`<c t="inlineStr">${stringXml}</c>`);

  expect(await readFirstCell(workbook)).toBe(expected);
});

test("reads a number format whatever the order of its attributes", async () => {
  const workbook = replaceXml(
    await buildWorkbook({ value: 123, format: "000000" }),
    "xl/styles.xml",
    /(numFmtId="\d+") (formatCode="000000")/,
    "$2 $1",
  );

  expect(await readFirstCell(workbook)).toBe("000123");
});

test("reads a workbook without shared strings", async () => {
  const workbook = replaceXml(
    await writeWorkbook([[7]]).toBuffer(),
    "xl/_rels/workbook.xml.rels",
    /<Relationship [^>]*sharedStrings[^>]*>/,
    "",
  );

  expect(await parseWorkbook(Buffer.from(workbook))).toMatchObject([{ rows: [{ cells: [7] }] }]);
});

test("reads a date in the 1904 date system", async () => {
  const workbook = replaceXml(
    await buildWorkbook({ value: 1, format: "yyyy-mm-dd" }),
    "xl/workbook.xml",
    /<workbookPr/,
    '<workbookPr date1904="1"',
  );

  expect(await readFirstCell(workbook)).toEqual(new Date("1904-01-02"));
});

test("keeps the row and column of a cell after empty ones", async () => {
  const workbook = await buildWorkbookFromXml('<c r="AB4"><v>7</v></c>');

  const { rows } = await readTable(await writeTemporaryFile(workbook), ["value"]);

  expect(rows).toEqual([{ rowNumber: 4, cells: [...Array.from({ length: 27 }, () => ""), 7] }]);
});

test("finds the sheet that has the required columns", async () => {
  const notesSheet = { sheet: "Notes", data: [["Read me"]] };
  const workbook = await writeWorkbook([notesSheet, FEBRUARY_SHEET]).toBuffer();

  expect(await readFirstCell(workbook)).toBe("new");
});

test("refuses to choose between two sheets with the required columns", async () => {
  const workbook = await writeWorkbook([JANUARY_SHEET, FEBRUARY_SHEET]).toBuffer();

  await expect(readFirstCell(workbook)).rejects.toThrow(
    '"January", "February". Choose one with --sheet',
  );
});

test("reads the sheet that is named", async () => {
  const workbook = await writeWorkbook([JANUARY_SHEET, FEBRUARY_SHEET]).toBuffer();

  expect(await readFirstCell(workbook, { sheet: "February" })).toBe("new");
});

test("lists the sheets when the named one does not exist", async () => {
  const workbook = await writeWorkbook([JANUARY_SHEET]).toBuffer();

  await expect(readFirstCell(workbook, { sheet: "March" })).rejects.toThrow(
    'Its sheets: "January"',
  );
});

test("refuses a truncated workbook", async () => {
  const workbook = await buildWorkbook(1);

  await expect(readFirstCell(workbook.subarray(0, 500))).rejects.toThrow(
    "Cannot read the workbook",
  );
});

test("refuses an .xls workbook", async () => {
  const workbook = Buffer.from("d0cf11e0a1b11ae1", "hex");

  await expect(readFirstCell(workbook)).rejects.toThrow("Save it as .xlsx or CSV");
});
