import { screen } from "@testing-library/react-native";

import { listServerSequence, startApp } from "../../support/render-app";
import {
  dragItem,
  moveItemWithScreenReader,
  pressButton,
  setNetworkType,
} from "../../support/screen-actions";
import { CLOSET, CLOSET_URL } from "../../support/screen-data";
import { getButton, getHeading, listItemDescriptions } from "../../support/screen-queries";

async function openEditor() {
  const phone = await startApp({ url: CLOSET_URL });
  await pressButton(/^Reorder sequence/);
  return phone;
}

test("disables Save while the sequence is unchanged", async () => {
  await openEditor();

  await dragItem("Saline", 0);
  await dragItem("Saline", 2);

  expect(getButton("Save")).toBeDisabled();
});

test("moves an item no further than the top with the screen reader's action", async () => {
  await openEditor();

  await moveItemWithScreenReader("Gauze", "moveUp");
  await moveItemWithScreenReader("Gauze", "moveUp");

  expect(listItemDescriptions()).toEqual(["Gauze", "Gloves", "Saline"]);
});

test("keeps unsaved changes when leaving is declined", async () => {
  await openEditor();
  await dragItem("Saline", 0);

  await pressButton("Back");
  await pressButton("Keep editing");

  expect(listItemDescriptions()).toEqual(["Saline", "Gloves", "Gauze"]);
});

test("discards unsaved changes when leaving is confirmed", async () => {
  await openEditor();
  await dragItem("Saline", 0);

  await pressButton("Back");
  await pressButton("Discard changes");

  expect(getHeading(CLOSET.name)).toBeOnTheScreen();
  expect(listItemDescriptions()).toEqual(["Gloves", "Gauze", "Saline"]);
});

test("applies a sequence saved offline at once, and uploads it later", async () => {
  const phone = await openEditor();
  await setNetworkType(phone, "none");
  await dragItem("Saline", 0);

  await pressButton("Save");
  expect(screen.getByText(/^Sequence saved on this phone/)).toBeOnTheScreen();
  expect(listItemDescriptions()).toEqual(["Saline", "Gloves", "Gauze"]);

  await setNetworkType(phone, "wifi");
  expect(listServerSequence(phone)).toEqual(["Saline", "Gloves", "Gauze"]);
});

test("stays open when the sequence cannot be stored", async () => {
  const phone = await openEditor();
  await dragItem("Saline", 0);
  phone.storage.capacity = 0;

  await pressButton("Save");

  expect(screen.getByText(/^Couldn't save on this phone/)).toBeOnTheScreen();
  expect(getButton("Save")).toBeEnabled();
});
