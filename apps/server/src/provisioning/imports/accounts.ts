import { randomUUID } from "node:crypto";

import { z } from "zod";

import { accounts } from "../../db/schema/accounts.ts";
import { countryCell, currencyCell, timeZoneCell } from "../cells/standard-codes.ts";
import { createCodeCell, createTextCell } from "../cells/text.ts";
import { type Account, loadAccountsByCode } from "./account-references.ts";
import { type Change, type Importer, isInsertOrUpdate, mergeOptional } from "./importer.ts";
import {
  describeReformattedCode,
  isReformattedCode,
  reportReformattedKeys,
} from "./reformatted-codes.ts";
import type { RowErrors } from "./row-errors.ts";

const DEFAULT_CURRENCY = "USD";

const identifierSchema = z.object({ erp_customer_code: createCodeCell() });

const rowSchema = identifierSchema.extend({
  name: createTextCell(),
  time_zone: timeZoneCell,
  currency: currencyCell.nullish(),
  street: createTextCell().nullish(),
  city: createTextCell().nullish(),
  state: createTextCell().nullish(),
  postal_code: createCodeCell().nullish(),
  country: countryCell.nullish(),
});

type AccountValues = z.output<typeof rowSchema>;

export const accountImporter: Importer<AccountValues, z.output<typeof identifierSchema>> = {
  table: accounts,
  createRowSchema: () => rowSchema,
  numberColumns: [],
  identifierSchema,
  keyColumn: "erp_customer_code",
  getKey: (values) => values.erp_customer_code,

  async planChanges(rows, context) {
    await reportReformattedKeys(rows, "erp_customer_code", accounts.erpCustomerCode, context);
    const accountsByCode = await loadAccountsByCode(context.transaction, rows);
    const changes = rows.map(({ rowNumber, values }) => {
      const before = accountsByCode.get(values.erp_customer_code);
      return { rowNumber, before, after: mergeAccount(values, before) };
    });
    for (const change of changes) checkPostalCode(change, context.errors);
    return { changes: changes.filter(isInsertOrUpdate) };
  },
};

function mergeAccount(values: AccountValues, stored: Account | undefined): Account {
  return {
    id: stored?.id ?? randomUUID(),
    erpCustomerCode: values.erp_customer_code,
    name: values.name,
    timeZone: values.time_zone,
    currency: values.currency ?? stored?.currency ?? DEFAULT_CURRENCY,
    street: mergeOptional(values.street, stored?.street),
    city: mergeOptional(values.city, stored?.city),
    state: mergeOptional(values.state, stored?.state),
    postalCode: mergeOptional(values.postal_code, stored?.postalCode),
    country: mergeOptional(values.country, stored?.country),
  };
}

function checkPostalCode({ rowNumber, before, after }: Change<Account>, errors: RowErrors): void {
  if (after.postalCode === null) return;

  const cell = { rowNumber, column: "postal_code", value: after.postalCode };
  if (after.country === "US" && /^\d{3,4}$/.test(after.postalCode)) {
    errors.add({ ...cell, message: "is too short for a ZIP code. Restore its leading zeros" });
  } else if (before?.postalCode && isReformattedCode(after.postalCode, before.postalCode)) {
    errors.add({ ...cell, message: describeReformattedCode(before.postalCode) });
  }
}
