import { ADMIN, INFUSION_SUITE, MED_ROOM, PEDIATRICS } from "../support/demo-data";
import { delayRequests, rejectRequests, resetConnections } from "../support/faults";
import type { Phone } from "../support/phone";
import { test } from "../support/state-fixtures";
import { countCloset, scanCloset, signIn } from "../support/steps";

/** The label of a demo order in each status, newest first. */
const ORDER_ROWS = {
  "pending-approval": /OR Core .* Pending approval/,
  sent: /Room Storage .* Sent/,
  "awaiting-confirmation": /Wound Care Clinic .* Awaiting confirmation/,
  "rejected-line": /Radiology Supply .* Approved/,
  rejected: /Janitorial B1 .* Rejected/,
  approved: /Lab Draw Station .* Approved/,
  failed: /Lab Draw Station .* Failed/,
};

async function openOrderReview(phone: Phone, qrCode: string) {
  await phone.startApp();
  await scanCloset(phone, qrCode);
  await phone.tapButton("Create order");
}

test.beforeEach(({ phone }) => signIn(phone, ADMIN));

test("Orders, and Order Detail in every status", async ({ phone, captureState }) => {
  const restoreOrders = await rejectRequests(phone, /^\/orders$/);
  const releaseOrders = await delayRequests(phone, /^\/orders$/);
  await phone.openTab("Orders");
  await captureState("orders-loading", phone.page.getByLabel("Loading your orders"));

  releaseOrders();
  await captureState("orders-error", "Couldn't load your orders");

  await restoreOrders();
  await phone.tapButton("Retry");
  await captureState("orders", "Past orders");

  for (const [status, rowLabel] of Object.entries(ORDER_ROWS)) {
    await phone.scrollTo(phone.getRow(rowLabel));
    await phone.getRow(rowLabel).tap();
    await captureState(`order-detail-${status}`, "Dana Whitfield");
    await phone.tapButton("Back");
  }

  await phone.openTab("Closets");
  await scanCloset(phone, MED_ROOM.qrCode);
  await phone.getRow("Orders · Last ordered").tap();
  await captureState("orders-of-closet", "Past orders");

  await phone.setNetworkType("none");
  await captureState("orders-offline", "Showing saved data");
});

test("Order Review", async ({ phone, captureState }) => {
  await openOrderReview(phone, INFUSION_SUITE.qrCode);
  await captureState("order-review-no-count", "No count yet");

  await openOrderReview(phone, "PL-SURG-0201");
  await captureState("order-review-already-on-order", "pending approval");

  await phone.tapButton("Submit order");
  await captureState("order-review-repeat-confirmation", "already on order");

  await openOrderReview(phone, PEDIATRICS.qrCode);
  await captureState("order-review", "Estimated");

  await phone.setNetworkType("none");
  await phone.tapButton("Submit order");
  await captureState("order-review-connection-required", "Connection required");

  await phone.setNetworkType("wifi");
  await resetConnections(phone, /^\/orders$/);
  await phone.tapButton("Submit order");
  await captureState("order-review-result-unknown", "We don't know if this order went through");
});

test("Order Review with nothing to reorder", async ({ phone, captureState }) => {
  await countCloset(phone, MED_ROOM.qrCode, [25]);
  await phone.tapButton("Done");
  await phone.getText("Pending upload").waitFor({ state: "hidden" });
  await openOrderReview(phone, MED_ROOM.qrCode);
  await captureState("order-review-nothing-to-reorder", "Nothing to reorder");
});
