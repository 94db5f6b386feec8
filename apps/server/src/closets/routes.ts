import { defineRoute } from "../http/route.ts";
import { idParamsSchema } from "../http/schemas.ts";
import { listClosetItemBatch, listClosetItems } from "./closet-items.ts";
import { listClosets } from "./closet-list.ts";
import { linkItem, unlinkItem, updateParLevels } from "./item-settings.ts";
import {
  closetItemBatchQuerySchema,
  closetItemBatchSchema,
  closetItemListSchema,
  closetItemSchema,
  closetListQuerySchema,
  closetListSchema,
  linkItemRequestSchema,
  saveSequenceRequestSchema,
  updateParLevelsRequestSchema,
} from "./schemas.ts";
import { saveSequence } from "./sequence.ts";

export const closetRoutes = [
  defineRoute({
    operationId: "listClosets",
    summary: "List the account's active closets by due date; 204 if knownVersion is current",
    method: "get",
    path: "/closets",
    access: "user",
    query: closetListQuerySchema,
    responses: { 200: closetListSchema, 204: null },
    async handleRequest({ query, user }, { database }) {
      const list = await listClosets(database, user.accountId);
      return list.version === query.knownVersion ? { status: 204 } : { status: 200, body: list };
    },
  }),

  defineRoute({
    operationId: "listClosetItems",
    summary: "List a closet's items in counting sequence",
    method: "get",
    path: "/closets/{id}/items",
    access: "user",
    params: idParamsSchema,
    responses: { 200: closetItemListSchema },
    errors: ["not_found"],
    async handleRequest({ params, user }, { database }) {
      return { status: 200, body: await listClosetItems(database, user.accountId, params.id) };
    },
  }),

  defineRoute({
    operationId: "listClosetItemBatch",
    summary: "Download several closets' items for offline use; unknown closets are omitted",
    method: "get",
    path: "/closet-items",
    access: "user",
    query: closetItemBatchQuerySchema,
    responses: { 200: closetItemBatchSchema },
    async handleRequest({ query, user }, { database }) {
      const items = await listClosetItemBatch(database, user.accountId, query.closetIds);
      return { status: 200, body: { items } };
    },
  }),

  defineRoute({
    operationId: "saveSequence",
    summary: "Save the counting sequence; removed items are ignored and omitted ones go last",
    method: "put",
    path: "/closets/{id}/sequence",
    access: "user",
    params: idParamsSchema,
    body: saveSequenceRequestSchema,
    responses: { 204: null },
    errors: ["not_found"],
    async handleRequest({ params, body, user }, { database }) {
      await saveSequence(database, user.accountId, params.id, body.closetItemIds);
      return { status: 204 };
    },
  }),

  defineRoute({
    operationId: "linkItem",
    summary: "Link a catalog item to a closet, at the end of its sequence",
    method: "post",
    path: "/closets/{id}/items",
    access: "admin",
    params: idParamsSchema,
    body: linkItemRequestSchema,
    responses: { 201: closetItemSchema },
    errors: ["not_found", "already_linked"],
    async handleRequest({ params, body, user }, { database }) {
      return { status: 201, body: await linkItem(database, user.accountId, params.id, body) };
    },
  }),

  defineRoute({
    operationId: "updateParLevels",
    summary: "Change a closet item's par and max",
    method: "put",
    path: "/closet-items/{id}",
    access: "admin",
    params: idParamsSchema,
    body: updateParLevelsRequestSchema,
    responses: { 200: closetItemSchema },
    errors: ["not_found"],
    async handleRequest({ params, body, user }, { database }) {
      const closetItem = await updateParLevels(database, user.accountId, params.id, body);
      return { status: 200, body: closetItem };
    },
  }),

  defineRoute({
    operationId: "unlinkItem",
    summary: "Remove an item from its closet; its count history remains",
    method: "delete",
    path: "/closet-items/{id}",
    access: "admin",
    params: idParamsSchema,
    responses: { 204: null },
    errors: ["not_found"],
    async handleRequest({ params, user }, { database }) {
      await unlinkItem(database, user.accountId, params.id);
      return { status: 204 };
    },
  }),
];
