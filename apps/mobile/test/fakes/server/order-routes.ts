import type { Api } from "@/api/api";
import { ApiError } from "@/api/errors";
import type { Order, PlaceOrderRequest, User } from "@/api/generated/model";
import { getElapsedDays } from "@/domain/calendar-date";

import { buildOrder } from "../../support/builders";
import {
  assertAdmin,
  type FakeDatabase,
  getCatalogItem,
  getCloset,
  getPage,
  requireRecord,
} from "./fake-database";

const OPEN_ORDER_DAYS = 7;

function calculateTotal(lines: Order["lines"]): string | null {
  if (lines.some((line) => line.unitPrice === null)) return null;
  return lines
    .reduce((total, line) => total + Number(line.unitPrice) * line.quantity, 0)
    .toFixed(2);
}

export function createOrderRoutes(database: FakeDatabase, user: User) {
  function listAcceptedOrders(closetId: string): Order[] {
    return database.orders.filter(
      (order) =>
        order.closetId === closetId && order.status !== "rejected" && order.status !== "failed",
    );
  }

  function isOpenOrder(order: Order): boolean {
    return (
      order.status === "pending_approval" ||
      order.createdAt >= (getCloset(database, user, order.closetId).lastCountedAt ?? "") ||
      getElapsedDays(order.createdAt, new Date()) < OPEN_ORDER_DAYS
    );
  }

  function assertNoOpenOrder({ closetId, sessionId }: PlaceOrderRequest): void {
    if (
      listAcceptedOrders(closetId).some(
        (order) => order.sessionId === sessionId && isOpenOrder(order),
      )
    ) {
      throw new ApiError(409, "order_already_placed", "This count already has an open order");
    }
  }

  function insertOrder(request: PlaceOrderRequest): Order {
    const closet = getCloset(database, user, request.closetId);
    const createdAt = new Date().toISOString();
    const lines = request.lines.map((line) => {
      const { description, unitOfMeasure, packSize, unitPrice } = getCatalogItem(
        database,
        line.catalogItemId,
      );
      return { ...line, description, unitOfMeasure, packSize, unitPrice, rejected: false };
    });
    const order = buildOrder({
      id: request.orderId,
      closetId: closet.id,
      closetName: closet.name,
      sessionId: request.sessionId ?? null,
      createdBy: user.id,
      createdByName: user.displayName,
      status: database.requiresApproval ? "pending_approval" : "sent",
      purchaseOrderNumber: request.purchaseOrderNumber ?? null,
      acknowledgedAt: createdAt,
      createdAt,
      total: calculateTotal(lines),
      lines,
    });
    database.orders.unshift(order);
    closet.lastOrderedAt = createdAt;
    return order;
  }

  return {
    async placeOrder(request) {
      assertAdmin(user);
      const duplicate = database.orders.find(({ id }) => id === request.orderId);
      if (duplicate) return duplicate;
      if (request.sessionId && !request.allowAdditionalOrder) assertNoOpenOrder(request);
      return insertOrder(request);
    },
    async getOrder(orderId) {
      assertAdmin(user);
      return requireRecord(
        database.orders.find(({ id }) => id === orderId),
        "Order not found",
      );
    },
    async listOrders(closetId, cursor) {
      assertAdmin(user);
      const orders = database.orders.filter((order) => !closetId || order.closetId === closetId);
      return getPage(orders, database.pageSize, cursor);
    },
    async listOrderedItems(closetId) {
      assertAdmin(user);
      return listAcceptedOrders(closetId).flatMap((order) =>
        order.lines
          .filter((line) => !line.rejected)
          .map(({ catalogItemId, quantity }) => ({
            catalogItemId,
            quantity,
            orderId: order.id,
            orderedAt: order.createdAt,
            status: order.status,
            isOpen: isOpenOrder(order),
          })),
      );
    },
  } satisfies Partial<Api>;
}
