import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";

import { PDFiumLibrary } from "@hyzyla/pdfium";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";

const PIXELS_PER_POINT = 200 / 72;

// Without `wasmBinary`, zxing-wasm downloads its module from a CDN.
const wasmPath = createRequire(import.meta.url).resolve("zxing-wasm/reader/zxing_reader.wasm");
prepareZXingModule({ overrides: { wasmBinary: (await readFile(wasmPath)).buffer } });
const pdfium = await PDFiumLibrary.init();

/** Renders each page with PDFium, and decodes its symbols with ZXing in reading order. */
export async function readPdfPages(pdf: Uint8Array): Promise<{ text: string; codes: string[] }[]> {
  const document = await pdfium.loadDocument(pdf);
  const pages = [];
  for (const page of document.pages()) {
    const text = page.getText().replaceAll(/\s+/g, " ");
    const { data, width, height } = await page.render({
      scale: PIXELS_PER_POINT,
      render: "bitmap",
    });
    const image = { data: new Uint8ClampedArray(data), width, height, colorSpace: "srgb" } as const;
    const symbols = await readBarcodes(image, { formats: ["QRCode", "Code128"] });
    const codes = symbols
      .map((symbol) => ({ text: symbol.text, ...symbol.position.topLeft }))
      .toSorted((left, right) => left.y - right.y || left.x - right.x)
      .map((symbol) => symbol.text);
    pages.push({ text, codes });
  }
  document.destroy();
  return pages;
}
