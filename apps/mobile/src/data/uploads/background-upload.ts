import { getSharedAuthController } from "@/data/auth/shared-auth-controller";
import type { DataServices } from "@/services/services";

export function registerBackgroundUpload(services: DataServices): void {
  services.backgroundTask.register(async () => {
    const { controller, retain } = getSharedAuthController(services);
    const release = retain();
    try {
      await controller.resumeSync();
    } finally {
      await release();
    }
  });
}
