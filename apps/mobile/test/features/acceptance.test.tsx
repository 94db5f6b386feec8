import { screen } from "@testing-library/react-native";

import { ADMIN, COUNTER } from "../fakes/server/fake-database";
import { buildCloset, buildClosetItem } from "../support/builders";
import { startCount, submitCount } from "../support/count-actions";
import { restartApp, startApp, switchPhone } from "../support/render-app";
import {
  dragItem,
  fillParLevels,
  pressButton,
  pullToRefresh,
  scanCode,
  setNetworkType,
  signIn,
} from "../support/screen-actions";
import {
  buildClosetItems,
  CLOSET,
  CLOSET_URL,
  GAUZE,
  GLOVES,
  ICU_CLOSET,
  SALINE,
  SWABS,
  TAPE,
} from "../support/screen-data";
import {
  getButton,
  getGroup,
  getHeading,
  listItemDescriptions,
  listTexts,
  queryButton,
} from "../support/screen-queries";

test("acceptance check 1: an account without closets shows the empty state", async () => {
  await startApp({ user: null, closets: [], closetItems: [] });

  await signIn(COUNTER.email);

  expect(getHeading("No closets scheduled.")).toBeOnTheScreen();
});

test("acceptance check 2: a closet's QR code opens its detail, marked validated", async () => {
  const phone = await startApp({ closets: [ICU_CLOSET, CLOSET] });

  await pressButton("Scan");
  await scanCode(phone, CLOSET.qrCode, "qr-code");

  expect(getHeading(CLOSET.name)).toBeOnTheScreen();
  expect(screen.getByText("Validated")).toBeOnTheScreen();
});

test("acceptance check 3: another account's QR code opens nothing", async () => {
  const foreignCloset = { ...ICU_CLOSET, accountId: "account-2" };
  const phone = await startApp({ closets: [CLOSET, foreignCloset] });

  await pressButton("Scan");
  await scanCode(phone, foreignCloset.qrCode, "qr-code");

  expect(getHeading("Closet not on your account")).toBeOnTheScreen();
  expect(getHeading("Scan closet")).toBeOnTheScreen();
});

test("acceptance check 4: a count of 4 with par 10, max 30 and packs of 6 suggests 30", async () => {
  const catalogItem = { ...GLOVES, packSize: 6 };
  await startCount({ closetItems: [buildClosetItem({ catalogItem, par: 10, max: 30 })] });

  await submitCount({ Gloves: 4 });

  expect(getGroup(/^Gloves · Reorder 30 · 5 packs of 6/)).toBeOnTheScreen();
});

test("acceptance check 5: a submitted count moves the due date for a second user", async () => {
  const closet = buildCloset({ nextDueDate: "2027-01-12", countFrequencyDays: 14 });
  const adminPhone = await startApp({ user: ADMIN, closets: [closet] });
  expect(listTexts(/^Due/)).toEqual(["Due · 1", "Due", "Due today"]);

  await switchPhone(adminPhone.server, COUNTER, CLOSET_URL);
  await pressButton("Start count");
  await submitCount({ Gloves: 4 });
  await restartApp(adminPhone);
  await pullToRefresh();

  expect(screen.getByText("Next count Jan 26")).toBeOnTheScreen();
  expect(listTexts(/^Due/)).toEqual([]);
});

test("acceptance check 6: a count submitted offline is queued until there is Wi-Fi", async () => {
  const phone = await startCount();
  await setNetworkType(phone, "none");

  await submitCount({ Gloves: 4 });
  await pressButton("Done");
  await pressButton("Offline · 1 pending upload");
  expect(getButton(/^3 West Med Room .* Queued$/)).toBeOnTheScreen();

  await setNetworkType(phone, "wifi");
  expect(getButton(/^3 West Med Room .* Submitted$/)).toBeOnTheScreen();
  expect(phone.server.database.counts).toHaveLength(1);
});

test("acceptance check 7: a scanned unlisted item becomes a line with addedByScan", async () => {
  const phone = await startCount({ catalogItems: [{ ...TAPE, barcode: "614141121090" }] });

  await pressButton("Scan barcode");
  await scanCode(phone, "614141121090", "upc-a");
  await pressButton("Add to this count");
  await submitCount({ Tape: 2 });

  expect(phone.server.database.counts[0]?.lines).toContainEqual(
    expect.objectContaining({ catalogItemId: TAPE.id, quantity: 2, addedByScan: true }),
  );
});

test("acceptance check 8: an unregistered barcode adds no line", async () => {
  const phone = await startCount();

  await pressButton("Scan barcode");
  await scanCode(phone, "9521234500018", "ean-13");
  expect(getHeading("Item not in catalog")).toBeOnTheScreen();

  await pressButton("Close scanner");
  expect(screen.getByText("0 of 3 counted")).toBeOnTheScreen();
});

test("acceptance check 9: a counter's Closet Detail has no par/max, link or order action", async () => {
  await startApp({ user: COUNTER, url: CLOSET_URL });

  expect(getButton("Start count")).toBeOnTheScreen();
  expect(queryButton(/^(Edit par\/max|Link item|Create order|Orders)/)).toBeNull();
  expect(queryButton(/^Gloves/)).toBeNull();
});

test("acceptance check 10: par 20 with max 10 is not saved", async () => {
  const phone = await startApp({ user: ADMIN, url: CLOSET_URL });
  await pressButton(/^Gloves/);

  await fillParLevels({ par: 20, max: 10 });
  await pressButton("Save");

  expect(screen.getByRole("alert")).toHaveTextContent("Max can't be lower than par.");
  expect(phone.server.countRequests("updateParLevels")).toBe(0);
});

test("acceptance check 11: a saved sequence shows on another device", async () => {
  const closetItems = buildClosetItems(GLOVES, GAUZE, SALINE, TAPE, SWABS);
  const phone = await startApp({ url: CLOSET_URL, closetItems });
  await pressButton(/^Reorder sequence/);

  await dragItem("Swabs", 0);
  await pressButton("Save");
  await switchPhone(phone.server, ADMIN, CLOSET_URL);

  expect(listItemDescriptions()).toEqual(["Swabs", "Gloves", "Gauze", "Saline", "Tape"]);
});

test("acceptance check 12: an order that needs approval shows as pending approval", async () => {
  await startCount({ user: ADMIN, requiresApproval: true });
  await submitCount({ Gloves: 4 });

  await pressButton("Create order");
  await pressButton("Submit order");

  expect(screen.getByText("Pending approval")).toBeOnTheScreen();
  expect(queryButton(/approve/i)).toBeNull();
});
