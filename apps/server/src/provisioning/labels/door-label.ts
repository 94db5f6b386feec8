import type { LabelDocument } from "./label-document.ts";
import { type Box, insetBox } from "./label-sheets.ts";
import { layOutQrCode } from "./symbols.ts";

const QR_CODE_SIZE = 88;
/** Also the QR code's quiet zone of four modules. */
const PADDING = 17;
const FOOTER_HEIGHT = 30;

interface DoorLabel {
  accountName: string;
  name: string;
  locationText: string;
  qrCode: string;
}

export function drawDoorLabel(document: LabelDocument, label: DoorLabel): void {
  const { x, y, width, height } = insetBox(document.addLabel(), PADDING, 12);
  const qrCodeTop = y + (height - QR_CODE_SIZE) / 2;
  const qrCodeBox = { x, y: qrCodeTop, width: QR_CODE_SIZE, height: QR_CODE_SIZE };
  document.fillBoxes(layOutQrCode(label.qrCode, qrCodeBox));

  const column = { x: x + QR_CODE_SIZE + PADDING, width: width - QR_CODE_SIZE - PADDING };
  const headingHeight = height - FOOTER_HEIGHT;
  drawHeading(document, label, { ...column, y, height: headingHeight - 2 });
  drawFooter(document, label, { ...column, y: y + headingHeight, height: FOOTER_HEIGHT });
}

function drawHeading(document: LabelDocument, label: DoorLabel, box: Box): void {
  const accountBox = { ...box, height: 11 };
  document.drawText(label.accountName, accountBox, { font: "regular", size: 8, color: "muted" });

  const nameBox = { ...box, y: box.y + 13, height: 47 };
  const nameHeight = document.drawText(label.name, nameBox, { font: "bold", size: 19, minSize: 9 });

  const locationTop = nameBox.y + nameHeight + 2;
  const locationBox = { ...box, y: locationTop, height: box.y + box.height - locationTop };
  document.drawText(label.locationText, locationBox, { font: "regular", size: 10, minSize: 7 });
}

function drawFooter(document: LabelDocument, label: DoorLabel, box: Box): void {
  document.fillBoxes([{ ...box, height: 0.5 }], "rule");
  document.drawText(
    "Scan with Parline, or type this code",
    { ...box, y: box.y + 4, height: 10 },
    { font: "regular", size: 7, color: "muted" },
  );
  const codeBox = { ...box, y: box.y + 14, height: 20 };
  document.drawText(label.qrCode, codeBox, { font: "mono", size: 13, minSize: 5 });
}
