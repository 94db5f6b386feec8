import { COUNTER } from "../../fakes/server/fake-database";
import { buildCatalogItem, buildCountSession } from "../../support/builders";
import { startSignedInApp, type TestApp } from "../test-app";

const DAMAGED_KEY = `${COUNTER.id}/count/damaged`;
const SETTINGS_KEY = `${COUNTER.id}/settings`;

function listBackupValues(app: TestApp): string[] {
  return [...app.storage.values]
    .filter(([key]) => key.includes("/backup/"))
    .map(([, value]) => value);
}

describe("unreadable values", () => {
  test.each([
    ["truncated JSON", '{"formatVersion":1,"val'],
    ["an empty value", ""],
    ["a count without lines", JSON.stringify({ formatVersion: 1, value: { id: "damaged" } })],
    ["a newer format version", JSON.stringify({ formatVersion: 2, value: buildCountSession() })],
  ])("moves %s to a backup key", async (_, storedText) => {
    const app = await startSignedInApp();
    app.storage.values.set(DAMAGED_KEY, storedText);

    await app.restart();

    expect(listBackupValues(app)).toEqual([storedText]);
    expect(app.storage.values.has(DAMAGED_KEY)).toBe(false);
  });

  test("loads the other counts", async () => {
    const app = await startSignedInApp();
    app.storage.values.set(DAMAGED_KEY, "{");
    await app.countGloves(4);

    await app.restart();

    expect(app.listSessions()).toMatchObject([{ lines: [{ quantity: 4 }] }]);
  });

  test.each([1, 2])("reports the value once at start number %i", async (startCount) => {
    const app = await startSignedInApp();
    app.storage.values.set(DAMAGED_KEY, "{");

    for (let index = 0; index < startCount; index += 1) await app.restart();

    expect(app.scope.unreadableKeys).toEqual([expect.stringContaining("backup/count/damaged")]);
  });

  test("keeps the backups of two values from the same key", async () => {
    const app = await startSignedInApp();
    app.storage.values.set(SETTINGS_KEY, "first");
    await app.restart();
    app.storage.values.set(SETTINGS_KEY, "second");

    await app.restart();

    expect(listBackupValues(app)).toEqual(["first", "second"]);
  });

  test("moves a value before its key is written, if there was no room at start", async () => {
    const app = await startSignedInApp();
    app.storage.values.set(SETTINGS_KEY, "{");
    app.storage.capacity = 0;
    await app.restart();
    app.storage.capacity = Infinity;

    await app.scope.settings.setWifiOnly(false);

    expect(listBackupValues(app)).toEqual(["{"]);
  });

  test("loads a count at the next start when its read failed once", async () => {
    const app = await startSignedInApp();
    const sessionId = await app.countGloves(4);
    const getItem = jest.spyOn(app.storage, "getItem").mockRejectedValue(new Error("I/O error"));
    await app.restart();
    const { unreadableKeys } = app.scope;
    getItem.mockRestore();

    await app.restart();

    expect(unreadableKeys).toContain(`count/${sessionId}`);
    expect(app.listSessions()).toMatchObject([{ lines: [{ quantity: 4 }] }]);
  });
});

describe("full storage", () => {
  async function startAppWithFullStorage() {
    const catalogItems = Array.from({ length: 20 }, (_, index) =>
      buildCatalogItem({ id: `A-${index}` }),
    );
    const app = await startSignedInApp({ catalogItems });
    await app.startDownloads();
    app.storage.capacity = app.storage.getSize();
    return app;
  }

  test("removes the cached catalog to save a draft", async () => {
    const app = await startAppWithFullStorage();

    await app.countGloves(4);
    await app.restart();

    expect(app.listSessions()).toMatchObject([{ lines: [{ quantity: 4 }] }]);
    expect(await app.scope.catalogCache.loadItems()).toBeNull();
  });

  test("does not fill the freed space with the catalog again", async () => {
    const app = await startAppWithFullStorage();
    await app.countGloves(4);
    app.server.requests.length = 0;

    await app.refreshClosets();

    expect(app.server.requests).not.toContain("getCatalogPage");
  });
});
