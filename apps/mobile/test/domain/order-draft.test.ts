import {
  calculateOrderTotal,
  createDraftFromOrder,
  createOrderDraft,
  findOpenOrderedItem,
  hasCountWithoutOrder,
  needsOrdering,
} from "@/domain/order-draft";

import {
  buildCatalogItem,
  buildCloset,
  buildClosetItem,
  buildOrder,
  buildOrderedItem,
  buildOrderLine,
} from "../support/builders";

const MONDAY = "2027-01-11T15:00:00Z";
const TUESDAY = "2027-01-12T15:00:00Z";
const WEDNESDAY = "2027-01-13T15:00:00Z";
const THURSDAY = "2027-01-14T15:00:00Z";

const itemLowOnTuesday = buildClosetItem({
  par: 10,
  max: 30,
  packSize: 6,
  lastQuantity: 4,
  lastCountedAt: TUESDAY,
});

describe("createOrderDraft", () => {
  test("prefills units, not packs", () => {
    const item = buildClosetItem({ par: 10, max: 45, packSize: 10, lastQuantity: 5 });

    const { lines } = createOrderDraft(buildCloset(), [item], []);

    expect(lines).toEqual([{ catalogItem: item.catalogItem, quantity: 40, onHandQuantity: 5 }]);
  });

  test("refers to the closet's latest count", () => {
    const lastCount = {
      sessionId: "session-7",
      countedByName: "Maya",
      countedLineCount: 1,
      lineCount: 1,
    };

    expect(createOrderDraft(buildCloset({ lastCount }), [], []).sessionId).toBe("session-7");
  });

  test.each([11, null])(
    "leaves out an item with par 10 whose last quantity is %s",
    (lastQuantity) => {
      const item = buildClosetItem({ par: 10, lastQuantity });

      expect(createOrderDraft(buildCloset(), [item], []).lines).toEqual([]);
    },
  );

  test("prefills an item that the latest count skipped from its earlier quantity", () => {
    const closet = buildCloset({ lastCountedAt: THURSDAY });
    const orderedItems = [
      buildOrderedItem({ catalogItemId: "OTHER-ITEM", orderedAt: WEDNESDAY }),
      buildOrderedItem({ orderedAt: MONDAY }),
    ];

    const { lines } = createOrderDraft(closet, [itemLowOnTuesday], orderedItems);

    expect(lines).toMatchObject([{ quantity: 30 }]);
  });

  test("leaves out a skipped item that was ordered after its last count", () => {
    const closet = buildCloset({ lastCountedAt: THURSDAY });
    const orderedItems = [buildOrderedItem({ orderedAt: WEDNESDAY })];

    expect(createOrderDraft(closet, [itemLowOnTuesday], orderedItems).lines).toEqual([]);
  });

  test("keeps an item of the latest count that is already on order", () => {
    const closet = buildCloset({ lastCountedAt: TUESDAY });
    const orderedItems = [buildOrderedItem({ orderedAt: WEDNESDAY })];

    const { lines } = createOrderDraft(closet, [itemLowOnTuesday], orderedItems);

    expect(lines).toMatchObject([{ quantity: 30 }]);
  });

  test("names a discontinued item at par instead of ordering it", () => {
    const catalogItem = buildCatalogItem({ active: false });
    const item = buildClosetItem({ catalogItem, par: 10, lastQuantity: 10 });

    const draft = createOrderDraft(buildCloset(), [item], []);

    expect(draft).toMatchObject({ lines: [], discontinuedItems: [catalogItem] });
  });

  test("does not name a discontinued item above par", () => {
    const catalogItem = buildCatalogItem({ active: false });
    const item = buildClosetItem({ catalogItem, par: 10, lastQuantity: 11 });

    expect(createOrderDraft(buildCloset(), [item], []).discontinuedItems).toEqual([]);
  });
});

