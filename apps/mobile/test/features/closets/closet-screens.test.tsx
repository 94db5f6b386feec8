import { screen } from "@testing-library/react-native";

import { NetworkError } from "@/api/errors";

import { ADMIN } from "../../fakes/server/fake-database";
import { buildCloset, buildClosetItem } from "../../support/builders";
import { startCount, submitCount } from "../../support/count-actions";
import { renderApp, restartApp, setUpPhone, startApp } from "../../support/render-app";
import { fillField, pressButton, pullToRefresh } from "../../support/screen-actions";
import { CLOSET, CLOSET_URL, GLOVES, ICU_CLOSET, SERVER_ERROR } from "../../support/screen-data";
import {
  getButton,
  getGroup,
  getHeading,
  listTexts,
  queryButton,
} from "../../support/screen-queries";

describe("Closet List", () => {
  test("lists Due before Upcoming, each sorted by due date", async () => {
    await startApp({
      closets: [
        buildCloset({ id: "a", name: "Closet A", nextDueDate: "2027-01-20" }),
        buildCloset({ id: "b", name: "Closet B", nextDueDate: "2027-01-19" }),
        buildCloset({ id: "c", name: "Closet C", nextDueDate: "2027-01-11" }),
      ],
    });

    expect(listTexts(/^(Closet .|(Due|Upcoming) · \d)$/)).toEqual([
      "Due · 2",
      "Closet C",
      "Closet B",
      "Upcoming · 1",
      "Closet A",
    ]);
  });

  test("gives a row its status, location, due date, last count and item count", async () => {
    const closet = buildCloset({
      locationText: "Floor 3",
      nextDueDate: "2027-01-08",
      lastCountedAt: "2026-12-25T15:00:00Z",
    });

    await startApp({ closets: [closet] });

    expect(getButton(/^3 West/)).toHaveAccessibleName(
      "3 West Med Room · Overdue · Floor 3 · Due Jan 8 · 4 days ago · Counted Dec 25 · 3 items",
    );
  });

  test("says so when nothing is due", async () => {
    await startApp({ closets: [buildCloset({ nextDueDate: "2027-01-26" })] });

    expect(screen.getByText(/^Nothing is due/)).toBeOnTheScreen();
  });

  test("finds a closet by its location", async () => {
    await startApp({ closets: [CLOSET, { ...ICU_CLOSET, locationText: "Basement" }] });

    await fillField("Search closets", "base");

    expect(listTexts(/^(3 West|ICU)/)).toEqual(["ICU Clean Supply"]);
  });

  test("says so when the search matches no closet", async () => {
    await startApp();

    await fillField("Search closets", "pharmacy");

    expect(getHeading("No matching closets")).toBeOnTheScreen();
  });

  test("shows a new closet after a pull to refresh", async () => {
    const phone = await startApp();
    phone.server.database.closets.push(ICU_CLOSET);

    await pullToRefresh();

    expect(getButton(/^ICU Clean Supply/)).toBeOnTheScreen();
  });

  test("says that the list may be out of date until a failed refresh is retried", async () => {
    const phone = await startApp();
    phone.server.failNextRequest("listClosets", SERVER_ERROR);
    await pullToRefresh();

    await pressButton(/^Couldn't refresh/);

    expect(queryButton(/^Couldn't refresh/)).toBeNull();
  });

  test("shows a skeleton until the first reply", async () => {
    const phone = await setUpPhone();
    phone.server.delayReplies("listClosets");

    await renderApp(phone);

    expect(screen.getByRole("progressbar", { name: "Loading your closets" })).toBeOnTheScreen();
  });

  test("recovers from a failed first load with Retry", async () => {
    const phone = await setUpPhone();
    phone.server.failRequests("listClosets", SERVER_ERROR);
    await renderApp(phone);
    expect(getHeading("Couldn't load your closets")).toBeOnTheScreen();

    phone.server.clearFaults();
    await pressButton("Retry");

    expect(getButton(/^3 West Med Room/)).toBeOnTheScreen();
  });

  test("shows the progress of the offline download", async () => {
    const phone = await setUpPhone();
    phone.server.delayReplies("getCatalogPage");

    await renderApp(phone);

    expect(screen.getByRole("progressbar", { name: /^Saving the catalog/ })).toBeOnTheScreen();
  });

  test("shows the cached closets under the offline banner when the server is unreachable", async () => {
    const phone = await startApp();
    phone.server.failRequests("all", new NetworkError("Timeout"));

    await restartApp(phone);

    expect(getButton("Offline")).toBeOnTheScreen();
    expect(getButton(/^3 West Med Room/)).toBeOnTheScreen();
  });

  test("leads to a count while every request hangs", async () => {
    const phone = await startApp();
    phone.server.delayReplies("all");

    await restartApp(phone);
    await pressButton(/^3 West Med Room/);
    await pressButton("Start count");

    expect(screen.getByText("0 of 3 counted")).toBeOnTheScreen();
  });
});

describe("Closet Detail", () => {
  test("shows the schedule of a closet that was never counted", async () => {
    const closet = buildCloset({ nextDueDate: "2027-01-15", countFrequencyDays: 14 });

    await startApp({ url: CLOSET_URL, closets: [closet] });

    expect(getGroup("Next count: Jan 15")).toBeOnTheScreen();
    expect(getGroup("Frequency: 14 days")).toBeOnTheScreen();
    expect(getGroup("Last count: Never")).toBeOnTheScreen();
  });

  test("marks an item at par as low", async () => {
    const item = buildClosetItem({ catalogItem: GLOVES, par: 10, max: 30, lastQuantity: 10 });

    await startApp({ url: CLOSET_URL, closetItems: [item] });

    expect(
      getGroup("Gloves · GLV-2041 · Box · Par 10 · Max 30 · Low · 10 on hand"),
    ).toBeOnTheScreen();
  });

  test("offers an admin the par/max, link and order actions", async () => {
    await startApp({ user: ADMIN, url: CLOSET_URL });

    expect(getButton("Edit par/max")).toBeOnTheScreen();
    expect(getButton("Link item")).toBeOnTheScreen();
    expect(getButton("Create order")).toBeOnTheScreen();
  });

  test("lets a closet without items be counted", async () => {
    await startApp({ url: CLOSET_URL, closetItems: [] });

    expect(getHeading("No items yet")).toBeOnTheScreen();
    expect(getButton("Start count")).toBeEnabled();
  });

  test("says how many lines a partial count covered", async () => {
    await startCount();

    await submitCount({ Gloves: 4 });
    await pressButton("Back");

    expect(screen.getByText("Last time: 1 of 3 counted by Maya Ortiz")).toBeOnTheScreen();
  });

  test("says when the closet was already counted in this cycle", async () => {
    const closet = buildCloset({
      lastCountedAt: "2027-01-11T15:00:00Z",
      nextDueDate: "2027-01-25",
    });

    await startApp({ url: CLOSET_URL, closets: [closet] });

    expect(screen.getByText("Already counted on Jan 11")).toBeOnTheScreen();
  });

  test("says when the closet was removed", async () => {
    const phone = await startApp({ url: CLOSET_URL });
    phone.server.database.closets = [];

    await pullToRefresh();

    expect(getHeading("Closet removed")).toBeOnTheScreen();
  });
});
