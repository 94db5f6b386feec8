import { useEffect, useState } from "react";
import {
  type CameraDevice,
  getDefaultCameraDevice,
  useCameraPermission,
} from "react-native-vision-camera";

import type { CameraAccess, CameraStatus } from "@/services/scanner";

/** Unlike `useCameraDevice`, this tells a missing camera from one that is still loading. */
function useBackCamera() {
  const [state, setState] = useState<{ isLoading: boolean; device?: CameraDevice }>({
    isLoading: true,
  });

  useEffect(() => {
    getDefaultCameraDevice("back").then(
      (device) => setState({ isLoading: false, device }),
      () => setState({ isLoading: false }),
    );
  }, []);

  return state;
}

export function useCameraAccess(): CameraAccess {
  const permission = useCameraPermission();
  const { isLoading, device } = useBackCamera();
  // Android reports a refusal that can be requested again as "not-determined".
  const [wasRefused, setWasRefused] = useState(false);

  function getStatus(): CameraStatus {
    if (!isLoading && !device) return "unavailable";
    if (permission.hasPermission) return "granted";
    if (!permission.canRequestPermission) return "blocked";
    return wasRefused ? "denied" : "undetermined";
  }

  async function requestPermission() {
    const isGranted = await permission.requestPermission();
    setWasRefused(!isGranted);
  }

  return { status: getStatus(), hasTorch: device?.hasTorch ?? false, requestPermission };
}
