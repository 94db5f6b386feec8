import { ADMIN, HYDROCOLLOID, MED_ROOM } from "../support/demo-data";
import { test } from "../support/state-fixtures";
import { scanCloset, signIn } from "../support/steps";

test("Catalog Search", async ({ phone, captureState }) => {
  await signIn(phone, ADMIN);
  await scanCloset(phone, MED_ROOM.qrCode);
  await phone.tapButton("Link item");
  await captureState("catalog-before-typing", "Search your supplier's catalog");

  await phone.fillField("Search catalog", "nitrile exam M");
  await captureState("catalog-already-linked", "Already linked");

  await phone.fillField("Search catalog", "vinyl XL");
  await captureState("catalog-discontinued", "Discontinued");

  await phone.fillField("Search catalog", "espresso");
  await captureState("catalog-no-match", "No matching items");

  await phone.fillField("Search catalog", "dressing");
  await captureState("catalog-results", phone.getRow("dressing"));

  await phone.fillField("Search catalog", HYDROCOLLOID.description);
  await phone.getRow(HYDROCOLLOID.description).tap();
  await captureState("catalog-par-entry", "Link to closet");
});
