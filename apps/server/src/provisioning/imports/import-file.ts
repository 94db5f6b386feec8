import { sql } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";

import type { PooledDatabase } from "../../db/database.ts";
import type { Cell } from "../tables/sheet.ts";
import { accountImporter } from "./accounts.ts";
import { iterateBatches } from "./batches.ts";
import { catalogImporter } from "./catalog.ts";
import { closetItemImporter } from "./closet-items.ts";
import { closetImporter } from "./closets.ts";
import type { ImportContext, Importer, ImportPlan } from "./importer.ts";
import { upsertRecords } from "./queries.ts";
import { type ReadOptions, readRows } from "./read-rows.ts";
import { RowErrors } from "./row-errors.ts";
import { userImporter } from "./users.ts";

const IMPORTERS = {
  accounts: accountImporter,
  users: userImporter,
  catalog: catalogImporter,
  closets: closetImporter,
  "closet-items": closetItemImporter,
};

export type ImportKind = keyof typeof IMPORTERS;
export const IMPORT_KINDS = Object.keys(IMPORTERS);

export interface ImportOptions extends ReadOptions {
  dryRun?: boolean;
  overwrite?: boolean;
  now?: Date;
}

export interface ImportSummary {
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
  unappliedRowCount: number;
  ignoredHeadings: Cell[];
}

/** Imports every row of the file, or throws an error that lists the invalid rows. */
export async function importFile(
  database: PooledDatabase,
  kind: ImportKind,
  filePath: string,
  options: ImportOptions = {},
): Promise<ImportSummary> {
  const { dryRun = false, overwrite = false, now = new Date(), onProgress } = options;
  const importer: Importer<unknown, unknown> = IMPORTERS[kind];
  const errors = new RowErrors();
  const { rows, invalidRows, ignoredHeadings } = await readRows(
    importer,
    filePath,
    options,
    errors,
  );

  const { changes, unappliedRowCount = 0 } = await database.transaction(async (transaction) => {
    // Concurrent imports could each pass a check, such as barcode uniqueness, and break it together.
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('import'))`);
    const context = { transaction, errors, overwrite, now, onProgress };
    await importer.checkReferences?.(invalidRows, context);
    const plan = await importer.planChanges(rows, context);
    errors.assertEmpty();
    if (!dryRun && plan.changes.length > 0) await savePlan(importer.table, plan, context);
    return plan;
  });

  const updatedCount = changes.filter((change) => change.before).length;
  return {
    createdCount: changes.length - updatedCount,
    updatedCount,
    unchangedCount: rows.length - changes.length,
    unappliedRowCount,
    ignoredHeadings,
  };
}

async function savePlan(table: PgTable, plan: ImportPlan, context: ImportContext): Promise<void> {
  const records = plan.changes.map((change) => change.after);
  for (const batch of iterateBatches(records, "Saving", context.onProgress)) {
    await upsertRecords(context.transaction, table, batch);
  }
  await plan.onSaved?.();
  // Until autovacuum ran, queries would be planned for the table as it was before the import.
  await context.transaction.execute(sql`analyze ${table}`);
}
