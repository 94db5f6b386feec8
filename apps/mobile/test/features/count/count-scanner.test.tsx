import { fireEvent, screen } from "@testing-library/react-native";

import { ADMIN, COUNTER } from "../../fakes/server/fake-database";
import { actAndFlush } from "../../support/act-and-flush";
import { getQuantityField, startCount, submitCount, typeDigits } from "../../support/count-actions";
import {
  type AppOptions,
  listServerSequence,
  renderApp,
  setUpPhone,
} from "../../support/render-app";
import {
  fillField,
  fillParLevels,
  pressButton,
  pressControl,
  scanCode,
  setNetworkType,
} from "../../support/screen-actions";
import {
  buildClosetItems,
  CLOSET,
  CLOSET_URL,
  GAUZE,
  GLOVES,
  ICU_CLOSET,
  SERVER_ERROR,
  TAPE,
} from "../../support/screen-data";
import {
  getButton,
  getHeading,
  listItemDescriptions,
  queryButton,
} from "../../support/screen-queries";

const GLOVES_BARCODE = "050000463916";
const GAUZE_BARCODE = "614141101115";
const TAPE_BARCODE = "614141121090";
const UNKNOWN_BARCODE = "9521234500018";

async function openScanner(options?: AppOptions) {
  const phone = await startCount({
    closets: [CLOSET, ICU_CLOSET],
    closetItems: buildClosetItems(
      { ...GLOVES, barcode: GLOVES_BARCODE },
      { ...GAUZE, barcode: GAUZE_BARCODE },
    ),
    catalogItems: [{ ...TAPE, barcode: TAPE_BARCODE }],
    ...options,
  });
  await pressButton("Scan barcode");
  return phone;
}

describe("a listed item", () => {
  test("takes a scan, its digits and Next, with no other tap", async () => {
    const phone = await openScanner();

    await scanCode(phone, GAUZE_BARCODE, "upc-a");
    await typeDigits("12");
    await pressButton("Next");
    await scanCode(phone, GLOVES_BARCODE, "upc-a");
    await typeDigits("3");

    expect(getQuantityField("Gauze")).toHaveTextContent("12");
    expect(getQuantityField("Gloves")).toHaveTextContent("3");
  });

  test("is passed to the reopened camera as the scan to skip", async () => {
    const phone = await openScanner();
    await scanCode(phone, GAUZE_BARCODE, "upc-a");

    await pressButton("Next");

    expect(phone.scanner.getActiveViewfinder().previousScanText).toBe(GAUZE_BARCODE);
  });

  test("is found by the GS1 DataMatrix on its package", async () => {
    const phone = await openScanner();

    await scanCode(phone, `]d20100${GLOVES_BARCODE}1728013110LOT7`, "data-matrix");
    await typeDigits("3");

    expect(getQuantityField("Gloves")).toHaveTextContent("3");
  });

  test("is found by its typed item number", async () => {
    await openScanner();

    await pressButton("Type a code");
    await fillField("Barcode or item number", GAUZE.id);
    await pressButton("Find");
    await typeDigits("3");

    expect(getQuantityField("Gauze")).toHaveTextContent("3");
  });

  test("is reached although the Uncounted filter hides it", async () => {
    const phone = await startCount({
      closetItems: buildClosetItems({ ...GLOVES, barcode: GLOVES_BARCODE }),
    });
    await pressButton("Increase Gloves");
    await pressControl("radio", "Uncounted 0");

    await pressButton("Scan barcode");
    await scanCode(phone, GLOVES_BARCODE, "upc-a");
    await typeDigits("3");

    expect(getQuantityField("Gloves")).toHaveTextContent("3");
  });
});

describe("an unlisted item", () => {
  test("is added from the cached catalog when offline", async () => {
    const phone = await openScanner();
    await setNetworkType(phone, "none");

    await scanCode(phone, TAPE_BARCODE, "upc-a");
    await pressButton("Add to this count");

    expect(screen.getByText("WND-2207 · Box · Added by scan")).toBeOnTheScreen();
  });

  test("is not added after Keep scanning", async () => {
    const phone = await openScanner();
    await scanCode(phone, TAPE_BARCODE, "upc-a");

    await pressButton("Keep scanning");
    await pressButton("Close scanner");

    expect(listItemDescriptions()).toEqual(["Gloves", "Gauze"]);
  });

  test("stays on offer while the camera passes another barcode", async () => {
    const phone = await openScanner();
    await scanCode(phone, TAPE_BARCODE, "upc-a");

    await scanCode(phone, GLOVES_BARCODE, "upc-a");

    expect(getHeading("Tape")).toBeOnTheScreen();
  });

  test("can be linked to the closet by an admin", async () => {
    const phone = await openScanner({ user: ADMIN });
    await scanCode(phone, TAPE_BARCODE, "upc-a");
    await pressButton("Add to this count");

    await pressButton("Link to closet");
    await fillParLevels({ par: 2, max: 8 });
    await pressButton("Link to closet");

    expect(listServerSequence(phone)).toEqual(["Gloves", "Gauze", "Tape"]);
  });

  test("cannot be linked by a counter", async () => {
    const phone = await openScanner({ user: COUNTER });
    await scanCode(phone, TAPE_BARCODE, "upc-a");

    await pressButton("Add to this count");

    expect(queryButton("Link to closet")).toBeNull();
  });
});

