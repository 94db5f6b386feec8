import { readFile } from "node:fs/promises";

import * as fc from "fast-check";
import { expect, test } from "vitest";
import writeWorkbook from "write-excel-file/node";

import { importFile, type ImportKind } from "../../../src/provisioning/imports/import-file.ts";
import { setUpTestDatabase } from "../../support/database.ts";
import {
  getExamplePath,
  importExamples,
  KINDS_IN_IMPORT_ORDER,
  writeTemporaryFile,
} from "../../support/import-files.ts";

const { database } = await setUpTestDatabase();

/** Anything else, such as a TypeError or a constraint violation, is a defect. */
const EXPECTED_OUTCOME_PATTERN =
  /^imported$|Nothing was imported\.$|unmatched quotation mark|^Required columns are missing|^Cannot read the workbook/;

const FRAGMENTS = ['"', ",", ";", "\n", "\0", "-", ".", "e99", "99999999999", "\\", "{", "'="];

const insertionArbitrary = fc.oneof(
  fc.constantFrom(...FRAGMENTS).map((fragment) => Buffer.from(fragment)),
  fc.uint8Array({ maxLength: 4 }),
);

function createCorruptionArbitrary(content: Buffer) {
  return fc
    .tuple(fc.noBias(fc.nat(content.length)), fc.nat(8), insertionArbitrary)
    .map(([offset, deletedLength, insertion]) =>
      Buffer.concat([
        content.subarray(0, offset),
        insertion,
        content.subarray(offset + deletedLength),
      ]),
    );
}

async function expectOnlyClearOutcomes(kind: ImportKind, validContent: Buffer): Promise<void> {
  const property = fc.asyncProperty(createCorruptionArbitrary(validContent), async (content) => {
    const filePath = await writeTemporaryFile(content);

    const outcome = await importFile(database, kind, filePath, { overwrite: true }).then(
      () => "imported",
      (error: Error) => error.message,
    );

    expect(outcome).toMatch(EXPECTED_OUTCOME_PATTERN);
  });
  await fc.assert(property, { seed: 1, numRuns: 60 });
}

test.each(KINDS_IN_IMPORT_ORDER)(
  "a corrupted %s file is imported or clearly refused",
  async (kind) => {
    await importExamples(database);

    await expectOnlyClearOutcomes(kind, await readFile(getExamplePath(kind)));
  },
);

test("a corrupted workbook is imported or clearly refused", async () => {
  const workbook = writeWorkbook([
    ["item_number", "description", "unit_of_measure", "pack_size"],
    ["A", "Tape", "RO", 12],
  ]);

  await expectOnlyClearOutcomes("catalog", await workbook.toBuffer());
});
