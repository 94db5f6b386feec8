import type { CatalogItem, ClosetItem } from "@/api/generated/model";

import { ADMIN } from "../fakes/server/fake-database";
import { buildCloset, buildClosetItem } from "./builders";
import { type AppOptions, type Phone, startApp } from "./render-app";
import { CLOSET_URL, GAUZE, GLOVES } from "./screen-data";

const LAST_COUNTED_AT = "2027-01-10T15:00:00.000Z";

export const LAST_SESSION_ID = "session-1";

/** Par is 10 and max is 30. */
export function buildCountedItem(catalogItem: CatalogItem, lastQuantity: number): ClosetItem {
  return buildClosetItem({ catalogItem, lastQuantity, lastCountedAt: LAST_COUNTED_AT });
}

/** An admin whose closet was counted two days ago, and needs 5 packs of 6 gloves. */
export const COUNTED_CLOSET_OPTIONS: AppOptions = {
  user: ADMIN,
  closets: [
    buildCloset({
      nextDueDate: "2027-01-24",
      lastCountedAt: LAST_COUNTED_AT,
      lastCount: {
        sessionId: LAST_SESSION_ID,
        countedByName: "Maya Ortiz",
        countedLineCount: 2,
        lineCount: 2,
      },
    }),
  ],
  closetItems: [buildCountedItem(GLOVES, 4), buildCountedItem(GAUZE, 20)],
};

export const ORDER_REVIEW_URL = `${CLOSET_URL}/new-order`;

export function openOrderReview(options?: AppOptions): Promise<Phone> {
  return startApp({ ...COUNTED_CLOSET_OPTIONS, url: ORDER_REVIEW_URL, ...options });
}
