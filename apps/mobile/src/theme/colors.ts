import { createContext, use } from "react";

const fixedColors = {
  accent: "#FFD84A",
  onAccent: "#1B1B1A",
  camera: "#121211",
  onCamera: "#FFFFFF",
  cameraScrim: "rgba(0, 0, 0, 0.35)",
  scrim: "rgba(0, 0, 0, 0.55)",
  transparent: "transparent",
};

export const lightColors = {
  ...fixedColors,
  background: "#FFFFFF",
  surface: "#F5F5F4",
  raisedSurface: "#FFFFFF",
  border: "#E7E7E4",
  controlBorder: "#8C8C88",
  text: "#1B1B1A",
  textMuted: "#666663",
  primary: "#1B1B1A",
  onPrimary: "#FFFFFF",
  accentSurface: "#FFF8DB",
  danger: "#B42318",
  dangerSurface: "#FDECEA",
  warning: "#8A4B00",
  warningSurface: "#FFF0D6",
  lowStock: "#CC7A00",
  info: "#1D4FB8",
  infoSurface: "#E8F0FE",
  success: "#17693F",
  successSurface: "#E4F5EA",
};

type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  background: "#121211",
  surface: "#1F1F1D",
  raisedSurface: "#363633",
  border: "#30302D",
  controlBorder: "#74746F",
  text: "#F4F4F2",
  textMuted: "#A6A6A1",
  primary: "#F4F4F2",
  onPrimary: "#121211",
  accentSurface: "#2B2610",
  danger: "#FF9A8F",
  dangerSurface: "#3A1815",
  warning: "#FFC46B",
  warningSurface: "#38270C",
  lowStock: "#FFC46B",
  info: "#9DBEFF",
  infoSurface: "#16254A",
  success: "#7ED9A3",
  successSurface: "#12301F",
};

export const tones = {
  neutral: { foreground: "text", background: "surface" },
  accent: { foreground: "text", background: "accentSurface" },
  danger: { foreground: "danger", background: "dangerSurface" },
  warning: { foreground: "warning", background: "warningSurface" },
  info: { foreground: "info", background: "infoSurface" },
  success: { foreground: "success", background: "successSurface" },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const ColorsContext = createContext(lightColors);

export function useColors(): Colors {
  return use(ColorsContext);
}
