import type { Scanner } from "@/services/scanner";

import { useCameraAccess } from "./use-camera-access";
import { Viewfinder } from "./viewfinder";

export const deviceScanner: Scanner = { useCameraAccess, Viewfinder };
