import { expect, test } from "vitest";

import { recordCatalogChange } from "../../src/catalog/version.ts";
import { insertCatalogItem } from "../support/builders.ts";
import { setUpCloset } from "../support/closet-fixture.ts";
import { setUpTestDatabase } from "../support/database.ts";

const { database } = await setUpTestDatabase();

type Fixture = Awaited<ReturnType<typeof setUpCloset>>;

const CHANGES: Record<string, (fixture: Fixture) => Promise<unknown>> = {
  "a count": ({ submitCount }) => submitCount({ GLOVES: 4 }),
  "a link": ({ client, closet }) =>
    client.post(`/closets/${closet.id}/items`).send({ catalogItemId: "TAPE", par: 1, max: 2 }),
  "an unlink": ({ client, gloves }) => client.delete(`/closet-items/${gloves.id}`),
  "a par change": ({ client, gloves }) =>
    client.put(`/closet-items/${gloves.id}`).send({ par: 1, max: 2 }),
  "a new sequence": ({ client, closet, gauze }) =>
    client.put(`/closets/${closet.id}/sequence`).send({ closetItemIds: [gauze.id] }),
  "a catalog change to a linked item": () => recordCatalogChange(database, ["GLOVES"]),
};

async function getItemsVersion({ client }: Fixture): Promise<number> {
  const { body } = await client.get("/closets");
  return body.items[0].itemsVersion;
}

test.for(Object.entries(CHANGES))("increments itemsVersion on %s", async ([, applyChange]) => {
  const fixture = await setUpCloset(database);
  await insertCatalogItem(database, { id: "TAPE" });

  await applyChange(fixture);

  expect(await getItemsVersion(fixture)).toBe(fixture.closet.itemsVersion + 1);
});

test("keeps itemsVersion on a catalog change to an item that the closet does not hold", async () => {
  const fixture = await setUpCloset(database);
  await insertCatalogItem(database, { id: "TAPE" });

  await recordCatalogChange(database, ["TAPE"]);

  expect(await getItemsVersion(fixture)).toBe(fixture.closet.itemsVersion);
});
