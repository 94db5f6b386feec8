import { notInArray } from "drizzle-orm";

import { orders } from "./schema/orders.ts";

/** True for an order that was or may still be delivered. */
export const isNotRejectedOrFailed = notInArray(orders.status, ["rejected", "failed"]);
