import { getAimedScans } from "@/services/device/scanner/aimed-scans";

// The image is scaled by 0.625 to cover the view, which crops 40 of its pixels from each side.
const IMAGE_SIZE = { width: 720, height: 1280 };
const VIEW_SIZE = { width: 400, height: 800 };
// In image pixels: x from 120 to 600, y from 320 to 640.
const AIMING_FRAME = { x: 50, y: 200, width: 300, height: 200 };

function getAimedTexts(codes: { text: string; x: number; y: number }[]): string[] {
  const image = {
    size: IMAGE_SIZE,
    codes: codes.map(({ text, ...center }) => ({
      scan: { text, format: "qr-code" as const },
      center,
    })),
  };
  return getAimedScans(image, VIEW_SIZE, AIMING_FRAME).map((scan) => scan.text);
}

test("keeps codes at the corners of the aiming frame", () => {
  const texts = getAimedTexts([
    { text: "top left", x: 120, y: 320 },
    { text: "bottom right", x: 600, y: 640 },
  ]);

  expect(texts).toEqual(["top left", "bottom right"]);
});

test("drops codes outside the aiming frame", () => {
  const texts = getAimedTexts([
    { text: "left", x: 119, y: 480 },
    { text: "right", x: 601, y: 480 },
    { text: "above", x: 360, y: 319 },
    { text: "below", x: 360, y: 641 },
  ]);

  expect(texts).toEqual([]);
});

test("puts the code nearest the center first", () => {
  const texts = getAimedTexts([
    { text: "edge", x: 360, y: 600 },
    { text: "center", x: 360, y: 470 },
  ]);

  expect(texts).toEqual(["center", "edge"]);
});
