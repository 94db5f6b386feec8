import { eq } from "drizzle-orm";
import { beforeEach, expect, test } from "vitest";

import { seedDemoData } from "../../../dev/demo/seed-demo-data.ts";
import { closets } from "../../../src/db/schema/closets.ts";
import { orders, orderStatus } from "../../../src/db/schema/orders.ts";
import { setUpTestDatabase } from "../../support/database.ts";

const { database } = await setUpTestDatabase();
const EVENING_OF_JANUARY_11 = new Date("2027-01-11T21:00:00-06:00");

beforeEach(() =>
  database.transaction((transaction) => seedDemoData(transaction, EVENING_OF_JANUARY_11)),
);

test("3 West Med Room is due today in its account's time zone", async () => {
  const [closet] = await database.select().from(closets).where(eq(closets.name, "3 West Med Room"));

  expect(closet?.nextDueDate).toBe("2027-01-11");
});

test("the orders include every status", async () => {
  const rows = await database.selectDistinct({ status: orders.status }).from(orders);

  expect(new Set(rows.map((row) => row.status))).toEqual(new Set(orderStatus.enumValues));
});
