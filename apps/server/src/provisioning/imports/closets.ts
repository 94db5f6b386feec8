import { randomUUID } from "node:crypto";

import { z } from "zod";

import { getCalendarDate } from "../../counts/schedule.ts";
import { matchesAny } from "../../db/matches-any.ts";
import { closets } from "../../db/schema/closets.ts";
import { generateRandomCode } from "../../random-code.ts";
import { createDateCell } from "../cells/date.ts";
import { createIntegerCell } from "../cells/number.ts";
import { booleanCell, createCodeCell, createTextCell } from "../cells/text.ts";
import { type AccountRow, resolveAccounts } from "./account-references.ts";
import { type ClosetRecord, getClosetKey, lockClosets } from "./closet-references.ts";
import {
  type CellFormat,
  type Change,
  type ImportContext,
  type Importer,
  isInsertOrUpdate,
} from "./importer.ts";
import { describeReformattedCode, isReformattedCode } from "./reformatted-codes.ts";

const MAX_COUNT_FREQUENCY_DAYS = 730;

type ClosetValues = z.output<ReturnType<typeof createRowSchema>>;

const identifierSchema = z.object({ erp_customer_code: createCodeCell(), name: createTextCell() });

function createRowSchema({ decimalSeparator, dateOrder }: CellFormat) {
  return identifierSchema.extend({
    location: createTextCell(),
    count_frequency_days: createIntegerCell(1, MAX_COUNT_FREQUENCY_DAYS, decimalSeparator),
    next_due_date: createDateCell(dateOrder).nullish(),
    qr_code: createCodeCell().nullish(),
    active: booleanCell.nullish(),
  });
}

export const closetImporter: Importer<ClosetValues, z.output<typeof identifierSchema>> = {
  table: closets,
  createRowSchema,
  numberColumns: ["count_frequency_days"],
  identifierSchema,
  keyColumn: "name",
  getKey: (values) => getClosetKey(values.erp_customer_code, values.name),
  checkReferences: resolveAccounts,

  async planChanges(rows, context) {
    const accountRows = await resolveAccounts(rows, context);
    const closetsByKey = await lockClosets(context.transaction, accountRows);
    const mergedRows = accountRows.map((row) => {
      const before = closetsByKey.get(getClosetKey(row.account.id, row.values.name));
      return { ...row, before, after: mergeCloset(row, before, context) };
    });
    const changes = mergedRows.filter(isInsertOrUpdate);

    reportReformattedQrCodes(changes, context);
    await reportQrCodeConflicts(changes, context);
    const unappliedRows = mergedRows.filter(({ values, after }) =>
      hasUnappliedValues(values, after),
    );
    return { changes, unappliedRowCount: unappliedRows.length };
  },
};

function mergeCloset(
  { values, account }: AccountRow<ClosetValues>,
  stored: ClosetRecord | undefined,
  { overwrite, now }: ImportContext,
): ClosetRecord {
  // Counts move the due date and labels carry the QR code, so an old file must not reset them.
  const protectedValues = overwrite ? undefined : stored;
  const nextDueDate = protectedValues?.nextDueDate ?? values.next_due_date ?? stored?.nextDueDate;
  const qrCode = protectedValues?.qrCode ?? values.qr_code ?? stored?.qrCode;
  return {
    id: stored?.id ?? randomUUID(),
    accountId: account.id,
    name: values.name,
    locationText: values.location,
    countFrequencyDays: values.count_frequency_days,
    nextDueDate: nextDueDate ?? getCalendarDate(now, account.timeZone),
    qrCode: qrCode ?? `PL-${generateRandomCode(2)}`,
    active: values.active ?? stored?.active ?? true,
  };
}

function hasUnappliedValues(values: ClosetValues, { nextDueDate, qrCode }: ClosetRecord): boolean {
  return (
    (values.next_due_date ?? nextDueDate) !== nextDueDate || (values.qr_code ?? qrCode) !== qrCode
  );
}

function reportReformattedQrCodes(
  changes: Change<ClosetRecord>[],
  { errors }: ImportContext,
): void {
  for (const { rowNumber, before, after } of changes) {
    if (!before || !isReformattedCode(after.qrCode, before.qrCode)) continue;
    const message = describeReformattedCode(before.qrCode);
    errors.add({ rowNumber, column: "qr_code", value: after.qrCode, message });
  }
}

async function reportQrCodeConflicts(
  changes: Change<ClosetRecord>[],
  { transaction, errors }: ImportContext,
): Promise<void> {
  const qrCodes = changes.map((change) => change.after.qrCode);
  const owners: ClosetRecord[] = await transaction
    .select()
    .from(closets)
    .where(matchesAny(closets.qrCode, qrCodes));
  const ownersByQrCode = new Map(owners.map((closet) => [closet.qrCode, closet]));

  for (const { rowNumber, after } of changes) {
    const owner = ownersByQrCode.get(after.qrCode);
    if (!owner) {
      ownersByQrCode.set(after.qrCode, after);
    } else if (owner.id !== after.id) {
      const message = `is already the QR code of closet "${owner.name}"`;
      errors.add({ rowNumber, column: "qr_code", value: after.qrCode, message });
    }
  }
}
