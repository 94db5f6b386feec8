import { getSharedAuthController } from "@/data/auth/shared-auth-controller";
import type { DataServices } from "@/services/services";

export function registerBackgroundUpload(services: DataServices): void {
  services.backgroundTask.register(async () => {
    const { controller, retainController } = getSharedAuthController(services);
    const releaseController = retainController();
    try {
      await controller.resumeSync();
    } finally {
      await releaseController();
    }
  });
}
