import { summarizeCount } from "@/domain/count-summary";

import { buildClosetItem, buildCountLine } from "../support/builders";

const gloves = buildClosetItem({ catalogItemId: "GLV-2041", par: 10, max: 30, packSize: 6 });
const tape = buildClosetItem({ catalogItemId: "WND-0442", par: 12, max: 36 });

test("treats a quantity of 0 as counted", () => {
  const lines = [buildCountLine({ catalogItem: gloves.catalogItem, quantity: 0 })];

  const { counted } = summarizeCount([gloves, tape], { lines });

  expect(counted).toMatchObject([{ closetItem: gloves, quantity: 0 }]);
});

test("lists cleared and untouched items as uncounted", () => {
  const lines = [buildCountLine({ catalogItem: gloves.catalogItem, quantity: null })];

  const { uncounted } = summarizeCount([gloves, tape], { lines });

  expect(uncounted.map((row) => row.closetItem)).toEqual([gloves, tape]);
});

test("suggests a reorder only for items at or below par", () => {
  const lines = [
    buildCountLine({ catalogItem: gloves.catalogItem, quantity: 4 }),
    buildCountLine({ catalogItem: tape.catalogItem, quantity: 13 }),
  ];

  const { suggestions } = summarizeCount([gloves, tape], { lines });

  expect(suggestions).toEqual([{ closetItem: gloves, quantity: 4, reorderQuantity: 30 }]);
});

test("counts a line added by scan without suggesting a reorder", () => {
  const lines = [buildCountLine({ quantity: 0, addedByScan: true })];

  const summary = summarizeCount([], { lines });

  expect(summary).toMatchObject({ counted: [{ addedByScan: true }], suggestions: [] });
});

test("lists outlier quantities", () => {
  const lines = [
    buildCountLine({ catalogItem: gloves.catalogItem, quantity: 31 }),
    buildCountLine({ catalogItem: tape.catalogItem, quantity: 140 }),
  ];

  const { outliers } = summarizeCount([gloves, tape], { lines });

  expect(outliers).toEqual([{ closetItem: tape, quantity: 140 }]);
});
