import { describeBanner, describeUploadStatus } from "@/features/sync/sync-text";

const IDLE_STATE = {
  isOffline: false,
  uploadStatus: "idle",
  pendingCount: 0,
  failedCount: 0,
} as const;

test("has no banner when online with an empty queue", () => {
  expect(describeBanner(IDLE_STATE)).toBeNull();
});

test.each([
  [{ isOffline: true, pendingCount: 2 }, "Offline · 2 pending uploads"],
  [{ uploadStatus: "waitingForWifi", pendingCount: 1 }, "Waiting for Wi-Fi · 1 pending upload"],
] as const)("titles the banner for %j as %s", (state, expectedTitle) => {
  expect(describeBanner({ ...IDLE_STATE, ...state })?.title).toBe(expectedTitle);
});

test("puts failed uploads in the banner's title, and the rest in its message", () => {
  expect(describeBanner({ ...IDLE_STATE, pendingCount: 2, failedCount: 1 })).toMatchObject({
    title: "1 failed upload",
    message: "2 pending uploads",
  });
});

test.each([
  ["offline", 0, "Waiting for a connection"],
  ["retrying", 0, "Can't reach Parline"],
  ["idle", 0, "Nothing waiting to upload"],
  ["idle", 2, "2 uploads failed"],
] as const)(
  "titles a queue that is %s with %d failed as %s",
  (status, failedCount, expectedTitle) => {
    expect(describeUploadStatus(status, failedCount).title).toBe(expectedTitle);
  },
);
