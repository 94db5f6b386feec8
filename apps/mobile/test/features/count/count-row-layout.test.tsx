import type { CountRow } from "@/domain/count-session";
import { calculateRowLayouts, type RowMetrics } from "@/features/count/count-row-layout";
import { textSizes, touchTargets } from "@/theme/tokens";

import { buildCatalogItem, buildClosetItem } from "../../support/builders";

const METRICS: RowMetrics = { textWidth: 180, textScale: 1, isStacked: false };

function buildRow(description: string): CountRow {
  const catalogItem = buildCatalogItem({ description });
  return { catalogItem, closetItem: buildClosetItem({ catalogItem }), addedByScan: false };
}

function calculateHeight(description: string, metrics: Partial<RowMetrics> = {}): number {
  const [layout] = calculateRowLayouts([buildRow(description)], { ...METRICS, ...metrics });
  return layout?.length ?? 0;
}

test("starts each row where the previous one ends", () => {
  const longDescription = "Nitrile exam gloves, powder-free, medium";
  const rows = [longDescription, "Gauze", "Tape"].map(buildRow);

  const offsets = calculateRowLayouts(rows, METRICS).map((layout) => layout.offset);

  const firstHeight = calculateHeight(longDescription);
  expect(offsets).toEqual([0, firstHeight, firstHeight + calculateHeight("Gauze")]);
});

test("adds one line for a description that wraps once", () => {
  const addedHeight = calculateHeight("Nitrile exam gloves, medium") - calculateHeight("Gloves");

  expect(addedHeight).toBe(textSizes.body.lineHeight);
});

test("wraps a word that is longer than a line", () => {
  const addedHeight = calculateHeight("x".repeat(80)) - calculateHeight("x");

  expect(addedHeight).toBe(3 * textSizes.body.lineHeight);
});

test("wraps capital letters sooner", () => {
  expect(calculateHeight("NITRILE EXAM GLOVES")).toBeGreaterThan(
    calculateHeight("Nitrile exam gloves"),
  );
});

test("grows with the text size", () => {
  expect(calculateHeight("Gloves", { textScale: 2 })).toBeGreaterThan(calculateHeight("Gloves"));
});

test("adds the height of a stepper that is below the text", () => {
  const addedHeight = calculateHeight("Gloves", { isStacked: true }) - calculateHeight("Gloves");

  expect(addedHeight).toBeGreaterThanOrEqual(touchTargets.minimum);
});
