import { expect } from "@playwright/test";

import { COUNTER, INFUSION_SUITE, MED_ROOM } from "../support/demo-data";
import { delayRequests, rejectRequests } from "../support/faults";
import { test } from "../support/state-fixtures";
import { countCloset, countInSequence, signIn, startCount } from "../support/steps";

const CLOSET_NOT_FOUND = { status: 404, code: "not_found", message: "Closet not on your account" };

test("Sync Queue with a count in every status", async ({ phone, captureState }) => {
  await signIn(phone, COUNTER);
  await phone.openTab("Sync");
  await captureState("sync-empty", "No counts on this phone");

  await phone.openTab("Closets");
  await countCloset(phone, INFUSION_SUITE.qrCode, [4]);
  await expect(phone.getText("Count submitted")).toBeVisible();
  await phone.tapButton("Done");

  await rejectRequests(phone, /^\/sessions$/, CLOSET_NOT_FOUND);
  await countCloset(phone, "PL-DRAW-0110", [4]);
  await captureState("result-failed", CLOSET_NOT_FOUND.message);

  await phone.startApp();
  await phone.setNetworkType("cellular");
  await countCloset(phone, "PL-JANB-0001", [4]);
  await phone.tapButton("Done");
  await startCount(phone, MED_ROOM.qrCode);
  await countInSequence(phone, [4, 8]);
  await phone.tapButton("Review");
  await phone.tapButton("Save draft");
  await captureState("closet-list-local-statuses", "1 failed upload");

  await phone.openTab("Sync");
  await captureState("sync-waiting-for-wifi", "Uploads are set to Wi-Fi only");

  await rejectRequests(phone, /^\/sessions$/);
  const releaseUpload = await delayRequests(phone, /^\/sessions$/);
  await phone.setNetworkType("wifi");
  await captureState("sync-uploading", "You can keep working");

  releaseUpload();
  await captureState("sync-retrying", "We'll keep trying");

  await phone.scrollTo(phone.getRow("Delete draft"));
  await phone.getRow("Delete draft").tap();
  await captureState("sync-delete-draft", "Delete this draft?");

  await phone.tapButton("Keep draft");
  await phone.openTab("Settings");
  await phone.tapButton("Sign out");
  await captureState("settings-sign-out-warning", "3 counts not uploaded yet");
});
