import { renderHook } from "@testing-library/react-native";
import { useColorScheme } from "react-native";

import { type ColorName, tones, useColors } from "@/theme/colors";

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

async function calculateContrast(colorScheme: "light" | "dark", pair: ColorPair): Promise<number> {
  jest.mocked(useColorScheme).mockReturnValue(colorScheme);
  const { result } = await renderHook(useColors);
  const luminances = pair.map((colorName) => calculateLuminance(result.current[colorName]));
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test("follows the system's dark mode", async () => {
  jest.mocked(useColorScheme).mockReturnValue("dark");

  const { result } = await renderHook(useColors);

  expect(result.current.background).toBe("#121211");
});

describe.each(["light", "dark"] as const)("WCAG AA in %s mode", (colorScheme) => {
  test.each(TEXT_PAIRS)("%s text on %s has a contrast of 4.5", async (...pair) => {
    expect(await calculateContrast(colorScheme, pair)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(GRAPHIC_PAIRS)("a %s graphic on %s has a contrast of 3", async (...pair) => {
    expect(await calculateContrast(colorScheme, pair)).toBeGreaterThanOrEqual(3);
  });
});
