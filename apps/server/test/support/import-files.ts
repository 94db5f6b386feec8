import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { PassThrough } from "node:stream";
import { text } from "node:stream/consumers";
import { fileURLToPath } from "node:url";

import Papa from "papaparse";
import { onTestFinished } from "vitest";

import type { PooledDatabase } from "../../src/db/database.ts";
import { exportCsv } from "../../src/provisioning/exports/export-csv.ts";
import type { ExportFilter, ExportKind } from "../../src/provisioning/exports/queries.ts";
import {
  importFile,
  type ImportKind,
  type ImportOptions,
} from "../../src/provisioning/imports/import-file.ts";

/** Each kind refers only to kinds before it. */
export const KINDS_IN_IMPORT_ORDER = [
  "accounts",
  "users",
  "catalog",
  "closets",
  "closet-items",
] as const;

const REQUIRED_CELLS = {
  accounts: { erp_customer_code: "C1", name: "Lakeside Clinic", time_zone: "America/Chicago" },
  users: {
    email: "dana@lakeside.example",
    erp_customer_code: "C1",
    display_name: "Dana",
    role: "admin",
  },
  catalog: { item_number: "GLOVES", description: "Gloves", unit_of_measure: "BX", pack_size: 1 },
  closets: { erp_customer_code: "C1", name: "Lab", location: "Floor 2", count_frequency_days: 14 },
  "closet-items": {
    erp_customer_code: "C1",
    closet_name: "Lab",
    item_number: "GLOVES",
    par: 10,
    max: 30,
  },
};

/** The file is deleted when the test ends. */
export async function writeTemporaryFile(content: string | Uint8Array): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), "parline-test-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = join(directory, "file");
  await writeFile(filePath, content);
  return filePath;
}

/** Imports a CSV file of `rows`, adding a valid default for each required column that they omit. */
export async function importRows(
  database: PooledDatabase,
  kind: ImportKind,
  rows: Record<string, string | number>[],
  options?: ImportOptions,
) {
  const csv = Papa.unparse(rows.map((row) => ({ ...REQUIRED_CELLS[kind], ...row })));
  return importFile(database, kind, await writeTemporaryFile(csv), options);
}

export function getExamplePath(kind: ImportKind): string {
  return fileURLToPath(new URL(`../../examples/${kind}.csv`, import.meta.url));
}

export async function importExamples(database: PooledDatabase): Promise<void> {
  for (const kind of KINDS_IN_IMPORT_ORDER) await importFile(database, kind, getExamplePath(kind));
}

export async function exportText(
  database: PooledDatabase,
  kind: ExportKind,
  filter: ExportFilter = {},
) {
  const output = new PassThrough();
  const csv = text(output);
  await exportCsv(database, kind, filter, output);
  output.end();
  return csv;
}

export async function exportRows(
  database: PooledDatabase,
  kind: ExportKind,
  filter?: ExportFilter,
) {
  const csv = await exportText(database, kind, filter);
  return Papa.parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data;
}
