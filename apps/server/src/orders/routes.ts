import { z } from "zod";

import { ApiError } from "../http/api-error.ts";
import { defineRoute } from "../http/route.ts";
import { idParamsSchema } from "../http/schemas.ts";
import {
  orderedItemListSchema,
  orderPageQuerySchema,
  orderPageSchema,
  orderSchema,
  placeOrderRequestSchema,
} from "./schemas.ts";

function handleRequest(): never {
  throw new ApiError("unavailable", "Not implemented");
}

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
    handleRequest,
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
    handleRequest,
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
    handleRequest,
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
    handleRequest,
  }),

  defineRoute({
    operationId: "receiveConfirmation",
    summary: "Apply the storefront's cXML ConfirmationRequest, authenticated by its shared secret",
    method: "post",
    path: "/cxml",
    access: "public",
    mediaType: "text/xml",
    body: z.string(),
    responses: { 200: z.string() },
    handleRequest,
  }),
];
