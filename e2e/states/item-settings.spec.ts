import { ADMIN, GLOVES_M, INFUSION_SUITE, MED_ROOM } from "../support/demo-data";
import { test } from "../support/state-fixtures";
import { scanCloset, signIn } from "../support/steps";

test("Item Settings", async ({ phone, captureState }) => {
  await signIn(phone, ADMIN);
  await scanCloset(phone, MED_ROOM.qrCode);
  await captureState("closet-detail-admin", "New par/max suggested");

  await phone.getRow("New par/max suggested").tap();
  await captureState("item-list", "Suggested changes");

  await phone.getRow(GLOVES_M.description).tap();
  await captureState("item-settings-recommendation", "between counts");

  await phone.fillField("Par", "20");
  await phone.fillField("Max", "10");
  await phone.tapButton("Save");
  await captureState("item-settings-invalid", "Max can't be lower than par");

  await phone.tapButton("Remove from closet");
  await captureState("item-settings-remove", `Remove ${GLOVES_M.description}?`);

  await phone.startApp();
  await scanCloset(phone, INFUSION_SUITE.qrCode);
  await phone.getRow("· Par").tap();
  await captureState("item-settings-no-history", "After a few counts");

  await phone.setNetworkType("none");
  await phone.tapButton("Increase Max");
  await phone.tapButton("Save");
  await captureState("item-settings-offline", "Connection required");
});
