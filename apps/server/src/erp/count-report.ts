import { and, eq, isNotNull, sql } from "drizzle-orm";

import type { Database } from "../db/database.ts";
import { getOnlyRow } from "../db/rows.ts";
import { accounts } from "../db/schema/accounts.ts";
import { catalogItems } from "../db/schema/catalog.ts";
import { closets } from "../db/schema/closets.ts";
import { countLines, countSessions } from "../db/schema/counts.ts";
import type { CountReport } from "./erp.ts";

export async function getCountReport(database: Database, sessionId: string): Promise<CountReport> {
  const rows = await database
    .select({
      sessionId: countSessions.id,
      submittedAt: countSessions.submittedAt,
      erpCustomerCode: accounts.erpCustomerCode,
      closet: { id: closets.id, name: closets.name },
    })
    .from(countSessions)
    .innerJoin(closets, eq(closets.id, countSessions.closetId))
    .innerJoin(accounts, eq(accounts.id, closets.accountId))
    .where(eq(countSessions.id, sessionId));
  const lines = await database
    .select({
      catalogItemId: countLines.catalogItemId,
      description: catalogItems.description,
      quantity: sql<number>`${countLines.quantity}`,
      unitOfMeasure: catalogItems.unitOfMeasure,
    })
    .from(countLines)
    .innerJoin(catalogItems, eq(catalogItems.id, countLines.catalogItemId))
    .where(and(eq(countLines.sessionId, sessionId), isNotNull(countLines.quantity)))
    .orderBy(countLines.lineNumber);
  return { ...getOnlyRow(rows), lines };
}
