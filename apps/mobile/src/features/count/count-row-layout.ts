import type { CountRow } from "@/domain/count-session";
import { spacing, textSizes, touchTargets } from "@/theme/tokens";

import { describeLevels, describeRow } from "./count-row-text";

// Inter's approximate character widths, as fractions of the font size.
const CHARACTER_CLASSES = [
  { width: 0.25, characters: "ijl" },
  { width: 0.33, characters: "tI.,:;'·" },
  { width: 0.41, characters: "fr1/()" },
  { width: 0.56, characters: "aksvxyz-" },
  { width: 0.6, characters: "cehnou" },
  { width: 0.63, characters: "bdgpq023456789" },
  { width: 0.9, characters: "mwMW%" },
];
const CHARACTER_WIDTHS = new Map(
  CHARACTER_CLASSES.flatMap(({ width, characters }) =>
    Array.from(characters, (character) => [character, width] as const),
  ),
);
const DEFAULT_CHARACTER_WIDTH = 0.7;
const SPACE_WIDTH = 0.28;

export interface RowMetrics {
  textWidth: number;
  textScale: number;
  /** Whether the stepper is below the text instead of beside it. */
  isStacked: boolean;
}

export interface RowLayout {
  index: number;
  offset: number;
  length: number;
}

function estimateWordWidth(word: string): number {
  let width = 0;
  for (const character of word) width += CHARACTER_WIDTHS.get(character) ?? DEFAULT_CHARACTER_WIDTH;
  return width;
}

/** Wraps `text` at its spaces. `lineWidth` is a multiple of the font size. */
function estimateLineCount(text: string, lineWidth: number): number {
  let lineCount = 0;
  let remainingWidth = 0;
  for (const word of text.split(" ")) {
    const wordWidth = estimateWordWidth(word);
    if (wordWidth > remainingWidth) {
      const addedLineCount = Math.ceil(wordWidth / lineWidth);
      lineCount += addedLineCount;
      remainingWidth = addedLineCount * lineWidth;
    }
    remainingWidth -= wordWidth + SPACE_WIDTH;
  }
  return lineCount;
}

function estimateTextHeight(text: string, size: "body" | "caption", metrics: RowMetrics): number {
  const { fontSize, lineHeight } = textSizes[size];
  const lineCount = estimateLineCount(text, metrics.textWidth / (fontSize * metrics.textScale));
  return lineCount * lineHeight * metrics.textScale;
}

/** Includes the active row's extra line, so that activating a row moves no other row. */
function estimateRowHeight(row: CountRow, metrics: RowMetrics): number {
  const { id, description } = row.catalogItem;
  const textHeight =
    estimateTextHeight(description, "body", metrics) +
    estimateTextHeight(`${id} · ${describeRow(row)}`, "caption", metrics) +
    estimateTextHeight(describeLevels(row), "caption", metrics);
  const stepperHeight = metrics.isStacked ? touchTargets.minimum + spacing.sm : 0;
  return Math.ceil(textHeight + stepperHeight + 2 * spacing.sm);
}

/**
 * A scan jumps to a row that has never been rendered, so its offset must be known beforehand.
 * Heights therefore come from the length of each row's text instead of from measuring it.
 */
export function calculateRowLayouts(rows: readonly CountRow[], metrics: RowMetrics): RowLayout[] {
  let offset = 0;
  return rows.map((row, index) => {
    const layout = { index, offset, length: estimateRowHeight(row, metrics) };
    offset += layout.length;
    return layout;
  });
}
