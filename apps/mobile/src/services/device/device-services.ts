import { randomUUID } from "expo-crypto";

import { createHttpApi } from "@/api/http-api";
import { deviceBackgroundTask } from "@/services/device/background-task";
import { deviceHaptics } from "@/services/device/haptics";
import { createDeviceNetwork } from "@/services/device/network";
import { deviceScanner } from "@/services/device/scanner/device-scanner";
import { deviceSecureStore } from "@/services/device/secure-store";
import { deviceStorage } from "@/services/device/storage";
import type { Services } from "@/services/services";

export function createDeviceServices(apiUrl: string): Services {
  return {
    createApi: (context) => createHttpApi(apiUrl, context),
    generateUuid: randomUUID,
    storage: deviceStorage,
    secureStore: deviceSecureStore,
    network: createDeviceNetwork(),
    haptics: deviceHaptics,
    scanner: deviceScanner,
    backgroundTask: deviceBackgroundTask,
  };
}
