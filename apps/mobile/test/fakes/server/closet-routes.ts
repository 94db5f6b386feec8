import type { Api } from "@/api/api";
import { ApiError } from "@/api/errors";
import type { ClosetItem, ClosetItemList, User } from "@/api/generated/model";

import { buildClosetItem } from "../../support/builders";
import {
  assertAdmin,
  type FakeDatabase,
  getCatalogItem,
  getCloset,
  getContentVersion,
  requireRecord,
} from "./fake-database";

export function createClosetRoutes(database: FakeDatabase, user: User) {
  const closets = database.closets.filter((closet) => closet.accountId === user.accountId);

  function getItemList(closetId: string): ClosetItemList {
    getCloset(database, user, closetId);
    const items = database.closetItems
      .filter((item) => item.closetId === closetId)
      .map((item, sortOrder) => ({ ...item, sortOrder }));
    return { items, itemsVersion: getContentVersion(items) };
  }

  function getClosetItem(closetItemId: string): ClosetItem {
    return requireRecord(
      database.closetItems.find(({ id }) => id === closetItemId),
      "Item not in this closet",
    );
  }

  return {
    async listClosets(cachedList) {
      const items = closets
        .map((closet) => {
          const list = getItemList(closet.id);
          return { ...closet, itemCount: list.items.length, itemsVersion: list.itemsVersion };
        })
        .sort((first, second) => first.nextDueDate.localeCompare(second.nextDueDate));
      const version = String(getContentVersion(items));
      return cachedList?.version === version ? cachedList : { items, version };
    },
    listClosetItems: async (closetId) => getItemList(closetId),
    async listClosetItemBatch(closetIds) {
      return closets
        .filter(({ id }) => closetIds.includes(id))
        .map(({ id }) => ({ closetId: id, ...getItemList(id) }));
    },
    async saveSequence(closetId, closetItemIds) {
      getCloset(database, user, closetId);
      const listedItems = closetItemIds.flatMap((id) =>
        database.closetItems.filter((item) => item.id === id),
      );
      database.closetItems = [...new Set([...listedItems, ...database.closetItems])];
    },
    async linkItem(closetId, { catalogItemId, par, max }) {
      assertAdmin(user);
      if (getItemList(closetId).items.some((item) => item.catalogItemId === catalogItemId)) {
        throw new ApiError(409, "already_linked", "This item is already in the closet");
      }
      const catalogItem = getCatalogItem(database, catalogItemId);
      const item = buildClosetItem({
        id: `${closetId}-${catalogItemId}`,
        closetId,
        catalogItem,
        par,
        max,
      });
      database.closetItems.push(item);
      return item;
    },
    async updateParLevels(closetItemId, levels) {
      assertAdmin(user);
      return Object.assign(getClosetItem(closetItemId), levels);
    },
    async unlinkItem(closetItemId) {
      assertAdmin(user);
      const unlinkedItem = getClosetItem(closetItemId);
      database.closetItems = database.closetItems.filter((item) => item !== unlinkedItem);
    },
  } satisfies Partial<Api>;
}
