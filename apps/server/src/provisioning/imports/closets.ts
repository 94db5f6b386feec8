import { randomUUID } from "node:crypto";

import { z } from "zod";

import { getCalendarDate } from "../../counts/schedule.ts";
import { closets } from "../../db/schema/closets.ts";
import { generateRandomCode } from "../../random-code.ts";
import { createDateCell } from "../cells/date.ts";
import { createIntegerCell } from "../cells/number.ts";
import { booleanCell, createCodeCell, createTextCell } from "../cells/text.ts";
import { type AccountRow, resolveAccounts } from "./account-references.ts";
import { type Closet, getClosetKey, lockClosets } from "./closet-references.ts";
import {
  type CellFormat,
  type Change,
  type ImportContext,
  type Importer,
  isEffectiveChange,
} from "./importer.ts";
import { matchesAny } from "./queries.ts";

const MAX_COUNT_FREQUENCY_DAYS = 730;

type ClosetValues = z.output<ReturnType<typeof createRowSchema>>;

function createRowSchema({ decimalSeparator, dateOrder }: CellFormat) {
  return z.object({
    erp_customer_code: createCodeCell(),
    name: createTextCell(),
    location: createTextCell(),
    count_frequency_days: createIntegerCell(1, MAX_COUNT_FREQUENCY_DAYS, decimalSeparator),
    next_due_date: createDateCell(dateOrder).nullish(),
    qr_code: createCodeCell().nullish(),
    active: booleanCell.nullish(),
  });
}

export const closetImporter: Importer<ClosetValues> = {
  table: closets,
  createRowSchema,
  numberColumns: ["count_frequency_days"],
  keyColumn: "name",
  getKey: (values) => getClosetKey(values.erp_customer_code, values.name),

  async planChanges(rows, context) {
    const accountRows = await resolveAccounts(rows, context);
    const closetsByKey = await lockClosets(context.transaction, accountRows);
    const mergedRows = accountRows.map((row) => {
      const before = closetsByKey.get(getClosetKey(row.account.id, row.values.name));
      return { ...row, before, after: mergeCloset(row, before, context) };
    });
    const changes = mergedRows.filter(isEffectiveChange);

    await reportQrCodeConflicts(changes, context);
    const keptRows = mergedRows.filter(({ values, after }) => hasUnappliedValues(values, after));
    return { changes, keptRowCount: keptRows.length };
  },
};

function mergeCloset(
  { values, account }: AccountRow<ClosetValues>,
  stored: Closet | undefined,
  { overwrite, now }: ImportContext,
): Closet {
  // Counts move the due date and labels carry the QR code, so an old file must not reset them.
  const kept = overwrite ? undefined : stored;
  const nextDueDate = kept?.nextDueDate ?? values.next_due_date ?? stored?.nextDueDate;
  const qrCode = kept?.qrCode ?? values.qr_code ?? stored?.qrCode;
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

function hasUnappliedValues(values: ClosetValues, { nextDueDate, qrCode }: Closet): boolean {
  return (
    (values.next_due_date ?? nextDueDate) !== nextDueDate || (values.qr_code ?? qrCode) !== qrCode
  );
}

async function reportQrCodeConflicts(
  changes: Change<Closet>[],
  { transaction, errors }: ImportContext,
): Promise<void> {
  const qrCodes = changes.map((change) => change.after.qrCode);
  const owners: Closet[] = await transaction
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
