import { COUNTER, EMPTY_CLOSET, INFUSION_SUITE, MED_ROOM, PEDIATRICS } from "../support/demo-data";
import { delayRequests, rejectRequests } from "../support/faults";
import { importCsv } from "../support/provisioning";
import { test } from "../support/state-fixtures";
import { scanCloset, signIn } from "../support/steps";

test("Closet Detail of each kind of closet", async ({ server, phone, captureState }) => {
  await signIn(phone, COUNTER);
  await scanCloset(phone, PEDIATRICS.qrCode);
  await captureState("closet-detail-already-counted", "Already counted on");

  await phone.tapButton("Start count");
  await captureState("count-already-counted", phone.page.getByRole("alert"));

  await phone.getRow("Increase").tap();
  await phone.tapButton("Save draft");
  await captureState("closet-detail-draft", "Resume count");

  await phone.tapButton("Back");
  await scanCloset(phone, EMPTY_CLOSET.qrCode);
  await captureState("closet-detail-no-items", "No items yet");

  await phone.tapButton("Start count");
  await captureState("count-no-items", "Scan a barcode to add");

  await phone.startApp();
  await scanCloset(phone, INFUSION_SUITE.qrCode);
  await captureState("closet-detail-never-counted", "No counts yet");

  await importCsv(server, "closets", [
    "erp_customer_code,name,location,count_frequency_days,active",
    `C-10482,${INFUSION_SUITE.name},Building C,7,no`,
  ]);
  phone.console.allowResponseStatus(404);
  await phone.page.reload();
  await captureState("closet-detail-removed", "Closet removed");
});

test("Closet Detail and its count history as they load", async ({ phone, captureState }) => {
  const restoreItems = await rejectRequests(phone, /items$/);
  const releaseItems = await delayRequests(phone, /items$/);
  await signIn(phone, COUNTER);
  await phone.getRow(MED_ROOM.name).tap();
  await captureState("closet-detail-loading", phone.page.getByLabel("Loading this closet"));

  releaseItems();
  await captureState("closet-detail-error", "Couldn't load this closet");

  await restoreItems();
  await phone.tapButton("Retry");
  await captureState("closet-detail-counter", "Start count");

  const restoreHistory = await rejectRequests(phone, /sessions$/);
  await phone.getRow("Count history").tap();
  await captureState("history-error", "Couldn't load past counts");

  await restoreHistory();
  await phone.tapButton("Retry");
  await captureState("history", "QR scan");

  await phone.getRow("QR scan").tap();
  await captureState("history-count", "Counted by");

  await phone.startApp();
  await scanCloset(phone, INFUSION_SUITE.qrCode);
  await phone.getRow("Count history").tap();
  await captureState("history-empty", "A count appears here");
});
