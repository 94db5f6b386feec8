import { expect } from "@playwright/test";

import { test } from "../support/fixtures";
import { importCsv, inviteUser } from "../support/provisioning";
import { countCloset, submitInvitation, waitForOfflineData } from "../support/steps";

const COUNTER = "counter@maple.example";
const ADMIN = "admin@maple.example";

test.use({ hasDemoData: false });

test.beforeEach(async ({ server }) => {
  await importCsv(server, "accounts", [
    "erp_customer_code,name,time_zone",
    "C-1,Maple Street Pediatrics,America/New_York",
  ]);
  await importCsv(server, "users", [
    "email,erp_customer_code,display_name,role",
    `${COUNTER},C-1,Luis Ortega,counter`,
    `${ADMIN},C-1,Renee Park,admin`,
  ]);
  await importCsv(server, "catalog", [
    "item_number,description,unit_of_measure,pack_size",
    "000123,Exam gloves,BX,6",
  ]);
  await importCsv(server, "closets", [
    "erp_customer_code,name,location,count_frequency_days,qr_code",
    "C-1,Supply Room,Floor 1,14,MAPLE-1",
  ]);
  await importCsv(server, "closet-items", [
    "erp_customer_code,closet_name,item_number,par,max",
    "C-1,Supply Room,000123,10,30",
  ]);
});

test("on an imported account, an invited counter's offline count reaches a colleague", async ({
  server,
  phone,
  openPhone,
}) => {
  const colleaguePhone = await openPhone();

  await test.step("the counter sets a password and counts offline", async () => {
    await submitInvitation(phone, COUNTER, await inviteUser(server, COUNTER));
    await waitForOfflineData(phone);
    await phone.setNetworkType("none");
    await countCloset(phone, "MAPLE-1", [4]);
    await phone.tapButton("Done");

    await expect(phone.getText("Offline · 1 pending upload")).toBeVisible();
  });

  await test.step("on cellular, the closet stays due", async () => {
    await phone.setNetworkType("cellular");
    await submitInvitation(colleaguePhone, ADMIN, await inviteUser(server, ADMIN));

    await expect(colleaguePhone.getRow("Supply Room")).toContainText("Due");
  });

  await test.step("on Wi-Fi, the colleague gets the new due date and the quantity", async () => {
    await phone.setNetworkType("wifi");
    await expect(phone.getText("pending upload")).toBeHidden();

    await colleaguePhone.startApp();
    await expect(colleaguePhone.getRow("Supply Room")).toContainText("Next count");

    await colleaguePhone.getRow("Supply Room").tap();
    await expect(colleaguePhone.page.getByLabel(/^Exam gloves .* 4 on hand/)).toBeVisible();
  });
});
