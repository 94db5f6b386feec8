import { COUNTER, HYDROCOLLOID, MED_ROOM, PEDIATRICS } from "../support/demo-data";
import { test } from "../support/state-fixtures";
import { signIn, startCount, typeQuantity } from "../support/steps";

test("the closet scanner and camera access", async ({ phone, captureState }) => {
  await signIn(phone, COUNTER);
  await phone.tapButton("Scan");
  await captureState("scanner", "Hold the QR code");

  await phone.tapButton("Turn light on");
  await captureState("scanner-torch", phone.getButton("Turn light off"));

  await phone.tapButton("Type a code");
  await phone.fillField("Code on the door label", "PL-HRBR-0001");
  await captureState("scanner-typed-code", "Code on the door label");

  await phone.tapButton("Find");
  await captureState("scanner-unknown-closet", "Closet not on your account");

  await phone.tapButton("Keep scanning");
  await phone.page.evaluate(() => preview.setCameraStatus("undetermined"));
  await captureState("scanner-permission-prompt", "Scan with your camera");

  await phone.page.evaluate(() => preview.setCameraStatus("denied"));
  await captureState("scanner-denied", "Allow camera");

  await phone.page.evaluate(() => preview.setCameraStatus("blocked"));
  await captureState("scanner-denied-permanently", "Open settings");

  await phone.page.evaluate(() => preview.setCameraStatus("unavailable"));
  await captureState("scanner-no-camera", "No camera available");
});

test("the scanner in a count", async ({ phone, captureState }) => {
  // The catalog does not download on cellular, so it is incomplete once the phone goes offline.
  await phone.setNetworkType("cellular");
  await signIn(phone, COUNTER);
  await startCount(phone, MED_ROOM.qrCode);
  await phone.tapButton("Scan barcode");

  phone.console.allowResponseStatus(404);
  await phone.scanCode("9521234500018", "ean-13");
  await captureState("scanner-unknown-item", "Item not in catalog");

  await phone.scanCode("]C11728013110LOT7", "code-128");
  await captureState("scanner-lot-code", "Try the other barcode");

  await phone.scanCode(PEDIATRICS.qrCode, "qr-code");
  await captureState("scanner-switch-closet", `Switch to ${PEDIATRICS.name}?`);

  await phone.tapButton("Stay here");
  await phone.scanCode(HYDROCOLLOID.barcode, "upc-a");
  await captureState("scanner-unlisted-item", "Add to this count");

  await phone.tapButton("Add to this count");
  await typeQuantity(phone, 7);
  await captureState("count-added-by-scan", "Added by scan");

  await phone.setNetworkType("none");
  await phone.tapButton("Next");
  await phone.scanCode("9521234500018", "ean-13");
  await captureState("scanner-catalog-incomplete", "Can't check this barcode offline");
});
