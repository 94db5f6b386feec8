import { describeOrderStatus } from "@/features/orders/order-text";

import { buildOrder, buildOrderLine } from "../../support/builders";

const ACKNOWLEDGED_AT = "2027-01-12T15:00:00Z";

test.each([
  ["sent", ACKNOWLEDGED_AT, "Sent"],
  ["sent", null, "Awaiting confirmation"],
  ["pending_approval", ACKNOWLEDGED_AT, "Pending approval"],
  ["approved", ACKNOWLEDGED_AT, "Approved"],
  ["rejected", ACKNOWLEDGED_AT, "Rejected"],
  ["failed", null, "Failed"],
] as const)(
  "labels status %s with acknowledgedAt %p as %s",
  (status, acknowledgedAt, expectedLabel) => {
    expect(describeOrderStatus(buildOrder({ status, acknowledgedAt })).label).toBe(expectedLabel);
  },
);

test("says how many items of an approved order were rejected", () => {
  const lines = [buildOrderLine(), buildOrderLine({ catalogItemId: "WND-1180", rejected: true })];

  const { explanation } = describeOrderStatus(buildOrder({ status: "approved", lines }));

  expect(explanation).toBe("Your supplier has confirmed all but 1 item.");
});
