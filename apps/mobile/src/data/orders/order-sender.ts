import { noop } from "@tanstack/react-query";

import type { Api } from "@/api/api";
import { hasErrorCode, isPermanentError, NetworkError } from "@/api/errors";
import type { Order, PlaceOrderRequest } from "@/api/generated/model";
import type { ConnectionStore } from "@/data/connection/connection-store";
import type { UnresolvedOrder, UnresolvedOrderStore } from "@/data/orders/unresolved-orders";
import { findClosetRecord } from "@/data/storage/closet-record-store";

export type OrderInput = Omit<UnresolvedOrder, "orderId">;

interface OrderSenderDependencies {
  api: Api;
  connection: ConnectionStore;
  unresolvedOrders: UnresolvedOrderStore;
  generateUuid: () => string;
}

function buildOrderRequest({ lines, ...order }: UnresolvedOrder): PlaceOrderRequest {
  return {
    ...order,
    lines: lines.map(({ catalogItem, quantity }) => ({ catalogItemId: catalogItem.id, quantity })),
  };
}

/** Whether `error` proves that the server did not record the order. */
function isOrderRefusal(error: unknown): boolean {
  return hasErrorCode(error, "storefront_unavailable") || isPermanentError(error);
}

export function createOrderSender({
  api,
  connection,
  unresolvedOrders,
  generateUuid,
}: OrderSenderDependencies) {
  const requestsByClosetId = new Map<string, Promise<Order>>();

  async function storeNewOrder(input: OrderInput): Promise<UnresolvedOrder> {
    // A request to an unreachable server would only end in a timeout and lock the order.
    if (!connection.store.getState().isServerReachable) {
      throw new NetworkError("The server did not respond to the previous request");
    }
    const order = { ...input, orderId: generateUuid() };
    await unresolvedOrders.saveRecord(order);
    return order;
  }

  async function sendOrder(input: OrderInput): Promise<Order> {
    connection.assertConnected();
    const storedOrder = findClosetRecord(unresolvedOrders.store.getState(), input.closetId);
    const unresolvedOrder = storedOrder ?? (await storeNewOrder(input));
    // If the record cannot be removed, sending it again only repeats the result.
    const markResolved = () => unresolvedOrders.removeRecord(unresolvedOrder).catch(noop);

    try {
      const order = await api.placeOrder(buildOrderRequest(unresolvedOrder));
      await markResolved();
      return order;
    } catch (error) {
      // The server checks the role before the id, so a 403 says nothing about an earlier attempt.
      const isInconclusive = storedOrder !== null && hasErrorCode(error, "forbidden");
      if (isOrderRefusal(error) && !isInconclusive) await markResolved();
      throw error;
    }
  }

  /**
   * Places an order. If the closet has an unresolved order, that order is sent again instead, with
   * its original id and lines. A second call during a request, as from a double tap, shares it.
   */
  return function placeOrder(input: OrderInput): Promise<Order> {
    const request =
      requestsByClosetId.get(input.closetId) ??
      sendOrder(input).finally(() => requestsByClosetId.delete(input.closetId));
    requestsByClosetId.set(input.closetId, request);
    return request;
  };
}
