import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const APPLICATION_ID = "app.parline.mobile";

const FONT_FILES = [
  "@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf",
  "@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf",
  "@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf",
];

const config: ExpoConfig = {
  name: "Parline",
  slug: "parline",
  scheme: "parline",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSCameraUsageDescription:
        "Parline uses the camera to read closet QR codes and supply barcodes.",
    },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would copy an account's cached data, and queued counts, to another phone.
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: "#FFD84A",
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
    },
    permissions: ["android.permission.CAMERA"],
    blockedPermissions: [
      "android.permission.RECORD_AUDIO",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    "expo-background-task",
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-font", { fonts: FONT_FILES }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 96,
        backgroundColor: "#FFFFFF",
        dark: { backgroundColor: "#121211" },
      },
    ],
    "./plugins/with-async-storage-size",
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
