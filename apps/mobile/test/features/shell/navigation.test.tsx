import { COUNTER } from "../../fakes/server/fake-database";
import { startApp } from "../../support/render-app";
import { pressButton } from "../../support/screen-actions";
import { CLOSET_URL } from "../../support/screen-data";
import { getHeading, listTexts } from "../../support/screen-queries";

test("leads from an unknown route back to the closets", async () => {
  await startApp({ url: "/unknown-route" });
  expect(getHeading("Nothing here")).toBeOnTheScreen();

  await pressButton("Back to closets");

  expect(getHeading("Closets")).toBeOnTheScreen();
});

test("opens Sign-in for a link to a closet when signed out", async () => {
  await startApp({ user: null, url: CLOSET_URL });

  expect(getHeading("Sign in to Parline")).toBeOnTheScreen();
});

test("says so when a link names a count that is not on this phone", async () => {
  await startApp({ url: "/counts/unknown-session" });

  expect(getHeading("Count not found")).toBeOnTheScreen();
});

test("opens the scanner from a link", async () => {
  await startApp({ url: "/scan" });

  expect(getHeading("Scan closet")).toBeOnTheScreen();
});

test("shows a counter no Orders tab", async () => {
  await startApp({ user: COUNTER });

  expect(listTexts(/^(Orders|Sync|Settings)$/)).toEqual(["Sync", "Settings"]);
});

test.each([
  "/orders",
  "/orders/order-1",
  `${CLOSET_URL}/items`,
  `${CLOSET_URL}/items/closet-item-GLV-2041`,
  `${CLOSET_URL}/link`,
  `${CLOSET_URL}/new-order`,
  `${CLOSET_URL}/orders`,
])("opens the closets for a counter's link to %s", async (url) => {
  await startApp({ user: COUNTER, url });

  expect(getHeading("Closets")).toBeOnTheScreen();
});

test("leads from a screen that always throws back to the closets", async () => {
  // React logs each error that an error boundary catches.
  jest.spyOn(console, "error").mockImplementation();
  const phone = await startApp();
  phone.scanner.Viewfinder = () => {
    throw new Error("Viewfinder failed to render");
  };

  await pressButton("Scan");
  expect(getHeading("Something went wrong")).toBeOnTheScreen();

  await pressButton("Try again");
  expect(getHeading("Closets")).toBeOnTheScreen();
});