describe("createDraftFromOrder", () => {
  const order = buildOrder({
    sessionId: "session-7",
    lines: [buildOrderLine({ catalogItemId: "GLV-2041", quantity: 18, packSize: 6 })],
  });

  test("keeps the order's count and quantities instead of suggesting new ones", () => {
    expect(createDraftFromOrder(order, [itemLowOnTuesday])).toMatchObject({
      sessionId: "session-7",
      lines: [{ quantity: 18, onHandQuantity: 4 }],
    });
  });

  test("rounds up to the item's current pack size", () => {
    const { lines } = createDraftFromOrder(order, [buildClosetItem({ packSize: 10 })]);

    expect(lines).toMatchObject([{ quantity: 20 }]);
  });

  test("keeps an item that is not linked to the closet", () => {
    const { lines } = createDraftFromOrder(order, []);

    expect(lines).toMatchObject([
      { catalogItem: { id: "GLV-2041", packSize: 6 }, quantity: 18, onHandQuantity: null },
    ]);
  });

  test("leaves out an item that has been discontinued since", () => {
    const catalogItem = buildCatalogItem({ id: "GLV-2041", active: false });

    const draft = createDraftFromOrder(order, [buildClosetItem({ catalogItem })]);

    expect(draft).toMatchObject({ lines: [], discontinuedItems: [catalogItem] });
  });
});

describe("hasCountWithoutOrder", () => {
  test.each([
    ["never counted", null, null, false],
    ["counted and never ordered", TUESDAY, null, true],
    ["ordered before its latest count", TUESDAY, MONDAY, true],
    ["ordered after its latest count", TUESDAY, WEDNESDAY, false],
  ])("decides for a closet that was %s", (_, lastCountedAt, lastOrderedAt, expected) => {
    expect(hasCountWithoutOrder(buildCloset({ lastCountedAt, lastOrderedAt }))).toBe(expected);
  });
});

describe("findOpenOrderedItem", () => {
  test("finds the item's line on an open order", () => {
    const gauze = buildOrderedItem({ catalogItemId: "WND-1180", isOpen: true });
    const gloves = buildOrderedItem({ catalogItemId: "GLV-2041", isOpen: true });

    expect(findOpenOrderedItem([gauze, gloves], "GLV-2041")).toBe(gloves);
  });

  test("ignores an order that is no longer open", () => {
    const gloves = buildOrderedItem({ catalogItemId: "GLV-2041", isOpen: false });

    expect(findOpenOrderedItem([gloves], "GLV-2041")).toBeNull();
  });
});

describe("needsOrdering", () => {
  test.each([null, MONDAY])(
    "is true for an item low on Tuesday when the last order is %s",
    (lastOrderedAt) => {
      expect(needsOrdering(buildCloset({ lastOrderedAt }), [itemLowOnTuesday])).toBe(true);
    },
  );

  test("is false once an order follows the count", () => {
    expect(needsOrdering(buildCloset({ lastOrderedAt: WEDNESDAY }), [itemLowOnTuesday])).toBe(
      false,
    );
  });

  test("stays false after a later count that skipped the ordered item", () => {
    const closet = buildCloset({ lastOrderedAt: WEDNESDAY, lastCountedAt: THURSDAY });

    expect(needsOrdering(closet, [itemLowOnTuesday])).toBe(false);
  });

  test("is false when every item is above par", () => {
    const item = buildClosetItem({ par: 10, lastQuantity: 11, lastCountedAt: TUESDAY });

    expect(needsOrdering(buildCloset({ lastOrderedAt: null }), [item])).toBe(false);
  });
});

describe("calculateOrderTotal", () => {
  function buildLine(quantity: number, unitPrice: string | null) {
    return { quantity, catalogItem: buildCatalogItem({ unitPrice }) };
  }

  test("adds prices without floating-point error or rounding", () => {
    expect(calculateOrderTotal([buildLine(3, "0.10"), buildLine(3, "0.0125")])).toBe("0.3375");
  });

  test("is null when a line has no price", () => {
    expect(calculateOrderTotal([buildLine(6, "8.50"), buildLine(1, null)])).toBeNull();
  });

  test("ignores a missing price on a line of quantity 0", () => {
    expect(calculateOrderTotal([buildLine(3, "8.25"), buildLine(0, null)])).toBe("24.75");
  });
});
