import { type AuthController, createAuthController } from "@/data/auth/auth-controller";
import type { DataServices } from "@/services/services";

interface SharedAuthController {
  controller: AuthController;
  /** Returns a release function. The controller is closed when every caller has released it. */
  retainController: () => () => Promise<void>;
}

const sharedControllers = new WeakMap<DataServices, SharedAuthController>();

function createSharedAuthController(services: DataServices): SharedAuthController {
  const controller = createAuthController(services);
  let referenceCount = 0;

  return {
    controller,
    retainController: () => {
      referenceCount += 1;
      return async () => {
        referenceCount -= 1;
        if (referenceCount === 0) await controller.closeController();
      };
    },
  };
}

/**
 * The screens and the background task run in one JavaScript runtime, and either can start first.
 * With a controller each, two count stores would overwrite each other's writes.
 */
export function getSharedAuthController(services: DataServices): SharedAuthController {
  const sharedController = sharedControllers.get(services) ?? createSharedAuthController(services);
  sharedControllers.set(services, sharedController);
  return sharedController;
}
