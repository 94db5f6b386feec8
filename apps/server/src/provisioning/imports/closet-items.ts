import { z } from "zod";

import { incrementItemsVersions } from "../../closets/items-version.ts";
import type { Database } from "../../db/database.ts";
import { matchesAny } from "../../db/matches-any.ts";
import { catalogItems } from "../../db/schema/catalog.ts";
import { closetItems } from "../../db/schema/closets.ts";
import { MAX_CLOSET_ITEM_COUNT, MAX_ITEM_NUMBER_LENGTH, MAX_QUANTITY } from "../../limits.ts";
import { createIntegerCell } from "../cells/number.ts";
import { createCodeCell, createTextCell } from "../cells/text.ts";
import { type ClosetItemRecord, mergeClosetItems } from "./closet-item-merge.ts";
import { type ClosetRow, getClosetKey, resolveClosets } from "./closet-references.ts";
import type { CellFormat, Change, ImportContext, Importer, ImportRow } from "./importer.ts";
import type { RowErrors } from "./row-errors.ts";

type ClosetItemValues = z.output<ReturnType<typeof createRowSchema>>;
type Identifiers = z.output<typeof identifierSchema>;
type ClosetItemRow = ImportRow<ClosetItemValues>;

interface ClosetGroup {
  closetName: string;
  rows: ClosetItemRow[];
  storedItems: ClosetItemRecord[];
}

const identifierSchema = z.object({
  erp_customer_code: createCodeCell(),
  closet_name: createTextCell(),
  item_number: createCodeCell(MAX_ITEM_NUMBER_LENGTH),
});

function createRowSchema({ decimalSeparator }: CellFormat) {
  const integerCell = createIntegerCell(0, MAX_QUANTITY, decimalSeparator);
  return identifierSchema
    .extend({ par: integerCell, max: integerCell, sequence: integerCell.nullish() })
    .refine((row) => row.max >= row.par, { path: ["max"], error: "is below par" });
}

export const closetItemImporter: Importer<ClosetItemValues, Identifiers> = {
  table: closetItems,
  createRowSchema,
  numberColumns: ["par", "max", "sequence"],
  identifierSchema,
  keyColumn: "item_number",
  getKey: (values) =>
    `${getClosetKey(values.erp_customer_code, values.closet_name)}\n${values.item_number}`,
  checkReferences: resolveReferences,

  async planChanges(rows, context) {
    const { transaction, errors, overwrite } = context;
    const groupsByClosetId = groupRowsByCloset(await resolveReferences(rows, context));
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
      unappliedRowCount: plans.reduce((sum, plan) => sum + plan.unappliedRowCount, 0),
      onSaved: () => incrementItemsVersions(transaction, [...changedClosetIds]),
    };
  },
};

async function resolveReferences<Values extends Identifiers>(
  rows: ImportRow<Values>[],
  context: ImportContext,
) {
  await reportUnknownItems(rows, context);
  return resolveClosets(rows, context);
}

async function reportUnknownItems(
  rows: ImportRow<Identifiers>[],
  { transaction, errors }: ImportContext,
) {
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

function groupRowsByCloset(rows: ClosetRow<ClosetItemValues>[]): Map<string, ClosetGroup> {
  const groupsByClosetId = new Map<string, ClosetGroup>();
  for (const { rowNumber, values, closet } of rows) {
    const group = groupsByClosetId.get(closet.id) ?? {
      closetName: closet.name,
      rows: [],
      storedItems: [],
    };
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

function reportFullCloset(
  group: ClosetGroup,
  changes: Change<ClosetItemRecord>[],
  errors: RowErrors,
) {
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
