import { Platform } from "react-native";

// iOS knows an embedded font by its PostScript name, and Android by its file name.
export const fonts = {
  regular: Platform.select({ ios: "Inter-Regular", default: "Inter_400Regular" }),
  medium: Platform.select({ ios: "Inter-Medium", default: "Inter_500Medium" }),
  mono: Platform.select({ ios: "JetBrainsMono-Regular", default: "JetBrainsMono_400Regular" }),
};

export const textSizes = {
  caption: { fontSize: 12, lineHeight: 16 },
  label: { fontSize: 14, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 22 },
  heading: { fontSize: 18, lineHeight: 24 },
  title: { fontSize: 24, lineHeight: 30, letterSpacing: -0.48 },
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sm: 8, md: 12, lg: 16, xl: 28 } as const;

export const touchTargets = { minimum: 48, large: 56 } as const;

export const MOTION_DURATION_MS = 200;

export const FLOATING_SHADOW = "0 4px 16px rgba(0, 0, 0, 0.22)";
