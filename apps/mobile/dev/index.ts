import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { lazy } from "react";
import { Platform } from "react-native";

import { createApp } from "@/create-app";
import type { Services } from "@/services/services";

const SERVER_PORT = 4000;

/** A phone cannot reach `localhost`, so the default is the computer that serves this bundle. */
function getApiUrl(): string {
  const host = Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost";
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${host}:${SERVER_PORT}`;
}

// The imports are dynamic because the camera library throws when a browser loads it.
async function loadServices(): Promise<Services> {
  if (Platform.OS === "web") {
    const { createBrowserServices } = await import("./browser/browser-services");
    return createBrowserServices(getApiUrl());
  } else {
    // The explicit `else` lets Metro drop this branch, and its modules, from the browser's bundle.
    const { createDeviceServices } = await import("@/services/device/device-services");
    return createDeviceServices(getApiUrl());
  }
}

// A phone requires the root component to be registered before this module returns.
registerRootComponent(lazy(async () => ({ default: createApp(await loadServices()) })));
