import { describe, expect, test } from "vitest";

import {
  createDoorLabels,
  createShelfLabels,
} from "../../../src/provisioning/labels/create-labels.ts";
import { PAPER_SIZES } from "../../../src/provisioning/labels/label-sheets.ts";
import {
  insertAccount,
  insertCatalogItem,
  insertCloset,
  insertClosetItem,
} from "../../support/builders.ts";
import { setUpTestDatabase } from "../../support/database.ts";
import { importExamples, importRows } from "../../support/import-files.ts";
import { readPdfPages } from "../../support/pdf-reader.ts";

const { database } = await setUpTestDatabase();

async function createDoorLabelsFor(closetRows: Record<string, string>[]) {
  await insertAccount(database, { erpCustomerCode: "C1" });
  await importRows(database, "closets", closetRows);
  return createDoorLabels(database, "C1", { paper: "letter" });
}

describe("door labels", () => {
  test.each(PAPER_SIZES)(
    "on %s paper decode to the QR codes of the account's closets",
    async (paper) => {
      await importExamples(database);

      const document = await createDoorLabels(database, "C-1001", { paper });

      const [page] = await readPdfPages(await document.renderPdf());
      expect(page?.codes).toEqual(["MAPLE-EXAM-2", "MAPLE-MAIN"]);
    },
  );

  test("print the name, location and code, also in Polish and Cyrillic letters", async () => {
    const document = await createDoorLabelsFor([
      { name: "Łódź", location: "Склад 2", qr_code: "PL-7K3M-9QXD" },
    ]);

    const [page] = await readPdfPages(await document.renderPdf());

    expect(page?.text).toMatch(/Łódź Склад 2 .* PL-7K3M-9QXD/);
  });

  test("shorten a name that cannot fit, and keep the location", async () => {
    const document = await createDoorLabelsFor([
      { name: "Sterile supply ".repeat(13), location: "Floor 2" },
    ]);

    const [page] = await readPdfPages(await document.renderPdf());

    expect(page?.text).toContain("… Floor 2");
  });

  test("continue on a second sheet after ten closets, in numeric order", async () => {
    const document = await createDoorLabelsFor(
      Array.from({ length: 11 }, (_, index) => ({
        name: `Room ${index + 1}`,
        qr_code: `R${index + 1}`,
      })),
    );

    const pages = await readPdfPages(await document.renderPdf());

    expect(pages.map((page) => page.codes.join(" "))).toEqual([
      "R1 R2 R3 R4 R5 R6 R7 R8 R9 R10",
      "R11",
    ]);
  });

  test("are refused with the characters that the fonts lack", async () => {
    const document = await createDoorLabelsFor([{ name: "药房 2" }]);

    await expect(document.renderPdf()).rejects.toThrow("characters: 药 房. Pass --font");
  });

  test("are refused for an account without an active closet", async () => {
    await expect(createDoorLabelsFor([{ active: "no" }])).rejects.toThrow(
      'Account "C1" has no active closets.',
    );
  });
});

describe("shelf labels", () => {
  test.each(PAPER_SIZES)(
    "on %s paper decode to the item numbers in counting order",
    async (paper) => {
      await importExamples(database);

      const document = await createShelfLabels(database, "C-1001", {
        paper,
        closet: "Main Supply Room",
      });

      const [page] = await readPdfPages(await document.renderPdf());
      expect(page?.codes).toEqual(["000123", "000124", "SY-0305", "GZ-4040", "AED-220"]);
    },
  );

  test("print the description, unit, closet, par and max", async () => {
    await importExamples(database);

    const document = await createShelfLabels(database, "C-1002", { paper: "letter" });

    const [page] = await readPdfPages(await document.renderPdf());
    expect(page?.text).toBe(
      'Gauze sponge 4" x 4", 12-ply, sterile Unit: Package · Almacén GZ-4040 PAR 12 MAX 48',
    );
  });

  test.each(["MDS-192075-XL-BLUE", "Größe^7", "LONG-code-".repeat(6)])(
    "encode the item number %s",
    async (id) => {
      const account = await insertAccount(database, { erpCustomerCode: "C1" });
      const closet = await insertCloset(database, { accountId: account.id });
      await insertCatalogItem(database, { id });
      await insertClosetItem(database, { closetId: closet.id, catalogItemId: id });

      const document = await createShelfLabels(database, "C1", { paper: "letter" });

      const [page] = await readPdfPages(await document.renderPdf());
      expect(page?.codes).toEqual([id]);
    },
  );
});
