import { describe, expect, test } from "vitest";

import type { ConfirmationOptions } from "../support/cxml-documents.ts";
import { respondWithStatus } from "../support/cxml-receiver.ts";
import { setUpTestDatabase } from "../support/database.ts";
import { buildOrderRequest, confirmOrder, setUpOrdering } from "../support/order-builders.ts";

const { database } = await setUpTestDatabase();

const EARLIER = "2027-01-11T15:00:00+00:00";
const LATER = "2027-01-11T10:00:00-06:00";

/** Places an unacknowledged two-line order, posts the confirmations in turn, and returns it. */
async function getOrderAfter(...confirmations: ConfirmationOptions[]) {
  const { client, closet } = await setUpOrdering(database, respondWithStatus(500));
  const request = buildOrderRequest(closet.id, { GLOVES: 10, GAUZE: 2 });
  await client.post("/orders").send(request).expect(201);
  for (const confirmation of confirmations) {
    expect(await confirmOrder(database, request.orderId, confirmation)).toMatchObject({
      code: 200,
    });
  }
  return (await client.get(`/orders/${request.orderId}`)).body;
}

describe("one confirmation", () => {
  test.each(["accept", "backordered"])("of type %s approves the order", async (type) => {
    const order = await getOrderAfter({ type, confirmId: "000123" });

    expect(order).toMatchObject({
      status: "approved",
      storefrontOrderRef: "000123",
      acknowledgedAt: expect.any(String),
    });
  });

  test("of type reject rejects the order with the reason", async () => {
    const order = await getOrderAfter({ type: "reject", comment: "Over budget" });

    expect(order).toMatchObject({ status: "rejected", statusReason: "Over budget" });
  });

  test("with an unknown line leaves the order pending approval", async () => {
    const order = await getOrderAfter({ type: "detail", lines: { 1: ["accept"], 2: ["unknown"] } });

    expect(order.status).toBe("pending_approval");
  });

  test("with an accepted line approves the order and marks the rejected line", async () => {
    const order = await getOrderAfter({ type: "detail", lines: { 1: ["accept"], 2: ["reject"] } });

    expect(order).toMatchObject({
      status: "approved",
      lines: [{ rejected: false }, { rejected: true }],
    });
  });

  test("with every line rejected rejects the order", async () => {
    const order = await getOrderAfter({ type: "detail", lines: { 1: ["reject"], 2: ["reject"] } });

    expect(order.status).toBe("rejected");
  });

  test("of type except accepts the lines that it omits", async () => {
    const order = await getOrderAfter({ type: "except", lines: { 1: ["reject"] } });

    expect(order).toMatchObject({
      status: "approved",
      lines: [{ rejected: true }, { rejected: false }],
    });
  });

  test("of type detail leaves the lines that it omits undecided", async () => {
    const order = await getOrderAfter({ type: "detail", lines: { 1: ["reject"] } });

    expect(order).toMatchObject({
      status: "sent",
      lines: [{ rejected: true }, { rejected: false }],
    });
  });

  test("that rejects part of a line's quantity does not reject the line", async () => {
    const order = await getOrderAfter({ type: "except", lines: { 2: ["reject", "accept"] } });

    expect(order.lines).toMatchObject([{ rejected: false }, { rejected: false }]);
  });

  test("with an empty payloadID finds the order by orderID", async () => {
    const order = await getOrderAfter({ type: "accept", payloadId: "" });

    expect(order.status).toBe("approved");
  });
});

describe("several confirmations", () => {
  test("the newest decides", async () => {
    const order = await getOrderAfter(
      { type: "reject", noticeDate: EARLIER, comment: "Over budget" },
      { type: "accept", noticeDate: LATER },
    );

    expect(order).toMatchObject({
      status: "approved",
      statusReason: null,
      lines: [{ rejected: false }, { rejected: false }],
    });
  });

  test("an older one that arrives late restores nothing", async () => {
    const order = await getOrderAfter(
      { type: "reject", noticeDate: LATER, comment: "Over budget" },
      { type: "accept", noticeDate: EARLIER },
    );

    expect(order).toMatchObject({ status: "rejected", statusReason: "Over budget" });
  });

  test("a repeated one restores nothing, even with the same noticeDate", async () => {
    const order = await getOrderAfter({ type: "accept" }, { type: "reject" }, { type: "accept" });

    expect(order.status).toBe("rejected");
  });

  test("the higher version decides between two with the same noticeDate", async () => {
    const order = await getOrderAfter(
      { type: "reject", version: 2 },
      { type: "accept", version: 1 },
    );

    expect(order.status).toBe("rejected");
  });

  test("an update overrides a delayed original with the same noticeDate", async () => {
    const order = await getOrderAfter(
      { type: "reject", operation: "update" },
      { type: "accept", operation: "new" },
    );

    expect(order.status).toBe("rejected");
  });

  test("older unknown lines that arrive late do not reopen an approved order", async () => {
    const order = await getOrderAfter(
      { type: "detail", noticeDate: LATER, lines: { 1: ["accept"] } },
      { type: "detail", noticeDate: EARLIER, lines: { 1: ["unknown"], 2: ["unknown"] } },
    );

    expect(order.status).toBe("approved");
  });

  test("an approval removes the header comment of a pending order", async () => {
    const order = await getOrderAfter(
      { type: "except", noticeDate: EARLIER, lines: { 2: ["unknown"] }, comment: "Waiting" },
      { type: "detail", noticeDate: LATER, lines: { 2: ["accept"] } },
    );

    expect(order).toMatchObject({ status: "approved", statusReason: null });
  });

  test("a new decision on a line removes only that line's comment", async () => {
    const order = await getOrderAfter(
      {
        type: "detail",
        noticeDate: EARLIER,
        lines: { 1: ["reject"], 2: ["unknown"] },
        lineComments: { 1: "Recalled", 2: "Waiting" },
      },
      { type: "detail", noticeDate: LATER, lines: { 2: ["accept"] } },
    );

    expect(order.statusReason).toBe("Recalled");
  });

  test("those for different lines combine, in any order of arrival", async () => {
    const order = await getOrderAfter(
      { type: "detail", noticeDate: LATER, lines: { 1: ["accept"] } },
      { type: "detail", noticeDate: EARLIER, lines: { 2: ["reject"] }, comment: "Recalled" },
    );

    expect(order).toMatchObject({
      status: "approved",
      statusReason: "Recalled",
      lines: [{ rejected: false }, { rejected: true }],
    });
  });

  test.each([
    { operation: "new", status: "approved" },
    { operation: "update", status: "pending_approval" },
  ])(
    "an unknown line with operation $operation after an approval gives $status",
    async ({ operation, status }) => {
      const order = await getOrderAfter(
        { type: "accept", noticeDate: EARLIER },
        { type: "detail", noticeDate: LATER, operation, lines: { 1: ["unknown"] } },
      );

      expect(order.status).toBe(status);
    },
  );
});
