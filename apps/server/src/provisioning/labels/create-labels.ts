import { and, eq } from "drizzle-orm";

import type { Database } from "../../db/database.ts";
import { catalogItems } from "../../db/schema/catalog.ts";
import { closetItems, closets } from "../../db/schema/closets.ts";
import { getAccountByCode } from "../accounts.ts";
import { drawDoorLabel } from "./door-label.ts";
import { LabelDocument } from "./label-document.ts";
import { DOOR_LABEL_SHEETS, type PaperSize, SHELF_LABEL_SHEETS } from "./label-sheets.ts";
import { drawShelfLabel } from "./shelf-label.ts";

export interface LabelOptions {
  paper: PaperSize;
  /** The name of the only closet to label. */
  closet?: string;
  /** The path of a font for text that the built-in fonts cannot print. */
  font?: string;
}

/** One label per active closet, by name. */
export async function createDoorLabels(
  database: Database,
  erpCustomerCode: string,
  { paper, closet: closetName, font }: LabelOptions,
): Promise<LabelDocument> {
  const document = new LabelDocument(DOOR_LABEL_SHEETS[paper], paper, font);
  for (const closet of await listClosets(database, erpCustomerCode, closetName)) {
    drawDoorLabel(document, closet);
  }
  return document;
}

/** One label per linked item, closet by closet, in counting order. */
export async function createShelfLabels(
  database: Database,
  erpCustomerCode: string,
  { paper, closet: closetName, font }: LabelOptions,
): Promise<LabelDocument> {
  const document = new LabelDocument(SHELF_LABEL_SHEETS[paper], paper, font);
  for (const closet of await listClosets(database, erpCustomerCode, closetName)) {
    for (const item of await listItems(database, closet.id)) {
      drawShelfLabel(document, { ...item, closetName: closet.name });
    }
  }
  if (document.labelCount === 0) throw new Error("There are no closet items to label.");
  return document;
}

async function listClosets(database: Database, erpCustomerCode: string, closetName?: string) {
  const account = await getAccountByCode(database, erpCustomerCode);
  const activeClosets = await database
    .select()
    .from(closets)
    .where(and(eq(closets.accountId, account.id), eq(closets.active, true)));

  // Ignores letter case, and sorts "Room 2" before "Room 10".
  const collator = new Intl.Collator("en", { numeric: true, sensitivity: "accent" });
  const matches = activeClosets.filter(
    ({ name }) => closetName === undefined || collator.compare(name, closetName) === 0,
  );
  if (matches.length === 0) {
    const subject = closetName === undefined ? "closets" : `closet named "${closetName}"`;
    throw new Error(`Account "${erpCustomerCode}" has no active ${subject}.`);
  }
  return matches
    .toSorted((left, right) => collator.compare(left.name, right.name))
    .map((closet) => ({ ...closet, accountName: account.name }));
}

function listItems(database: Database, closetId: string) {
  return database
    .select({
      itemNumber: catalogItems.id,
      description: catalogItems.description,
      unitOfMeasure: catalogItems.unitOfMeasure,
      par: closetItems.par,
      max: closetItems.max,
    })
    .from(closetItems)
    .innerJoin(catalogItems, eq(catalogItems.id, closetItems.catalogItemId))
    .where(and(eq(closetItems.closetId, closetId), eq(closetItems.active, true)))
    .orderBy(closetItems.sortOrder, closetItems.catalogItemId);
}
