import { COUNTER } from "../support/demo-data";
import { delayRequests, rejectRequests } from "../support/faults";
import { test } from "../support/state-fixtures";
import { countCloset, signIn, submitSignIn, waitForOfflineData } from "../support/steps";

test("Closet List from the first load to offline", async ({ phone, captureState }) => {
  const restoreClosets = await rejectRequests(phone, /^\/closets$/);
  const releaseClosets = await delayRequests(phone, /^\/closets$/);
  const releaseDownload = await delayRequests(phone, /^\/closet-items$/);
  await submitSignIn(phone, COUNTER);
  await captureState("closet-list-loading", phone.page.getByLabel("Loading your closets"));

  releaseClosets();
  await captureState("closet-list-error", "Couldn't load your closets");

  await restoreClosets();
  await phone.tapButton("Retry");
  await captureState("closet-list-downloading", "Saving closets for offline use");

  releaseDownload();
  await waitForOfflineData(phone);
  await captureState("closet-list", "Overdue");

  await phone.setNetworkType("none");
  await captureState("closet-list-offline", phone.getButton("Offline"));

  await phone.fillField("Search closets", "pharmacy");
  await captureState("closet-list-no-match", "No matching closets");
});

test("Closet List with nothing to count", async ({ phone, captureState }) => {
  await signIn(phone, "admin@newsite.example");
  await captureState("closet-list-empty", "No closets scheduled.");

  await phone.openTab("Orders");
  await captureState("orders-empty", "No orders yet");

  await phone.openTab("Settings");
  await phone.tapButton("Sign out");
  await signIn(phone, "admin@harbor.example");
  await countCloset(phone, "PL-HRBR-0001", [4]);
  await phone.tapButton("Done");
  await captureState("closet-list-nothing-due", "Nothing is due");
});
