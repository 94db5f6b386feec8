import type { Page } from "@/api/api";
import { ApiError } from "@/api/errors";
import type {
  Account,
  CatalogItem,
  Closet,
  ClosetItem,
  ItemHistory,
  Order,
  SubmitCountResult,
  SubmittedCount,
  User,
} from "@/api/generated/model";

import { buildAccount, buildUser } from "../../support/builders";

export const COUNTER = buildUser();
export const ADMIN = buildUser({
  id: "user-2",
  email: "admin@lakeside.example",
  role: "admin",
  displayName: "Dana Whitfield",
});

/** The fake server's state. A test may change it at any time. */
export interface FakeDatabase {
  account: Account;
  users: User[];
  /** `itemCount` and `itemsVersion` are derived from `closetItems`. */
  closets: Closet[];
  /** In counting order. */
  closetItems: ClosetItem[];
  /** The catalog holds these and the items of `closetItems`. */
  catalogItems: CatalogItem[];
  /** Newest first. */
  counts: SubmittedCount[];
  /** Returned again when a count is submitted twice. */
  countResults: SubmitCountResult[];
  /** Newest first. */
  orders: Order[];
  /** Returned for every closet. */
  itemHistory: ItemHistory[];
  /** Whether the storefront holds new orders for approval. */
  requiresApproval: boolean;
  pageSize: number;
  catalogPageSize: number;
}

export function createFakeDatabase(overrides: Partial<FakeDatabase>): FakeDatabase {
  return copyAsJson({
    account: buildAccount(),
    users: [COUNTER, ADMIN],
    closets: [],
    closetItems: [],
    catalogItems: [],
    counts: [],
    countResults: [],
    orders: [],
    itemHistory: [],
    requiresApproval: false,
    pageSize: 50,
    catalogPageSize: 2_000,
    ...overrides,
  });
}

/** Copies `value` as HTTP would, so that the app and the fake server share no object. */
export function copyAsJson<Value>(value: Value): Value {
  return value === undefined ? value : JSON.parse(JSON.stringify(value));
}

export function listCatalog({ catalogItems, closetItems }: FakeDatabase): CatalogItem[] {
  const items = [...closetItems.map((item) => item.catalogItem), ...catalogItems];
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

export function requireRecord<Value>(record: Value | undefined, message: string): Value {
  if (record === undefined) throw new ApiError(404, "not_found", message);
  return record;
}

export function getCloset(database: FakeDatabase, user: User, closetId: string): Closet {
  const closet = database.closets.find(
    ({ id, accountId }) => id === closetId && accountId === user.accountId,
  );
  return requireRecord(closet, "Closet not on your account");
}

export function getCatalogItem(database: FakeDatabase, catalogItemId: string): CatalogItem {
  return requireRecord(
    listCatalog(database).find(({ id }) => id === catalogItemId),
    "Item not in catalog",
  );
}

export function assertAdmin(user: User): void {
  if (user.role !== "admin") throw new ApiError(403, "forbidden", "Your role cannot do this");
}

export function getPage<Item>(items: Item[], pageSize: number, cursor = "0"): Page<Item> {
  const endIndex = Number(cursor) + pageSize;
  return {
    items: items.slice(Number(cursor), endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}

const versionsByContent = new Map<string, number>();

/** Returns a number that changes whenever `content` does, so that tests never set versions. */
export function getContentVersion(content: unknown): number {
  const json = JSON.stringify(content);
  const version = versionsByContent.get(json) ?? versionsByContent.size + 1;
  versionsByContent.set(json, version);
  return version;
}
