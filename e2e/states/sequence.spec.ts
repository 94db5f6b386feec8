import { expect } from "@playwright/test";

import { COUNTER, MED_ROOM } from "../support/demo-data";
import { startDrag } from "../support/drag";
import { test } from "../support/state-fixtures";
import { scanCloset, signIn } from "../support/steps";

test("Sequence Editor", async ({ phone, captureState }) => {
  await signIn(phone, COUNTER);
  await scanCloset(phone, MED_ROOM.qrCode);
  await phone.getRow("Reorder sequence").tap();
  await captureState("sequence", "Drag the items into shelf order");

  await startDrag(phone, 0, 1);
  await captureState("sequence-dragging", "Drag the items into shelf order");

  await phone.page.mouse.up();
  await expect(phone.getButton("Save")).toBeEnabled();
  await phone.tapButton("Back");
  await captureState("sequence-unsaved-changes", "Discard your changes?");

  await phone.tapButton("Keep editing");
  await phone.setNetworkType("none");
  await phone.tapButton("Save");
  await captureState("sequence-saved-offline", "Sequence saved on this phone");
});
