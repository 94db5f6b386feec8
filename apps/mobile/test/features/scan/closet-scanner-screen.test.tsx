import { screen } from "@testing-library/react-native";
import { AppState, type AppStateStatus, Linking } from "react-native";

import { actAndFlush } from "../../support/act-and-flush";
import { type AppOptions, restartApp, startApp } from "../../support/render-app";
import { fillField, pressButton, scanCode, setNetworkType } from "../../support/screen-actions";
import { CLOSET, ICU_CLOSET } from "../../support/screen-data";
import { getButton, getHeading } from "../../support/screen-queries";

async function openScanner(options?: AppOptions) {
  const phone = await startApp(options);
  await pressButton("Scan");
  return phone;
}

async function setAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  const subscriptions = jest.mocked(AppState).addEventListener.mock.calls;
  await actAndFlush(() => subscriptions.forEach(([, listener]) => listener(appState)));
}

describe("scanning", () => {
  test("leads to the count of a closet that was never opened, offline after a restart", async () => {
    const phone = await startApp();
    await setNetworkType(phone, "none");
    await restartApp(phone);

    await pressButton("Scan");
    await scanCode(phone, CLOSET.qrCode, "qr-code");
    await pressButton("Start count");

    expect(screen.getByText("0 of 3 counted")).toBeOnTheScreen();
  });

  test("opens a closet that the supplier added after the list was loaded", async () => {
    const phone = await openScanner();
    phone.server.database.closets.push(ICU_CLOSET);

    await scanCode(phone, ICU_CLOSET.qrCode, "qr-code");

    expect(getHeading("ICU Clean Supply")).toBeOnTheScreen();
  });

  test("turns the torch on", async () => {
    const phone = await openScanner();

    await pressButton("Turn light on");

    expect(phone.scanner.getActiveViewfinder().isTorchOn).toBe(true);
  });

  test("runs the camera only in the foreground", async () => {
    const phone = await openScanner();

    await setAppState("background");
    expect(phone.scanner.isActive()).toBe(false);

    await setAppState("active");
    expect(phone.scanner.isActive()).toBe(true);
  });
});

describe("camera access", () => {
  test("is explained before the permission prompt", async () => {
    const phone = await openScanner({ cameraStatus: "undetermined" });
    expect(getHeading("Scan with your camera")).toBeOnTheScreen();

    await pressButton("Continue");

    expect(phone.scanner.isActive()).toBe(true);
  });

  test("when denied, leads to manual selection from the list", async () => {
    await openScanner({ cameraStatus: "denied" });
    expect(screen.getByText(/needs the camera to read closet QR codes/)).toBeOnTheScreen();

    await pressButton("Choose from the list");

    expect(getButton(/^3 West Med Room/)).toBeOnTheScreen();
  });

  test("when denied permanently, links to the system settings", async () => {
    const openSettings = jest.spyOn(Linking, "openSettings");
    await openScanner({ cameraStatus: "blocked" });

    await pressButton("Open settings");

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test("without a camera, is replaced by the typed code", async () => {
    await openScanner({ cameraStatus: "unavailable" });

    await pressButton("Type the code");
    await fillField("Code on the door label", CLOSET.qrCode);
    await pressButton("Find");

    expect(getHeading(CLOSET.name)).toBeOnTheScreen();
  });

  test("shows as unavailable after a camera error, until it is tried again", async () => {
    const phone = await openScanner();

    await actAndFlush(phone.scanner.getActiveViewfinder().onError);
    expect(getHeading("No camera available")).toBeOnTheScreen();

    await pressButton("Try the camera again");
    expect(phone.scanner.isActive()).toBe(true);
  });
});
