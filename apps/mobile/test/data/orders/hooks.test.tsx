import { useOrderedItems, useOrders, usePlaceOrder } from "@/data/orders/hooks";

import { actAndFlush } from "../../support/act-and-flush";
import { buildOrder } from "../../support/builders";
import { renderDataHook } from "../render-data-hook";
import { CLOSET, createTestServices, GLOVES } from "../test-app";

function useOrderIds() {
  const { data, fetchNextPage } = useOrders();
  return { orderIds: data?.map(({ id }) => id), fetchNextPage };
}

function createPhoneWithOrders(orderIds: string[], pageSize: number) {
  return createTestServices({ orders: orderIds.map((id) => buildOrder({ id })), pageSize });
}

test("appends the next page of orders", async () => {
  const { result } = await renderDataHook(createPhoneWithOrders(["c", "b", "a"], 2), useOrderIds);

  await actAndFlush(result.current.fetchNextPage);

  expect(result.current.orderIds).toEqual(["c", "b", "a"]);
});

test("shows the first page offline after a restart", async () => {
  const phone = createPhoneWithOrders(["c", "b", "a"], 2);
  await (await renderDataHook(phone, useOrderIds)).closeApp();
  phone.network.setType("none");

  const { result } = await renderDataHook(phone, useOrderIds);

  expect(result.current.orderIds).toEqual(["c", "b"]);
});

test("shows a placed order in the order list and among the ordered items", async () => {
  const { result } = await renderDataHook(createTestServices(), () => ({
    orders: useOrders(CLOSET.id).data,
    orderedItems: useOrderedItems(CLOSET.id).data,
    placeOrder: usePlaceOrder().mutate,
  }));

  await actAndFlush(() =>
    result.current.placeOrder({
      closetId: CLOSET.id,
      lines: [{ catalogItem: GLOVES, quantity: 30 }],
    }),
  );

  expect(result.current.orders).toHaveLength(1);
  expect(result.current.orderedItems).toMatchObject([{ catalogItemId: GLOVES.id, quantity: 30 }]);
});
