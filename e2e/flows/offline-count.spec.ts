import { expect } from "@playwright/test";

import { ADMIN, COUNTER, GLOVES_M, HYDROCOLLOID, MED_ROOM } from "../support/demo-data";
import { test } from "../support/fixtures";
import {
  countCloset,
  countInSequence,
  getQuantityField,
  signIn,
  startCount,
  typeQuantity,
  waitForOfflineData,
} from "../support/steps";

test.beforeEach(async ({ phone }) => {
  await signIn(phone, COUNTER);
  await waitForOfflineData(phone);
  await phone.setNetworkType("none");
});

test("an offline count uploads on Wi-Fi, not on cellular, and the closet is no longer due for a colleague", async ({
  phone,
  openPhone,
}) => {
  const colleaguePhone = await openPhone();

  await test.step("offline, the count is queued", async () => {
    await countCloset(phone, MED_ROOM.qrCode, [4, 12]);
    await phone.tapButton("Done");

    await expect(phone.getText("Offline · 1 pending upload")).toBeVisible();
  });

  await test.step("on cellular, it waits", async () => {
    await phone.setNetworkType("cellular");
    await signIn(colleaguePhone, ADMIN);

    await expect(phone.getText("Waiting for Wi-Fi · 1 pending upload")).toBeVisible();
    await expect(colleaguePhone.getRow(MED_ROOM.name)).toContainText("Due");
  });

  await test.step("on Wi-Fi, it uploads and moves the schedule", async () => {
    await phone.setNetworkType("wifi");
    await phone.openTab("Sync");
    await expect(phone.getRow(MED_ROOM.name)).toContainText("Submitted");

    await colleaguePhone.startApp();
    await colleaguePhone.fillField("Search closets", MED_ROOM.name);

    await expect(colleaguePhone.getRow(MED_ROOM.name)).toContainText("Next count");
    await expect(colleaguePhone.getRow(MED_ROOM.name)).not.toContainText("Due");
  });
});

test("a closet that was never opened can be scanned and counted after an offline restart", async ({
  phone,
}) => {
  await phone.startApp();

  await countCloset(phone, MED_ROOM.qrCode, [4]);

  await expect(phone.getText("Queued")).toBeVisible();
});

test("a saved draft survives an offline restart", async ({ phone }) => {
  await startCount(phone, MED_ROOM.qrCode);
  await countInSequence(phone, [14]);
  await expect(phone.getText("Draft saved")).toBeVisible();

  await phone.startApp();
  await phone.getRow(MED_ROOM.name).tap();
  await phone.tapButton("Resume count");

  await expect(getQuantityField(phone, GLOVES_M.description)).toHaveText("14");
});

test("an unlisted item is found in the offline catalog and added to the count", async ({
  phone,
}) => {
  await phone.startApp();
  await startCount(phone, MED_ROOM.qrCode);

  await phone.tapButton("Scan barcode");
  await phone.scanCode(HYDROCOLLOID.barcode, "upc-a");
  await phone.tapButton("Add to this count");
  await typeQuantity(phone, 7);

  await expect(getQuantityField(phone, HYDROCOLLOID.description)).toHaveText("7");
  await expect(getQuantityField(phone, HYDROCOLLOID.description)).toBeInViewport({ ratio: 1 });
  await expect(phone.getText("1 of 41 counted")).toBeVisible();
});
