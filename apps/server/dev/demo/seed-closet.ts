import { randomUUID } from "node:crypto";

import { storeCount } from "../../src/counts/store-count.ts";
import type { Database } from "../../src/db/database.ts";
import { closetItems, closets } from "../../src/db/schema/closets.ts";
import type { DemoItem } from "./closet-items.ts";
import type { DemoCloset } from "./closets.ts";
import { type DemoCount, simulateCounts } from "./counts.ts";
import { insertDemoOrder, type OrderOutcome } from "./orders.ts";
import { getSeededInteger } from "./random.ts";

interface AccountContext {
  database: Database;
  accountId: string;
  counterId: string;
  adminId: string;
  /** `YYYY-MM-DD` in the account's time zone. */
  today: string;
}

interface ClosetContext extends AccountContext {
  closetId: string;
  closet: DemoCloset;
}

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const LINE_DURATION_MS = 12_000;
const ORDER_DELAY_MS = 40 * MINUTE_MS;

/** 14:00 UTC is the morning of the same date in every demo account's time zone. */
function getMorning(today: string, offsetDays: number): Date {
  return addMilliseconds(new Date(`${today}T14:00:00Z`), offsetDays * DAY_MS);
}

function addMilliseconds(date: Date, milliseconds: number): Date {
  return new Date(date.getTime() + milliseconds);
}

async function seedCount(context: ClosetContext, { daysAgo, lines }: DemoCount) {
  const { database, accountId, counterId, adminId, today, closetId, closet } = context;
  const seed = `${closet.qrCode} ${daysAgo}`;
  const userId = getSeededInteger(`${seed} user`, 1, 5) === 1 ? adminId : counterId;
  const startDelayMs = getSeededInteger(`${seed} start`, 0, 150) * MINUTE_MS;
  const startedAt = addMilliseconds(getMorning(today, -daysAgo), startDelayMs);

  const session = {
    sessionId: randomUUID(),
    closetId,
    qrValidated: getSeededInteger(`${seed} scan`, 1, 6) > 1,
    startedAt,
    submittedAt: addMilliseconds(startedAt, lines.length * LINE_DURATION_MS),
    lines: lines.map(({ catalogItem, quantity }, index) => ({
      catalogItemId: catalogItem.id,
      quantity,
      addedByScan: false,
      countedAt: quantity === null ? null : addMilliseconds(startedAt, index * LINE_DURATION_MS),
    })),
  };
  await storeCount(database, { id: userId, accountId }, session);
  return session;
}

async function seedCountAndOrders(context: ClosetContext, count: DemoCount): Promise<void> {
  const { database, accountId, adminId, closetId, closet } = context;
  const { sessionId, submittedAt } = await seedCount(context, count);

  const lines = count.lines.filter((line) => line.reorderQuantity > 0);
  if (lines.length === 0) return;

  const outcomes: OrderOutcome[] = count.isLatest ? (closet.latestOrders ?? []) : ["approved"];
  for (const [index, outcome] of outcomes.entries()) {
    await insertDemoOrder(database, {
      seed: `${closet.qrCode} ${count.daysAgo}`,
      outcome,
      lines,
      accountId,
      closetId,
      sessionId,
      createdBy: adminId,
      createdAt: addMilliseconds(submittedAt, (index + 1) * ORDER_DELAY_MS),
    });
  }
}

export async function seedCloset(
  context: AccountContext,
  closet: DemoCloset,
  items: DemoItem[],
): Promise<void> {
  const { database, accountId, today } = context;
  const { name, locationText, qrCode, countFrequencyDays } = closet;
  const closetId = randomUUID();
  // Only a closet that was never counted keeps this date: each stored count moves it.
  const nextDueDate = getMorning(today, countFrequencyDays).toISOString().slice(0, 10);

  await database.insert(closets).values({
    id: closetId,
    accountId,
    name,
    locationText,
    qrCode,
    countFrequencyDays,
    nextDueDate,
  });
  if (items.length === 0) return;

  await database.insert(closetItems).values(
    items.map(({ catalogItem, par, max }, sortOrder) => ({
      closetId,
      catalogItemId: catalogItem.id,
      par,
      max,
      sortOrder,
    })),
  );
  for (const count of simulateCounts(closet, items)) {
    await seedCountAndOrders({ ...context, closetId, closet }, count);
  }
}
