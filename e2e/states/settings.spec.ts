import { ADMIN } from "../support/demo-data";
import { delayRequests } from "../support/faults";
import { test } from "../support/state-fixtures";
import { signIn } from "../support/steps";

test("Settings while the catalog downloads", async ({ phone, captureState }) => {
  await phone.setNetworkType("cellular");
  await signIn(phone, ADMIN);
  await phone.openTab("Settings");
  await captureState("settings-waiting-for-wifi", "Downloads on Wi-Fi");

  const releaseCatalog = await delayRequests(phone, /^\/catalog\/pages$/);
  await phone.page.getByRole("switch", { name: "Upload only on Wi-Fi" }).tap();
  await captureState("settings-downloading", "Downloading");

  releaseCatalog();
  await phone.scrollTo(phone.getButton("Sign out"));
  await captureState("settings-ready", phone.page.getByLabel("Supplier catalog · Ready"));
});
