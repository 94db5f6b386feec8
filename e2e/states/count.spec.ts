import { ADMIN, COUNTER, INFUSION_SUITE, MED_ROOM } from "../support/demo-data";
import { startDrag } from "../support/drag";
import { failStorageWrites } from "../support/faults";
import { test } from "../support/state-fixtures";
import { countInSequence, signIn, startCount, submitCount, typeQuantity } from "../support/steps";

test("Count Session", async ({ phone, captureState }) => {
  await signIn(phone, COUNTER);
  await startCount(phone, MED_ROOM.qrCode);
  await countInSequence(phone, [4, 18]);
  await typeQuantity(phone, 21);
  await captureState("count-keypad", "3 of 40 counted");

  await phone.tapButton("Hide keypad");
  await phone.scrollTo(phone.getText("Discontinued"));
  await captureState("count-keypad-hidden", "Discontinued");

  await phone.page.getByRole("radio", { name: "Uncounted" }).tap();
  await captureState("count-uncounted-filter", "Uncounted 37");

  await phone.tapButton("Search items");
  await phone.fillField("Search items", "crutches");
  await captureState("count-search-no-match", "Not on this list");

  await phone.fillField("Search items", "silver");
  await captureState("count-search", "Antimicrobial silver alginate");

  await phone.getRow("Quantity of").tap();
  await typeQuantity(phone, 99_999);
  await captureState("count-long-description", "99999");

  await failStorageWrites(phone);
  await phone.tapButton("Delete digit");
  await captureState("count-save-failed", "Couldn't save your last changes");
});

test("a complete count with nothing to reorder", async ({ phone, captureState }) => {
  await signIn(phone, COUNTER);
  await startCount(phone, INFUSION_SUITE.qrCode);
  await startDrag(phone, 0, 1);
  await captureState("count-dragging", "0 of 5 counted");

  await phone.page.mouse.up();
  await captureState("count-undo-drag", "Undo");

  await phone.tapButton("Review");
  await captureState("review-nothing-counted", "Count at least one item");

  await phone.tapButton("Back");
  await countInSequence(phone, [45, 40, 90, 20, 20]);
  await captureState("count-all-counted", "5 of 5 counted");

  await phone.setNetworkType("none");
  await phone.tapButton("Review");
  await captureState("review-nothing-to-reorder", "Nothing to reorder");

  await phone.tapButton("Submit count");
  await captureState("result-queued", "Queued");
});

test("a partial count with an outlier", async ({ phone, captureState }) => {
  await signIn(phone, ADMIN);
  await startCount(phone, MED_ROOM.qrCode);
  await countInSequence(phone, [4, 180, 9]);
  await phone.tapButton("Review");
  await captureState("review", "Recount");

  await phone.scrollTo(phone.getText("5 packs of 6"));
  await captureState("review-suggestions", "5 packs of 6");

  await phone.tapButton("Submit count");
  await captureState("result-submitted", "The next count is due");
});

test("a count in reverse order", async ({ phone, captureState }) => {
  await signIn(phone, COUNTER);
  await startCount(phone, INFUSION_SUITE.qrCode);
  for (const rowIndex of [4, 3, 2, 1, 0])
    await phone
      .getButton(/^Increase/)
      .nth(rowIndex)
      .tap();
  await submitCount(phone);
  await captureState("result-sequence-offer", "You counted in a different order");
});
