import { getCloset } from "../closets/closet-access.ts";
import { defineRoute } from "../http/route.ts";
import { idParamsSchema } from "../http/schemas.ts";
import { listOrderedItems } from "./open-orders.ts";
import { getOrder, listOrders } from "./order-history.ts";
import { placeOrder } from "./place-order.ts";
import {
  orderedItemListSchema,
  orderPageQuerySchema,
  orderPageSchema,
  orderSchema,
  placeOrderRequestSchema,
} from "./schemas.ts";

export const orderRoutes = [
  defineRoute({
    operationId: "placeOrder",
    summary: "Send an order to the storefront; a duplicate returns the same order with 200",
    method: "post",
    path: "/orders",
    access: "admin",
    body: placeOrderRequestSchema,
    responses: { 200: orderSchema, 201: orderSchema },
    errors: ["not_found", "order_already_placed", "conflict", "storefront_unavailable"],
    async handleRequest({ body, user }, dependencies) {
      const { order, isDuplicate } = await placeOrder(dependencies, user, body);
      return { status: isDuplicate ? 200 : 201, body: order };
    },
  }),

  defineRoute({
    operationId: "listOrders",
    summary: "List the account's or one closet's orders, newest first",
    method: "get",
    path: "/orders",
    access: "admin",
    query: orderPageQuerySchema,
    responses: { 200: orderPageSchema },
    errors: ["not_found"],
    async handleRequest({ query, user }, { database }) {
      return { status: 200, body: await listOrders(database, user.accountId, query) };
    },
  }),

  defineRoute({
    operationId: "getOrder",
    summary: "Get an order with its lines",
    method: "get",
    path: "/orders/{id}",
    access: "admin",
    params: idParamsSchema,
    responses: { 200: orderSchema },
    errors: ["not_found"],
    async handleRequest({ params, user }, { database }) {
      return { status: 200, body: await getOrder(database, user.accountId, params.id) };
    },
  }),

  defineRoute({
    operationId: "listOrderedItems",
    summary: "List a closet's lines on open orders and each item's newest ordered line",
    method: "get",
    path: "/closets/{id}/ordered-items",
    access: "admin",
    params: idParamsSchema,
    responses: { 200: orderedItemListSchema },
    errors: ["not_found"],
    async handleRequest({ params, user }, { database, getCurrentTime }) {
      const closet = await getCloset(database, user.accountId, params.id);
      return {
        status: 200,
        body: { items: await listOrderedItems(database, closet, getCurrentTime()) },
      };
    },
  }),
];
