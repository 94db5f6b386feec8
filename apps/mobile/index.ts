import { registerRootComponent } from "expo";

import { parseApiUrl } from "@/api/api-url";
import { createApp } from "@/create-app";
import { createDeviceServices } from "@/services/device/device-services";

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(createApp(createDeviceServices(apiUrl)));
