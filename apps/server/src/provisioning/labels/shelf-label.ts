import { getUnitName } from "../units.ts";
import type { LabelDocument } from "./label-document.ts";
import { type Box, insetBox } from "./label-sheets.ts";
import { layOutCode128, layOutQrCode } from "./symbols.ts";

/** Also the barcode's quiet zone of ten modules. */
const PADDING = 13;
const LEVELS_WIDTH = 46;
const SYMBOL_HEIGHT = 36;

interface ShelfLabel {
  closetName: string;
  itemNumber: string;
  description: string;
  unitOfMeasure: string;
  par: number;
  max: number;
}

export function drawShelfLabel(document: LabelDocument, label: ShelfLabel): void {
  const box = insetBox(document.addLabel(), PADDING, 8);
  const column = { x: box.x, width: box.width - LEVELS_WIDTH - PADDING };

  const descriptionHeight = document.drawText(
    label.description,
    { ...column, y: box.y, height: 27 },
    { font: "bold", size: 11, minSize: 7 },
  );
  document.drawText(
    `Unit: ${getUnitName(label.unitOfMeasure)} · ${label.closetName}`,
    { ...column, y: box.y + descriptionHeight + 1, height: 11 },
    { font: "regular", size: 8, color: "muted" },
  );
  const symbolTop = box.y + box.height - SYMBOL_HEIGHT;
  drawItemNumber(document, label.itemNumber, { ...column, y: symbolTop, height: SYMBOL_HEIGHT });
  drawLevels(document, label, { ...box, x: box.x + box.width - LEVELS_WIDTH, width: LEVELS_WIDTH });
}

/** Uses a QR code for an item number that Code 128 cannot hold on this label. */
function drawItemNumber(document: LabelDocument, itemNumber: string, box: Box): void {
  const textStyle = { font: "mono", size: 8, minSize: 6 } as const;
  const bars = layOutCode128(itemNumber, { ...box, height: 24 });
  if (bars) {
    document.fillBoxes(bars);
    document.drawText(itemNumber, { ...box, y: box.y + 26, height: 11 }, textStyle);
    return;
  }
  const indent = box.height + 8;
  document.fillBoxes(layOutQrCode(itemNumber, { ...box, width: box.height }));
  document.drawText(
    itemNumber,
    { ...box, x: box.x + indent, width: box.width - indent },
    textStyle,
  );
}

function drawLevels(document: LabelDocument, { par, max }: ShelfLabel, box: Box): void {
  document.fillBoxes([{ ...box, width: 0.5 }], "rule");
  const levelBox = { x: box.x + 6, y: box.y, width: box.width - 6, height: box.height / 2 };
  drawLevel(document, "PAR", par, levelBox);
  drawLevel(document, "MAX", max, { ...levelBox, y: box.y + levelBox.height });
}

function drawLevel(document: LabelDocument, caption: string, quantity: number, box: Box): void {
  document.drawText(
    caption,
    { ...box, y: box.y + 4, height: 10 },
    { font: "regular", size: 7, color: "muted", align: "right" },
  );
  document.drawText(
    String(quantity),
    { ...box, y: box.y + 13, height: 23 },
    { font: "bold", size: 18, minSize: 10, align: "right" },
  );
}
