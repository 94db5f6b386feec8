const INCH = 72;
const MILLIMETER = INCH / 25.4;
const COLUMN_COUNT = 2;

export const PAPER_SIZES = ["letter", "a4"] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

/** In PDF points, from the page's top left corner. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Two columns of labels, centered on the page, with no gap between rows. */
export interface LabelSheet {
  productName: string;
  labelWidth: number;
  labelHeight: number;
  columnGap: number;
  rowCount: number;
}

const LETTER_COLUMNS = { labelWidth: 4 * INCH, columnGap: (3 / 16) * INCH };
const A4_COLUMNS = { labelWidth: 99.1 * MILLIMETER, columnGap: 2.5 * MILLIMETER };

export const DOOR_LABEL_SHEETS: Record<PaperSize, LabelSheet> = {
  letter: { productName: "Avery 5163", ...LETTER_COLUMNS, labelHeight: 2 * INCH, rowCount: 5 },
  a4: { productName: "Avery L7173", ...A4_COLUMNS, labelHeight: 57 * MILLIMETER, rowCount: 5 },
};

export const SHELF_LABEL_SHEETS: Record<PaperSize, LabelSheet> = {
  letter: {
    productName: "Avery 5162",
    ...LETTER_COLUMNS,
    labelHeight: (4 / 3) * INCH,
    rowCount: 7,
  },
  a4: { productName: "Avery L7162", ...A4_COLUMNS, labelHeight: 33.9 * MILLIMETER, rowCount: 8 },
};

export function getLabelsPerPage(sheet: LabelSheet): number {
  return sheet.rowCount * COLUMN_COUNT;
}

/** Labels fill a page from left to right, then from top to bottom. */
export function getLabelBox(
  sheet: LabelSheet,
  page: { width: number; height: number },
  indexOnPage: number,
): Box {
  const { labelWidth: width, labelHeight: height, columnGap, rowCount } = sheet;
  const leftMargin = (page.width - COLUMN_COUNT * width - columnGap) / 2;
  const topMargin = (page.height - rowCount * height) / 2;
  return {
    x: leftMargin + (indexOnPage % COLUMN_COUNT) * (width + columnGap),
    y: topMargin + Math.floor(indexOnPage / COLUMN_COUNT) * height,
    width,
    height,
  };
}

export function insetBox({ x, y, width, height }: Box, horizontal: number, vertical: number): Box {
  return {
    x: x + horizontal,
    y: y + vertical,
    width: width - 2 * horizontal,
    height: height - 2 * vertical,
  };
}
