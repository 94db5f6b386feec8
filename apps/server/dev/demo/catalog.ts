import { readFile } from "node:fs/promises";

import Papa from "papaparse";

import { normalizeBarcode } from "../../src/catalog/barcodes.ts";
import type { CatalogItem } from "../../src/catalog/schemas.ts";

interface CatalogRow {
  item_number: string;
  description: string;
  unit_of_measure: string;
  pack_size: string;
  barcode: string;
  pack_barcode: string;
  unit_price: string;
  active: string;
}

/** The products are fictional. Their GTINs use 0614141, the company prefix of GS1's own examples. */
export async function readDemoCatalog(): Promise<CatalogItem[]> {
  const csv = await readFile(new URL("catalog.csv", import.meta.url), "utf8");
  const { data: rows } = Papa.parse<CatalogRow>(csv, { header: true, skipEmptyLines: true });

  return rows.map((row) => ({
    id: row.item_number,
    description: row.description,
    unitOfMeasure: row.unit_of_measure,
    packSize: Number(row.pack_size),
    barcode: normalizeBarcode(row.barcode) || null,
    packBarcode: normalizeBarcode(row.pack_barcode) || null,
    unitPrice: row.unit_price || null,
    active: row.active === "yes",
  }));
}
