import path from "node:path";

import { type ConfigContext, type ExpoConfig, getConfig } from "expo/config";

/** Serves the development entry to the app's development build and to a browser. */
export default function getDevelopmentConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { name, slug, scheme, version, userInterfaceStyle, extra } = getConfig(
    path.dirname(projectRoot),
  ).exp;
  return {
    name,
    slug,
    scheme,
    version,
    userInterfaceStyle,
    extra,
    platforms: ["ios", "android", "web"],
    web: { favicon: "../assets/splash-icon.png" },
    experiments: { reactCompiler: true },
  };
}
