import { type ColorName, darkColors, lightColors, tones } from "@/theme/colors";

type ColorPair = [foreground: ColorName, background: ColorName];

const TEXT_PAIRS: ColorPair[] = [
  ...Object.values(tones).map(({ foreground, background }): ColorPair => [foreground, background]),
  ["text", "background"],
  ["text", "raisedSurface"],
  ["textMuted", "background"],
  ["textMuted", "surface"],
  ["textMuted", "raisedSurface"],
  ["textMuted", "accentSurface"],
  ["danger", "background"],
  ["warning", "background"],
  ["success", "background"],
  ["onPrimary", "primary"],
  ["onAccent", "accent"],
  ["onCamera", "camera"],
];

const GRAPHIC_PAIRS: ColorPair[] = [
  ["controlBorder", "background"],
  ["lowStock", "background"],
];

/** The relative luminance that WCAG 2 defines. */
function calculateLuminance(hexColor: string): number {
  function getLinearChannel(offset: number): number {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  }
  return 0.2126 * getLinearChannel(1) + 0.7152 * getLinearChannel(3) + 0.0722 * getLinearChannel(5);
}

function calculateContrast(...hexColors: [string, string]): number {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ["light", lightColors],
  ["dark", darkColors],
])("WCAG AA in %s mode", (_, colors) => {
  test.each(TEXT_PAIRS)("%s text on %s has a contrast of 4.5", (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(GRAPHIC_PAIRS)("a %s graphic on %s has a contrast of 3", (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(3);
  });
});
