import { screen } from "@testing-library/react-native";

import {
  countItems,
  getQuantityField,
  reviewCount,
  startCount,
  submitCount,
} from "../../support/count-actions";
import { restartApp, startApp } from "../../support/render-app";
import { openTab, pressButton, pressControl, setNetworkType } from "../../support/screen-actions";
import { SERVER_ERROR, UNKNOWN_CLOSET_ERROR } from "../../support/screen-data";
import { getButton, getHeading, queryButton } from "../../support/screen-queries";

async function submitAndOpenSync() {
  await submitCount({ Gloves: 4 });
  await pressButton("Done");
  await openTab("Sync");
}

async function saveDraftAndOpenSync() {
  await reviewCount({ Gloves: 7 });
  await pressButton("Save draft");
  await openTab("Sync");
}

test("says so when the phone holds no count", async () => {
  await startApp({ url: "/sync" });

  expect(getHeading("No counts on this phone")).toBeOnTheScreen();
});

describe("a pending count", () => {
  test("waits on cellular until the linked Wi-Fi-only setting is turned off", async () => {
    const phone = await startCount();
    await setNetworkType(phone, "cellular");
    await submitAndOpenSync();
    expect(phone.server.database.counts).toHaveLength(0);

    await pressButton(/^Waiting for Wi-Fi/);
    await pressControl("switch", "Upload only on Wi-Fi");

    expect(phone.server.database.counts).toHaveLength(1);
  });

  test("cannot be deleted while it uploads", async () => {
    const phone = await startCount();
    phone.server.delayReplies("submitCount");

    await submitAndOpenSync();

    expect(getButton(/^3 West Med Room .* Uploading$/)).toBeOnTheScreen();
    expect(queryButton(/^Delete/)).toBeNull();
  });

  test("can be retried after a server error", async () => {
    const phone = await startCount();
    phone.server.failRequests("submitCount", SERVER_ERROR);
    await submitAndOpenSync();

    phone.server.clearFaults();
    await pressButton("Retry 3 West Med Room");

    expect(getButton(/^3 West Med Room .* Submitted$/)).toBeOnTheScreen();
  });

  test("marks its closet as Pending upload", async () => {
    const phone = await startCount();
    await setNetworkType(phone, "none");

    await submitCount({ Gloves: 4 });
    await pressButton("Done");

    expect(getButton(/^3 West Med Room · Pending upload/)).toBeOnTheScreen();
  });
});

describe("a failed count", () => {
  async function submitRefusedCount() {
    const phone = await startCount();
    phone.server.failNextRequest("submitCount", UNKNOWN_CLOSET_ERROR);
    await submitCount({ Gloves: 4 });
    await pressButton("Back");
    return phone;
  }

  test("marks its closet as Upload failed", async () => {
    await submitRefusedCount();

    await pressButton("Back");

    expect(getButton(/^3 West Med Room · Upload failed/)).toBeOnTheScreen();
  });

  test("shows the server's message until a retry succeeds", async () => {
    const phone = await submitRefusedCount();
    await restartApp(phone, "/sync");
    expect(screen.getByText("Closet not on your account")).toBeOnTheScreen();

    await pressButton("Retry 3 West Med Room");

    expect(getButton(/^3 West Med Room .* Submitted$/)).toBeOnTheScreen();
    expect(screen.queryByText("Closet not on your account")).toBeNull();
  });

  test("is not reopened over a newer draft of its closet", async () => {
    await submitRefusedCount();
    await pressButton("Start count");
    await saveDraftAndOpenSync();

    await pressButton(/Closet not on your account$/);
    await pressButton("Reopen as draft");

    expect(screen.getByText(/^This closet has another draft/)).toBeOnTheScreen();
  });
});

describe("a draft", () => {
  test("is deleted after a confirmation", async () => {
    await startCount();
    await saveDraftAndOpenSync();

    await pressButton("Delete draft of 3 West Med Room");
    await pressButton("Delete draft");

    expect(getHeading("No counts on this phone")).toBeOnTheScreen();
  });

  test("is kept when the confirmation is declined", async () => {
    await startCount();
    await saveDraftAndOpenSync();

    await pressButton("Delete draft of 3 West Med Room");
    await pressButton("Keep draft");

    expect(getButton(/^3 West Med Room · 1 item counted/)).toBeOnTheScreen();
  });

  test("still opens offline after its closet was removed", async () => {
    const phone = await startCount();
    await countItems({ Gloves: 7 });
    phone.server.database.closets = [];
    await restartApp(phone);
    await setNetworkType(phone, "none");
    await restartApp(phone, "/sync");

    await pressButton(/^3 West Med Room/);

    expect(getQuantityField("Gloves")).toHaveTextContent("7");
  });
});
