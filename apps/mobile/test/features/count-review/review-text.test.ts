import {
  describeOutlier,
  describeResult,
  describeUploadDelay,
} from "@/features/count-review/review-text";

import { buildClosetItem, buildCountSession } from "../../support/builders";
import { CALENDAR } from "../../support/calendar";

test("compares an outlier with max alone when the item was never counted", () => {
  const closetItem = buildClosetItem({ par: 3, max: 8, lastQuantity: null });

  expect(describeOutlier({ closetItem, quantity: 44 }).message).toBe("Max is 8.");
});

test.each([
  ["offline", true, "You're offline. This count uploads when you reach Wi-Fi."],
  ["offline", false, "You're offline. This count uploads when you're back online."],
  ["waitingForWifi", true, "This count uploads when you reach Wi-Fi."],
] as const)(
  "says when a count uploads if %s with isWifiOnly %p",
  (blocker, isWifiOnly, expectedText) => {
    expect(describeUploadDelay(blocker, isWifiOnly)).toBe(expectedText);
  },
);

test("says that a queued count is retried when nothing blocks its upload", () => {
  const { message } = describeResult(buildCountSession({ status: "queued" }), null, CALENDAR);

  expect(message).toMatch(/^We'll keep trying/);
});

test("says that the user need not wait for an upload in progress", () => {
  const { message } = describeResult(buildCountSession({ status: "submitting" }), null, CALENDAR);

  expect(message).toMatch(/You don't need to wait/);
});
