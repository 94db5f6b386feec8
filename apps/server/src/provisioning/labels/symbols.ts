import bwipjs from "bwip-js";

import type { Box } from "./label-sheets.ts";

/** Whole dots at 600 dpi. Narrower bars blur on an office printer and in a phone camera. */
const MODULE_WIDTHS = [1.2, 0.96, 0.72];

/** Without this ECI prefix, a reader guesses the encoding of non-ASCII text in a QR code. */
const UTF8_DESIGNATOR = "^ECI000026";
const ASCII_PATTERN = /^[ -~]+$/;

/** Returns the dark modules of a QR code that fills the square `box`. */
export function layOutQrCode(text: string, box: Box): Box[] {
  const [symbol] = ASCII_PATTERN.test(text)
    ? bwipjs.raw("qrcode", text, "eclevel=M")
    : bwipjs.raw("qrcode", UTF8_DESIGNATOR + text.replaceAll("^", "^^"), "eclevel=M parsefnc");
  if (!symbol || !("pixs" in symbol)) throw new Error(`Cannot encode "${text}" as a QR code.`);

  const size = box.width / symbol.pixx;
  return symbol.pixs.flatMap((isDark, index) => {
    const x = box.x + (index % symbol.pixx) * size;
    const y = box.y + Math.floor(index / symbol.pixx) * size;
    return isDark ? { x, y, width: size, height: size } : [];
  });
}

/** Returns the bars of a Code 128 barcode, or undefined if `text` is not ASCII or does not fit. */
export function layOutCode128(text: string, box: Box): Box[] | undefined {
  if (!ASCII_PATTERN.test(text)) return undefined;
  const [symbol] = bwipjs.raw("code128", text, "");
  if (!symbol || !("sbs" in symbol)) throw new Error(`Cannot encode "${text}" as Code 128.`);

  const moduleCount = symbol.sbs.reduce((sum, runLength) => sum + runLength, 0);
  const moduleWidth = MODULE_WIDTHS.find((width) => width * moduleCount <= box.width);
  if (moduleWidth === undefined) return undefined;

  const bars: Box[] = [];
  let x = box.x;
  for (const [index, runLength] of symbol.sbs.entries()) {
    const width = runLength * moduleWidth;
    // Runs alternate between bar and space.
    if (index % 2 === 0) bars.push({ ...box, x, width });
    x += width;
  }
  return bars;
}
