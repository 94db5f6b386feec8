import { screen } from "@testing-library/react-native";

import { ADMIN } from "../../fakes/server/fake-database";
import { startCount, submitCount } from "../../support/count-actions";
import { renderApp, restartApp, setUpPhone, startApp } from "../../support/render-app";
import {
  openTab,
  pressButton,
  pressControl,
  setNetworkType,
  signIn,
} from "../../support/screen-actions";
import { getGroup, getHeading } from "../../support/screen-queries";

test("shows the signed-in user and role", async () => {
  await startApp({ user: ADMIN, url: "/settings" });

  expect(screen.getByText(ADMIN.displayName)).toBeOnTheScreen();
  expect(screen.getByText("Admin")).toBeOnTheScreen();
});

test("keeps Wi-Fi-only off after a restart", async () => {
  const phone = await startApp({ url: "/settings" });
  expect(screen.getByRole("switch")).toBeChecked();

  await pressControl("switch", "Upload only on Wi-Fi");
  await restartApp(phone, "/settings");

  expect(screen.getByRole("switch")).not.toBeChecked();
});

test("shows the catalog as waiting on cellular, and as ready on Wi-Fi", async () => {
  const phone = await setUpPhone();
  phone.network.setType("cellular");

  await renderApp(phone, "/settings");
  expect(getGroup("Supplier catalog · Waiting · Downloads on Wi-Fi")).toBeOnTheScreen();

  await setNetworkType(phone, "wifi");
  expect(getGroup(/^Supplier catalog · Ready · 5 items/)).toBeOnTheScreen();
});

describe("Sign out", () => {
  async function requestSignOutWithQueuedCount() {
    const phone = await startCount();
    await setNetworkType(phone, "cellular");
    await submitCount({ Gloves: 4 });
    await pressButton("Done");
    await openTab("Settings");
    await pressButton("Sign out");
  }

  test("returns to Sign-in at once when the queue is empty", async () => {
    await startApp({ url: "/settings" });

    await pressButton("Sign out");

    expect(getHeading("Sign in to Parline")).toBeOnTheScreen();
  });

  test("warns when the queue is not empty", async () => {
    await requestSignOutWithQueuedCount();

    expect(getHeading("1 count not uploaded yet")).toBeOnTheScreen();
  });

  test("warns offline that signing in again needs a connection", async () => {
    const phone = await startApp({ url: "/settings" });
    await setNetworkType(phone, "none");

    await pressButton("Sign out");

    expect(getHeading("You're offline")).toBeOnTheScreen();
  });

  test("hides the queued count from the phone's next user", async () => {
    await requestSignOutWithQueuedCount();

    await pressButton("Sign out anyway");
    await signIn(ADMIN.email);
    await openTab("Sync");

    expect(getHeading("No counts on this phone")).toBeOnTheScreen();
  });
});
