import type { CameraAccess } from "@/services/scanner";
import { useServices } from "@/services/services";

export function useCameraAccess(): CameraAccess {
  // React Compiler cannot know that the injected hook stays the same for the life of the app.
  "use no memo";
  return useServices().scanner.useCameraAccess();
}
