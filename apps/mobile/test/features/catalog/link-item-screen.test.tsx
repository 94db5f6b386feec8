import { screen } from "@testing-library/react-native";

import { ADMIN } from "../../fakes/server/fake-database";
import { type AppOptions, startApp } from "../../support/render-app";
import {
  fillField,
  fillParLevels,
  pressButton,
  scanCode,
  setNetworkType,
  waitForDebounce,
} from "../../support/screen-actions";
import { CLOSET_URL, GLOVES, TAPE } from "../../support/screen-data";
import { getButton, getGroup, getHeading } from "../../support/screen-queries";

async function openCatalog(options?: AppOptions) {
  const phone = await startApp({ user: ADMIN, url: CLOSET_URL, ...options });
  await pressButton("Link item");
  return phone;
}

async function selectTape() {
  await fillField("Search catalog", "tape");
  await pressButton(/^Tape/);
}

test("replaces its hint with a message when nothing matches", async () => {
  await openCatalog();
  expect(getHeading("Search your supplier's catalog")).toBeOnTheScreen();

  await fillField("Search catalog", "scalpel (#10");

  expect(getHeading("No matching items")).toBeOnTheScreen();
});

test("links an item found by text, with its par and max", async () => {
  await openCatalog();
  await selectTape();

  await fillParLevels({ par: 2, max: 8 });
  await pressButton("Link to closet");
  await pressButton("Back");

  expect(getButton(/^Tape .* Par 2 · Max 8/)).toBeOnTheScreen();
});

test("asks for the par and max of an item found by barcode", async () => {
  const phone = await openCatalog({ catalogItems: [{ ...TAPE, barcode: "614141121090" }] });

  await pressButton("Scan barcode");
  await scanCode(phone, "614141121090", "upc-a");

  expect(getHeading("Tape")).toBeOnTheScreen();
  expect(getButton("Link to closet")).toBeOnTheScreen();
});

test("does not offer a scanned item that is already linked", async () => {
  const phone = await openCatalog();

  await pressButton("Scan barcode");
  await scanCode(phone, GLOVES.id, "code-128");
  await waitForDebounce();

  expect(getGroup(/^Gloves .* Already linked$/)).toBeOnTheScreen();
});

test("does not offer a discontinued item", async () => {
  await openCatalog({ catalogItems: [{ ...TAPE, active: false }] });

  await fillField("Search catalog", "tape");

  expect(getGroup(/^Tape .* Discontinued$/)).toBeOnTheScreen();
});

test("refuses a max below par", async () => {
  const phone = await openCatalog();
  await selectTape();

  await fillParLevels({ par: 8, max: 2 });
  await pressButton("Link to closet");

  expect(screen.getByRole("alert")).toHaveTextContent("Max can't be lower than par.");
  expect(phone.server.countRequests("linkItem")).toBe(0);
});

test("searches offline, but needs a connection to link", async () => {
  const phone = await openCatalog();
  await setNetworkType(phone, "none");
  await selectTape();

  await fillParLevels({ par: 2, max: 8 });
  await pressButton("Link to closet");

  expect(screen.getByText("Connection required")).toBeOnTheScreen();
});