describe("a code without an item", () => {
  test("plays a different haptic than a found item", async () => {
    const phone = await openScanner();

    await scanCode(phone, UNKNOWN_BARCODE, "ean-13");
    await scanCode(phone, GLOVES_BARCODE, "upc-a");

    expect(phone.haptics.playedEffects).toEqual(["error", "success"]);
  });

  test("says to try the other barcode if it holds only a lot number", async () => {
    const phone = await openScanner();

    await scanCode(phone, "]C11728013110LOT7", "code-128");

    expect(getHeading("Try the other barcode on the package")).toBeOnTheScreen();
  });
});

describe("with an incomplete catalog", () => {
  async function openScannerWithoutCatalog() {
    const phone = await setUpPhone({ catalogItems: [{ ...TAPE, barcode: TAPE_BARCODE }] });
    phone.server.failRequests("getCatalogPage", SERVER_ERROR);
    await renderApp(phone, CLOSET_URL);
    await pressButton("Start count");
    await pressButton("Scan barcode");
    return phone;
  }

  test("a barcode is not called unknown offline", async () => {
    const phone = await openScannerWithoutCatalog();
    await setNetworkType(phone, "none");

    await scanCode(phone, TAPE_BARCODE, "upc-a");

    expect(getHeading("Can't check this barcode offline")).toBeOnTheScreen();
  });

  test("a barcode is not called unknown when the server's lookup fails", async () => {
    const phone = await openScannerWithoutCatalog();
    phone.server.failRequests("findCatalogItem", SERVER_ERROR);

    await scanCode(phone, TAPE_BARCODE, "upc-a");

    expect(getHeading("Couldn't check this barcode")).toBeOnTheScreen();
  });

  test("a lot code does not replace a running lookup", async () => {
    const phone = await openScannerWithoutCatalog();
    const releaseReplies = phone.server.delayReplies("findCatalogItem");

    await scanCode(phone, TAPE_BARCODE, "upc-a");
    await scanCode(phone, "]C11728013110LOT7", "code-128");
    await actAndFlush(releaseReplies);

    expect(getHeading("Tape")).toBeOnTheScreen();
  });
});

describe("a closet's QR code", () => {
  test("validates the count of that closet", async () => {
    const phone = await openScanner();

    await scanCode(phone, CLOSET.qrCode, "qr-code");
    await submitCount({ Gloves: 4 });

    expect(phone.server.database.counts).toMatchObject([{ qrValidated: true }]);
  });

  test("asks before switching to another closet", async () => {
    const phone = await openScanner();

    await scanCode(phone, ICU_CLOSET.qrCode, "qr-code");
    expect(getHeading("Switch to ICU Clean Supply?")).toBeOnTheScreen();

    await pressButton("Switch closet");
    expect(getHeading("ICU Clean Supply")).toBeOnTheScreen();
    expect(screen.getByText("Validated")).toBeOnTheScreen();
  });

  test("keeps the current draft after a switch", async () => {
    const phone = await openScanner();
    await scanCode(phone, GLOVES_BARCODE, "upc-a");
    await typeDigits("4");
    await pressButton("Next");

    await scanCode(phone, ICU_CLOSET.qrCode, "qr-code");
    await pressButton("Switch closet");
    await pressButton("Back");

    expect(getButton(/^3 West Med Room · In progress .* 1 counted/)).toBeOnTheScreen();
  });
});

test("keeps the torch on from one scan to the next", async () => {
  const phone = await openScanner();
  await pressButton("Turn light on");

  await scanCode(phone, GLOVES_BARCODE, "upc-a");
  await pressButton("Next");

  expect(phone.scanner.getActiveViewfinder().isTorchOn).toBe(true);
});

test("Android's back button closes the scanner and stays in the count", async () => {
  const phone = await openScanner();

  await fireEvent(screen.getByLabelText("Find an item"), "requestClose");

  expect(phone.scanner.isActive()).toBe(false);
  expect(getButton("Review")).toBeOnTheScreen();
});
