import { z } from "zod";

export const PAGE_SIZE = 50;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** `rows` comes from a query limited to `pageSize + 1`: the extra row shows that a page follows. */
export function buildPage<Item>(
  rows: Item[],
  getCursor: (lastItem: Item) => string,
  pageSize = PAGE_SIZE,
): Page<Item> {
  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  return { items, nextCursor: lastItem && rows.length > pageSize ? getCursor(lastItem) : null };
}
