import { type SQL, sql } from "drizzle-orm";

export interface ExportFilter {
  /** An ERP customer code. */
  account?: string;
  /** The first and last calendar date, in each account's time zone. */
  from?: string;
  to?: string;
}

interface ExportQuery {
  filters: (keyof ExportFilter)[];
  /** The result's column names are the CSV header. */
  buildSql(filter: ExportFilter): SQL;
}

function matchAccount({ account }: ExportFilter): SQL {
  return account === undefined ? sql`true` : sql`accounts.erp_customer_code = ${account}`;
}

function matchDates(timestamp: SQL, { from = "-infinity", to = "infinity" }: ExportFilter): SQL {
  return sql`${selectLocalDate(timestamp)} between ${from} and ${to}`;
}

function selectLocalDate(timestamp: SQL): SQL {
  return sql`(${timestamp} at time zone accounts.time_zone)::date`;
}

function selectIsoTimestamp(timestamp: SQL): SQL {
  return sql`to_char(${timestamp} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS"Z"')`;
}

function selectYesOrNo(condition: SQL): SQL {
  return sql`case when ${condition} then 'yes' else 'no' end`;
}

const accountsQuery: ExportQuery = {
  filters: ["account"],
  buildSql: (filter) => sql`
    select erp_customer_code, name, time_zone, currency, street, city, state, postal_code, country
    from accounts
    where ${matchAccount(filter)}
    order by erp_customer_code collate "C"`,
};

const usersQuery: ExportQuery = {
  filters: ["account"],
  buildSql: (filter) => sql`
    select email, erp_customer_code, display_name, role
    from users
    join accounts on accounts.id = users.account_id
    where ${matchAccount(filter)}
    order by email collate "C"`,
};

/** Writes 1.125 as 1.1250, which an import cannot also read as 1125. */
const unambiguousPrice = sql`case when unit_price >= 1 and scale(unit_price) = 3
  then round(unit_price, 4) else unit_price end`;

const catalogQuery: ExportQuery = {
  filters: [],
  buildSql: () => sql`
    select id as item_number, description, unit_of_measure, pack_size, barcode, pack_barcode,
      ${unambiguousPrice} as unit_price, ${selectYesOrNo(sql`active`)} as active
    from catalog_items
    order by id collate "C"`,
};

const closetsQuery: ExportQuery = {
  filters: ["account"],
  buildSql: (filter) => sql`
    select erp_customer_code, closets.name, location_text as location, count_frequency_days,
      next_due_date, qr_code, ${selectYesOrNo(sql`active`)} as active
    from closets
    join accounts on accounts.id = closets.account_id
    where ${matchAccount(filter)}
    order by erp_customer_code collate "C", closets.name collate "C"`,
};

/** Sorting by key loses the counting order, so the sequence column carries it. */
const closetItemsQuery: ExportQuery = {
  filters: ["account"],
  buildSql: (filter) => sql`
    select erp_customer_code, closets.name as closet_name, catalog_item_id as item_number, par, max,
      row_number() over (partition by closet_id order by sort_order, catalog_item_id) as sequence
    from closet_items
    join closets on closets.id = closet_items.closet_id
    join accounts on accounts.id = closets.account_id
    where closet_items.active and ${matchAccount(filter)}
    order by erp_customer_code collate "C", closets.name collate "C", catalog_item_id collate "C"`,
};

const countsQuery: ExportQuery = {
  filters: ["account", "from", "to"],
  buildSql: (filter) => sql`
    select erp_customer_code, closets.name as closet_name, session_id,
      ${selectLocalDate(sql`submitted_at`)} as count_date,
      ${selectIsoTimestamp(sql`submitted_at`)} as submitted_at,
      email as counted_by, ${selectYesOrNo(sql`qr_validated`)} as qr_validated,
      catalog_item_id as item_number, description, unit_of_measure, quantity,
      ${selectYesOrNo(sql`added_by_scan`)} as added_by_scan
    from count_sessions
    join count_lines on count_lines.session_id = count_sessions.id
    join catalog_items on catalog_items.id = count_lines.catalog_item_id
    join users on users.id = count_sessions.user_id
    join closets on closets.id = count_sessions.closet_id
    join accounts on accounts.id = closets.account_id
    where ${matchAccount(filter)} and ${matchDates(sql`submitted_at`, filter)}
    order by count_sessions.submitted_at, session_id, line_number`,
};

const ordersQuery: ExportQuery = {
  filters: ["account", "from", "to"],
  buildSql: (filter) => sql`
    select erp_customer_code, closets.name as closet_name, order_id,
      ${selectLocalDate(sql`created_at`)} as order_date,
      ${selectIsoTimestamp(sql`created_at`)} as created_at,
      email as created_by, status, status_reason, purchase_order_number, storefront_order_ref,
      catalog_item_id as item_number, description, unit_of_measure, pack_size, quantity,
      unit_price, orders.currency, ${selectYesOrNo(sql`rejected`)} as line_rejected
    from orders
    join order_lines on order_lines.order_id = orders.id
    join users on users.id = orders.created_by
    join closets on closets.id = orders.closet_id
    join accounts on accounts.id = orders.account_id
    where ${matchAccount(filter)} and ${matchDates(sql`created_at`, filter)}
    order by orders.created_at, order_id, line_number`,
};

export const EXPORT_QUERIES = {
  accounts: accountsQuery,
  users: usersQuery,
  catalog: catalogQuery,
  closets: closetsQuery,
  "closet-items": closetItemsQuery,
  counts: countsQuery,
  orders: ordersQuery,
};

export type ExportKind = keyof typeof EXPORT_QUERIES;
