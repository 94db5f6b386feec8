import { createHash } from "node:crypto";

import { sql } from "drizzle-orm";

import type { Database } from "../db/database.ts";
import { isNotRejectedOrFailed } from "../db/order-conditions.ts";
import { definePreparedSql } from "../db/prepared-query.ts";
import type { Closet, ClosetList } from "./schemas.ts";

const selectClosets = definePreparedSql<Closet>(
  "select_closets",
  sql`
    select
      id,
      account_id as "accountId",
      name,
      location_text as "locationText",
      qr_code as "qrCode",
      count_frequency_days as "countFrequencyDays",
      next_due_date::text as "nextDueDate",
      last_counted_at as "lastCountedAt",
      items_version as "itemsVersion",
      (
        select count(*)::integer from closet_items where closet_id = closets.id and active
      ) as "itemCount",
      (
        select json_build_object(
          'sessionId', id,
          'countedByName', (select display_name from users where users.id = user_id),
          'countedLineCount', counted_line_count,
          'lineCount', line_count
        )
        from count_sessions
        where closet_id = closets.id and submitted_at = closets.last_counted_at
        order by id desc limit 1
      ) as "lastCount",
      (
        select created_at from orders
        where closet_id = closets.id and ${isNotRejectedOrFailed}
        order by created_at desc limit 1
      ) as "lastOrderedAt"
    from closets
    where account_id = ${sql.placeholder("accountId")} and active
    order by next_due_date, name`,
);

export async function listClosets(database: Database, accountId: string): Promise<ClosetList> {
  const items = await selectClosets(database, { accountId });
  // A content hash cannot miss a change, as a counter could if one writer forgot to increment it.
  const version = createHash("sha256").update(JSON.stringify(items)).digest("base64url");
  return { items, version };
}
