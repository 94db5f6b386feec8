import { truncate } from "node:fs/promises";

import { expect, test } from "vitest";

import { cleanCell } from "../../../src/provisioning/cells/text.ts";
import { readTable, type TableOptions } from "../../../src/provisioning/tables/read-table.ts";
import { writeTemporaryFile } from "../../support/import-files.ts";

const COLUMNS = ["item_number", "name"];
const CLEAN_CSV = 'item_number,name\n007,"Crêpe, 5 cm"\n';

async function readCells(content: string | Uint8Array, options?: TableOptions) {
  const table = await readTable(await writeTemporaryFile(content), COLUMNS, options);
  return table.rows.map((row) => row.cells.map(cleanCell));
}

test.each([
  ["commas", CLEAN_CSV],
  ["semicolons", "item_number;name\n007;Crêpe, 5 cm"],
  ["tabs", "item_number\tname\n007\tCrêpe, 5 cm"],
  ["vertical bars", "item_number|name\n007|Crêpe, 5 cm"],
  ["a sep= line", "sep=;\nitem_number;name\n007;Crêpe, 5 cm"],
  ["a title", "Items, prices, and units\n\nitem_number;name\n007;Crêpe, 5 cm"],
  ["headings written as words", " Item Number ;NAME\n007;Crêpe, 5 cm"],
  ["a space after each comma", 'item_number, name\n007, "Crêpe, 5 cm"'],
  ["blank rows and mixed line ends", "item_number;name\r\n;\n \r007;Crêpe, 5 cm\r\n;\r\n"],
  ["a UTF-8 byte order mark", `\uFEFF${CLEAN_CSV}`],
  ["UTF-16", Buffer.from(`\uFEFF${CLEAN_CSV}`, "utf16le")],
  ["Windows-1252", Buffer.from(CLEAN_CSV, "latin1")],
])("reads a file with %s", async (_name, content) => {
  expect(await readCells(content)).toEqual([["007", "Crêpe, 5 cm"]]);
});

test("reads another encoding when it is named", async () => {
  const content = Buffer.from("item_number,name\n007,\xC1\xE8\xED\xF2", "latin1");

  expect(await readCells(content, { encoding: "windows-1251" })).toEqual([["007", "Бинт"]]);
});

test("numbers rows as a spreadsheet does", async () => {
  const filePath = await writeTemporaryFile('Title\n\nitem_number,name\nA,"two\nlines"\n\nB,Tape');

  const { rows } = await readTable(filePath, COLUMNS);

  expect(rows.map((row) => row.rowNumber)).toEqual([4, 6]);
});

test("names the row of an unmatched quotation mark", async () => {
  await expect(readCells('item_number,name\nA,"Gauze\nB,Tape')).rejects.toThrow(
    "Row 2 has an unmatched quotation mark",
  );
});

test("names a missing column", async () => {
  await expect(readCells("item_number;title\nA;Tape")).rejects.toThrow(
    "Required columns are missing: name.",
  );
});

test("refuses an empty file", async () => {
  await expect(readCells("")).rejects.toThrow("The file is empty.");
});

test("refuses a file above 200 MB", async () => {
  const filePath = await writeTemporaryFile(CLEAN_CSV);
  await truncate(filePath, 200 * 1024 * 1024 + 1);

  await expect(readTable(filePath, COLUMNS)).rejects.toThrow("the limit is 200 MB");
});

test("refuses more than 1,000,000 rows", async () => {
  const content = `item_number,name\n${"A,B\n".repeat(1_000_001)}`;

  await expect(readCells(content)).rejects.toThrow("the limit of 1,000,000 rows");
});
