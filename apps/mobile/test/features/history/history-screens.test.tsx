import { screen } from "@testing-library/react-native";

import { startCount, submitCount } from "../../support/count-actions";
import { restartApp, startApp } from "../../support/render-app";
import { pressButton, scanCode, setNetworkType } from "../../support/screen-actions";
import { CLOSET, CLOSET_URL } from "../../support/screen-data";
import { getButton, getGroup, getHeading } from "../../support/screen-queries";

async function submitAndOpenHistory(quantities: Record<string, number>) {
  await submitCount(quantities);
  await pressButton("Back");
  await pressButton(/^Count history/);
}

test("says so when the closet has no count", async () => {
  await startApp({ url: `${CLOSET_URL}/history` });

  expect(getHeading("No counts yet")).toBeOnTheScreen();
});

test("lists a count with its time, author, lines and QR scan", async () => {
  await startCount();

  await submitAndOpenHistory({ Gloves: 4 });

  expect(
    getButton(/^Today, 9:00\sAM · Maya Ortiz · 1 of 3 counted · No QR scan$/),
  ).toBeOnTheScreen();
});

test("marks a count that began with a QR scan", async () => {
  const phone = await startApp();
  await pressButton("Scan");
  await scanCode(phone, CLOSET.qrCode, "qr-code");
  await pressButton("Start count");

  await submitAndOpenHistory({ Gloves: 4 });

  expect(getButton(/^Today.* QR scanned$/)).toBeOnTheScreen();
});

test("shows a count's lines, and tells 0 from not counted", async () => {
  await startCount();
  await submitAndOpenHistory({ Gloves: 0 });

  await pressButton(/^Today/);

  expect(getGroup("Gloves · 0 · Box")).toBeOnTheScreen();
  expect(getGroup("Gauze · Not counted · Box")).toBeOnTheScreen();
});

test("shows the cached history under the offline banner", async () => {
  const phone = await startCount();
  await submitAndOpenHistory({ Gloves: 4 });
  await setNetworkType(phone, "none");

  await restartApp(phone, `${CLOSET_URL}/history`);

  expect(screen.getByText("Offline · Showing saved data")).toBeOnTheScreen();
  expect(getButton(/^Today/)).toBeOnTheScreen();
});
