import { randomUUID } from "node:crypto";

import { z } from "zod";

import { accounts } from "../../db/schema/accounts.ts";
import { countryCell, currencyCell, timeZoneCell } from "../cells/standard-codes.ts";
import { createCodeCell, createTextCell } from "../cells/text.ts";
import { type Account, loadAccountsByCode } from "./account-references.ts";
import { type Importer, isEffectiveChange, mergeOptional } from "./importer.ts";
import { reportLostLeadingZeros } from "./leading-zeros.ts";

const DEFAULT_CURRENCY = "USD";

const rowSchema = z
  .object({
    erp_customer_code: createCodeCell(),
    name: createTextCell(),
    time_zone: timeZoneCell,
    currency: currencyCell.nullish(),
    street: createTextCell().nullish(),
    city: createTextCell().nullish(),
    state: createTextCell().nullish(),
    postal_code: createCodeCell().nullish(),
    country: countryCell.nullish(),
  })
  .refine((row) => row.country !== "US" || !/^\d{3,4}$/.test(row.postal_code ?? ""), {
    path: ["postal_code"],
    error: "is too short for a ZIP code. Restore its leading zeros",
  });

type AccountValues = z.output<typeof rowSchema>;

export const accountImporter: Importer<AccountValues> = {
  table: accounts,
  createRowSchema: () => rowSchema,
  numberColumns: [],
  keyColumn: "erp_customer_code",
  getKey: (values) => values.erp_customer_code,

  async planChanges(rows, context) {
    await reportLostLeadingZeros(rows, "erp_customer_code", accounts.erpCustomerCode, context);
    const accountsByCode = await loadAccountsByCode(context.transaction, rows);
    const changes = rows.map(({ rowNumber, values }) => {
      const before = accountsByCode.get(values.erp_customer_code);
      return { rowNumber, before, after: mergeAccount(values, before) };
    });
    return { changes: changes.filter(isEffectiveChange) };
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
