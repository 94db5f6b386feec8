import { createRequire } from "node:module";
import { buffer } from "node:stream/consumers";

import { type Font, openSync } from "fontkit";
import PDFDocument from "pdfkit";

import {
  type Box,
  getLabelBox,
  getLabelsPerPage,
  type LabelSheet,
  type PaperSize,
} from "./label-sheets.ts";

const require = createRequire(import.meta.url);

/** PDF's standard fonts lack letters such as Ł, and all of Greek and Cyrillic. */
const FONT_PATHS = {
  regular: require.resolve("@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf"),
  bold: require.resolve("@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf"),
  mono: require.resolve("@expo-google-fonts/jetbrains-mono/500Medium/JetBrainsMono_500Medium.ttf"),
};
const COLORS = { black: "#000000", muted: "#4D4D4D", rule: "#B3B3B3" };
const FONT_SIZE_STEP = 0.5;

type Color = keyof typeof COLORS;

interface TextStyle {
  font: keyof typeof FONT_PATHS;
  size: number;
  /** Text that overflows its box shrinks down to this size, and then ends in an ellipsis. */
  minSize?: number;
  color?: Color;
  align?: "left" | "center" | "right";
}

/** A PDF of label sheets. */
export class LabelDocument {
  labelCount = 0;

  readonly sheet: LabelSheet;
  readonly #pdf: PDFKit.PDFDocument;
  readonly #customFontPath: string | undefined;
  readonly #fontsByPath = new Map<string, Font>();
  /** The characters drawn so far that their font lacks. They would print as empty boxes. */
  readonly #missingCharacters = new Set<string>();

  constructor(sheet: LabelSheet, paperSize: PaperSize, customFontPath?: string) {
    this.sheet = sheet;
    this.#customFontPath = customFontPath;
    this.#pdf = new PDFDocument({ size: paperSize, margin: 0, autoFirstPage: false });
  }

  /** Returns the box of the next free label, on a new page if necessary. */
  addLabel(): Box {
    const indexOnPage = this.labelCount % getLabelsPerPage(this.sheet);
    if (indexOnPage === 0) this.#pdf.addPage();
    this.labelCount += 1;
    return getLabelBox(this.sheet, this.#pdf.page, indexOnPage);
  }

  /** Fills the boxes as one path, so that no seam shows between adjacent ones. */
  fillBoxes(boxes: Box[], color: Color = "black"): void {
    for (const { x, y, width, height } of boxes) this.#pdf.rect(x, y, width, height);
    this.#pdf.fill(COLORS[color]);
  }

  /** Returns the height that the text occupies. */
  drawText(text: string, { x, y, width, height }: Box, style: TextStyle): number {
    const { minSize = style.size, color = "black", align } = style;
    const pdf = this.#pdf.font(this.#selectFont(text, style)).fillColor(COLORS[color]);
    const fitsAtSize = (size: number) =>
      pdf.fontSize(size).heightOfString(text, { width }) <= height &&
      text.split(/[ -]/).every((word) => pdf.widthOfString(word) <= width);

    let size = style.size;
    while (size > minSize && !fitsAtSize(size)) size -= FONT_SIZE_STEP;
    pdf.fontSize(size).text(text, x, y, { width, height, align, ellipsis: true });
    return pdf.y - y;
  }

  async renderPdf(): Promise<Buffer> {
    if (this.#missingCharacters.size > 0) {
      throw new Error(
        `The fonts lack these characters: ${[...this.#missingCharacters].join(" ")}. Pass --font with a font that has them.`,
      );
    }
    this.#pdf.end();
    return buffer(this.#pdf);
  }

  /** Uses the custom font only for text that the style's font cannot print. */
  #selectFont(text: string, style: TextStyle): string {
    const defaultPath = FONT_PATHS[style.font];
    if (this.#findMissingCharacters(text, defaultPath).length === 0) return defaultPath;

    const path = this.#customFontPath ?? defaultPath;
    for (const character of this.#findMissingCharacters(text, path)) {
      this.#missingCharacters.add(character);
    }
    return path;
  }

  #findMissingCharacters(text: string, fontPath: string): string[] {
    const font = this.#fontsByPath.get(fontPath) ?? openFont(fontPath);
    this.#fontsByPath.set(fontPath, font);
    return Array.from(text).filter(
      (character) => !font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
    );
  }
}

function openFont(fontPath: string): Font {
  const font = openSync(fontPath);
  if ("fonts" in font)
    throw new Error(`${fontPath} is a font collection. Use a .ttf or .otf file.`);
  return font;
}
