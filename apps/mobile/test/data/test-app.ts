import type { User } from "@/api/generated/model";
import { createAuthController, selectCurrentSignIn } from "@/data/auth/auth-controller";
import { startOfflineDownloads } from "@/data/downloads/offline-downloads";
import type { UserScope } from "@/data/user-scope";
import type { NetworkType } from "@/services/network";

import { createFakeServices, type FakeServices } from "../fakes/fake-services";
import { PASSWORD } from "../fakes/server/auth-routes";
import { COUNTER, type FakeDatabase } from "../fakes/server/fake-database";
import { createFakeServer } from "../fakes/server/fake-server";
import { buildCatalogItem, buildCloset, buildClosetItem } from "../support/builders";

export const CLOSET = buildCloset({ nextDueDate: "2027-01-12", countFrequencyDays: 14 });
export const GLOVES = buildCatalogItem({ id: "GLV-2041", description: "Nitrile exam gloves, M" });
export const GAUZE = buildCatalogItem({ id: "GZE-1010", description: "Gauze sponge 4x4" });
export const CLOSET_ITEMS = [GLOVES, GAUZE].map((catalogItem) => buildClosetItem({ catalogItem }));

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-12T15:00:00Z") });
});

/** Completes all work that waits for neither a timer nor a delayed fake. */
export async function flushPromises(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
}

/** A phone whose server has `CLOSET` with `CLOSET_ITEMS`, unless `serverData` replaces them. */
export function createTestServices(serverData: Partial<FakeDatabase> = {}): FakeServices {
  return createFakeServices(
    createFakeServer({ closets: [CLOSET], closetItems: CLOSET_ITEMS, ...serverData }),
  );
}

export type TestApp = ReturnType<typeof createTestApp>;

/** Runs the data layer without React. Each method returns once its background work is done. */
export function createTestApp(services = createTestServices()) {
  const { server, storage, secureStore, network } = services;
  let controller = createAuthController(services);
  let stopDownloads = () => {};

  function getScope(): UserScope {
    const signIn = selectCurrentSignIn(controller.store.getState());
    if (!signIn) throw new Error("No user is signed in");
    return signIn.scope;
  }

  /** Starts or resumes the draft of `CLOSET`, counts `GLOVES`, and returns the session id. */
  async function countGloves(quantity: number | null): Promise<string> {
    const { startDraft, setQuantity } = getScope().countActions;
    const { id } = startDraft(CLOSET, false);
    setQuantity(id, GLOVES, quantity);
    await flushPromises();
    return id;
  }

  return {
    server,
    storage,
    secureStore,
    network,
    get controller() {
      return controller;
    },
    get scope() {
      return getScope();
    },
    getAuthState: () => controller.store.getState().authState,
    listSessions: () => getScope().counts.store.getState().sessions,
    countGloves,

    async submitGloves(quantity: number): Promise<string> {
      const sessionId = await countGloves(quantity);
      await getScope().countActions.submitDraft(sessionId, CLOSET_ITEMS);
      await flushPromises();
      return sessionId;
    },

    async signIn(user: User): Promise<void> {
      await controller.actions.signIn({ email: user.email, password: PASSWORD });
      await flushPromises();
    },

    async setNetworkType(networkType: NetworkType): Promise<void> {
      network.setType(networkType);
      await flushPromises();
    },

    async startDownloads(): Promise<void> {
      stopDownloads();
      stopDownloads = startOfflineDownloads(getScope());
      await flushPromises();
    },

    async refreshClosets(): Promise<void> {
      await getScope().closets.refreshClosets();
      await flushPromises();
    },

    /** Keeps only what was stored before this call, as when the system kills the app. */
    async restart(): Promise<void> {
      const storedValues = new Map(storage.values);
      stopDownloads();
      await controller.closeController();
      storage.values.clear();
      for (const [key, value] of storedValues) storage.values.set(key, value);

      controller = createAuthController(services);
      await controller.restoreAuthSession();
      await flushPromises();
    },
  };
}

export async function startSignedInApp({
  user = COUNTER,
  ...serverData
}: Partial<FakeDatabase> & { user?: User } = {}) {
  const app = createTestApp(createTestServices(serverData));
  await app.signIn(user);
  return app;
}
