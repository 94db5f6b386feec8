import { z } from "zod";

import { incrementItemsVersions } from "../../closets/items-version.ts";
import type { Database } from "../../db/database.ts";
import { catalogItems } from "../../db/schema/catalog.ts";
import { closetItems } from "../../db/schema/closets.ts";
import { MAX_CLOSET_ITEM_COUNT, MAX_ITEM_NUMBER_LENGTH, MAX_QUANTITY } from "../../limits.ts";
import { createIntegerCell } from "../cells/number.ts";
import { createCodeCell, createTextCell } from "../cells/text.ts";
import { resolveAccounts } from "./account-references.ts";
import { type ClosetItem, mergeClosetItems } from "./closet-item-merge.ts";
import { getClosetKey, lockClosets } from "./closet-references.ts";
import type { CellFormat, Change, ImportContext, Importer, ImportRow } from "./importer.ts";
import { matchesAny } from "./queries.ts";
import type { RowErrors } from "./row-errors.ts";

type ClosetItemValues = z.output<ReturnType<typeof createRowSchema>>;
type ClosetItemRow = ImportRow<ClosetItemValues>;

interface ClosetGroup {
  closetName: string;
  rows: ClosetItemRow[];
  storedItems: ClosetItem[];
}

function createRowSchema({ decimalSeparator }: CellFormat) {
  const integerCell = createIntegerCell(0, MAX_QUANTITY, decimalSeparator);
  return z
    .object({
      erp_customer_code: createCodeCell(),
      closet_name: createTextCell(),
      item_number: createCodeCell(MAX_ITEM_NUMBER_LENGTH),
      par: integerCell,
      max: integerCell,
      sequence: integerCell.nullish(),
    })
    .refine((row) => row.max >= row.par, { path: ["max"], error: "is below par" });
}

export const closetItemImporter: Importer<ClosetItemValues> = {
  table: closetItems,
  createRowSchema,
  numberColumns: ["par", "max", "sequence"],
  keyColumn: "item_number",
  getKey: (values) =>
    `${getClosetKey(values.erp_customer_code, values.closet_name)}\n${values.item_number}`,

  async planChanges(rows, context) {
    const { transaction, errors, overwrite } = context;
    await reportUnknownItems(rows, context);
    const groupsByClosetId = await groupRowsByCloset(rows, context);
    await addStoredItems(transaction, groupsByClosetId);

    const plans = [...groupsByClosetId].map(([closetId, group]) => {
      const plan = mergeClosetItems(closetId, group.rows, group.storedItems, overwrite);
      reportFullCloset(group, plan.changes, errors);
      return plan;
    });
    const changes = plans.flatMap((plan) => plan.changes);
    const changedClosetIds = new Set(changes.map((change) => change.after.closetId));
    return {
      changes,
      keptRowCount: plans.reduce((sum, plan) => sum + plan.keptRowCount, 0),
      onSaved: () => incrementItemsVersions(transaction, [...changedClosetIds]),
    };
  },
};

async function reportUnknownItems(rows: ClosetItemRow[], { transaction, errors }: ImportContext) {
  const itemNumbers = rows.map((row) => row.values.item_number);
  const knownItems = await transaction
    .select({ id: catalogItems.id })
    .from(catalogItems)
    .where(matchesAny(catalogItems.id, itemNumbers));
  const knownItemNumbers = new Set(knownItems.map((item) => item.id));

  for (const { rowNumber, values } of rows) {
    if (knownItemNumbers.has(values.item_number)) continue;
    const message = "is not in the catalog. Check its leading zeros, or import the catalog first";
    errors.add({ rowNumber, column: "item_number", value: values.item_number, message });
  }
}

/** Adds an error for each row whose account or closet is unknown. */
async function groupRowsByCloset(rows: ClosetItemRow[], context: ImportContext) {
  const accountRows = await resolveAccounts(rows, context);
  const closetsByKey = await lockClosets(context.transaction, accountRows);
  const groupsByClosetId = new Map<string, ClosetGroup>();

  for (const { rowNumber, values, account } of accountRows) {
    const closetName = values.closet_name;
    const closet = closetsByKey.get(getClosetKey(account.id, closetName));
    if (!closet) {
      const message = `is not a closet of account "${account.erpCustomerCode}". Import the closets first`;
      context.errors.add({ rowNumber, column: "closet_name", value: closetName, message });
      continue;
    }
    const group = groupsByClosetId.get(closet.id) ?? { closetName, rows: [], storedItems: [] };
    group.rows.push({ rowNumber, values });
    groupsByClosetId.set(closet.id, group);
  }
  return groupsByClosetId;
}

async function addStoredItems(transaction: Database, groupsByClosetId: Map<string, ClosetGroup>) {
  const storedItems = await transaction
    .select()
    .from(closetItems)
    .where(matchesAny(closetItems.closetId, [...groupsByClosetId.keys()]));
  for (const item of storedItems) groupsByClosetId.get(item.closetId)?.storedItems.push(item);
}

function reportFullCloset(group: ClosetGroup, changes: Change<ClosetItem>[], errors: RowErrors) {
  const linkedItemCount = group.storedItems.filter((item) => item.active).length;
  const additions = changes.filter((change) => !change.before?.active);
  const firstExcessAddition = additions[MAX_CLOSET_ITEM_COUNT - linkedItemCount];
  if (!firstExcessAddition) return;
  errors.add({
    rowNumber: firstExcessAddition.rowNumber,
    column: "closet_name",
    value: group.closetName,
    message: `would exceed the limit of ${MAX_CLOSET_ITEM_COUNT.toLocaleString("en")} items in a closet`,
  });
}
