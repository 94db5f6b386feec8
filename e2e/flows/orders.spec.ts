import { expect } from "@playwright/test";

import { ADMIN, GLOVES_M, MED_ROOM } from "../support/demo-data";
import { test } from "../support/fixtures";
import { countCloset, signIn } from "../support/steps";

test.use({ hasFakeStorefront: true });

test("an order from a count is pending until the storefront approves it", async ({
  server,
  phone,
  page: storefrontPage,
}) => {
  await test.step("the count prefills the order", async () => {
    await signIn(phone, ADMIN);
    await countCloset(phone, MED_ROOM.qrCode, [4]);
    await phone.tapButton("Create order");

    await expect(phone.page.getByRole("textbox", { name: GLOVES_M.description })).toHaveValue("30");
  });

  await test.step("an order above the storefront's $500 threshold is pending", async () => {
    await phone.fillField(GLOVES_M.description, "60");
    await expect(phone.getText("Estimated $510.00")).toBeVisible();

    await phone.tapButton("Submit order");

    await expect(phone.getText("Pending approval")).toBeVisible();
  });

  await test.step("the storefront's approval reaches the app", async () => {
    await storefrontPage.goto(server.storefrontUrl);
    const order = storefrontPage.getByRole("article").filter({ hasText: "510.00 USD" });
    await expect(order).toContainText("60 BX");
    await order.getByRole("button", { name: "Approve" }).click();
    await expect(order).toContainText("Approved");

    await phone.tapButton("Back");
    await phone.getRow("Orders · Last ordered").tap();

    await expect(phone.getRow("$510.00")).toContainText("Approved");
  });
});
