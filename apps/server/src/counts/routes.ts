import { defineRoute } from "../http/route.ts";
import { idParamsSchema } from "../http/schemas.ts";
import { listCounts } from "./count-history.ts";
import { listItemHistory } from "./item-history.ts";
import {
  countPageQuerySchema,
  countPageSchema,
  itemHistoryListSchema,
  submitCountRequestSchema,
  submitCountResultSchema,
} from "./schemas.ts";
import { submitCount } from "./submit-count.ts";

export const countRoutes = [
  defineRoute({
    operationId: "submitCount",
    summary:
      "Store a count and move the schedule; a duplicate returns the original result with 200",
    method: "post",
    path: "/sessions",
    access: "user",
    body: submitCountRequestSchema,
    responses: { 200: submitCountResultSchema, 201: submitCountResultSchema },
    errors: ["not_found", "conflict"],
    async handleRequest({ body, user }, dependencies) {
      const { result, isDuplicate } = await submitCount(dependencies, user, body);
      return { status: isDuplicate ? 200 : 201, body: result };
    },
  }),

  defineRoute({
    operationId: "listCounts",
    summary: "List a closet's counts with their lines, newest first",
    method: "get",
    path: "/closets/{id}/sessions",
    access: "user",
    params: idParamsSchema,
    query: countPageQuerySchema,
    responses: { 200: countPageSchema },
    errors: ["not_found"],
    async handleRequest({ params, query, user }, { database }) {
      const page = await listCounts(database, user.accountId, params.id, query.cursor);
      return { status: 200, body: page };
    },
  }),

  defineRoute({
    operationId: "listItemHistory",
    summary:
      "List each item's counted and ordered quantities over the last 12 counts, oldest first",
    method: "get",
    path: "/closets/{id}/item-history",
    access: "admin",
    params: idParamsSchema,
    responses: { 200: itemHistoryListSchema },
    errors: ["not_found"],
    async handleRequest({ params, user }, { database }) {
      const items = await listItemHistory(database, user.accountId, params.id);
      return { status: 200, body: { items } };
    },
  }),
];
