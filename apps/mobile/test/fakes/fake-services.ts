import type { ApiContext } from "@/api/api";
import type { HapticEffect } from "@/services/haptics";
import type { DataServices } from "@/services/services";

import { createFakeNetwork } from "./fake-network";
import { createFakeSecureStore } from "./fake-secure-store";
import { createFakeStorage } from "./fake-storage";
import { createFakeServer, type FakeServer } from "./server/fake-server";

export type FakeServices = ReturnType<typeof createFakeServices>;

// Shared by all phones, so that two phones on one fake server generate distinct ids.
let uuidCount = 0;

function generateUuid(): string {
  uuidCount += 1;
  return `00000000-0000-4000-8000-${String(uuidCount).padStart(12, "0")}`;
}

function createFakeHaptics() {
  const playedEffects: HapticEffect[] = [];
  return { playedEffects, play: (effect: HapticEffect) => void playedEffects.push(effect) };
}

function createFakeBackgroundTask() {
  let registeredTask = async () => {};
  return {
    register(task: () => Promise<void>): void {
      registeredTask = task;
    },
    runTask: () => registeredTask(),
  };
}

/** One phone, without its camera. Pass the same `server` to simulate several phones. */
export function createFakeServices(server: FakeServer = createFakeServer()) {
  const network = createFakeNetwork();
  const dataServices = {
    createApi: (context?: ApiContext) => server.createApi(network, context),
    generateUuid,
    storage: createFakeStorage(),
    secureStore: createFakeSecureStore(),
    network,
    backgroundTask: createFakeBackgroundTask(),
  } satisfies DataServices;

  return { ...dataServices, haptics: createFakeHaptics(), server };
}
