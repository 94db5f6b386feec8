import { createAuthController } from "@/data/auth/auth-controller";
import type { DataServices } from "@/services/services";

import type { FakeServices } from "../../fakes/fake-services";
import type { WriteFault } from "./steps";

const WRITE_DURATION_MS = 2;

/**
 * One run of the app on `phone`. After a kill, its calls to the phone never complete, so it can
 * change nothing more. Each storage write consumes the next entry of `writeFaults`.
 */
export function startAppProcess(phone: FakeServices, writeFaults: (WriteFault | undefined)[]) {
  let isKilled = false;

  function killProcess(): void {
    isKilled = true;
  }

  async function callIfAlive<Result>(call: () => Promise<Result>): Promise<Result> {
    const neverSettled = new Promise<never>(() => {});
    if (isKilled) return neverSettled;
    const result = await call();
    return isKilled ? neverSettled : result;
  }

  async function writeWithFault(applyWrite: () => Promise<void>): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve, WRITE_DURATION_MS));
    await callIfAlive(async () => {
      const fault = writeFaults.shift();
      // The app attempts a failed write twice before it reports the failure.
      if (fault === "failTwice") writeFaults.unshift("failOnce");
      if (fault === "failOnce" || fault === "failTwice") throw new Error("Write failed");
      if (fault === "killBefore" || fault === "killAfter") killProcess();
      if (fault !== "killBefore") await applyWrite();
    });
  }

  const { storage, secureStore } = phone;
  const network = { ...phone.network, getType: () => callIfAlive(() => phone.network.getType()) };
  const services: DataServices = {
    ...phone,
    network,
    createApi: (context) => phone.server.createApi(network, context),
    storage: {
      ...storage,
      setItem: (key, value) => writeWithFault(() => storage.setItem(key, value)),
      removeItem: (key) => writeWithFault(() => storage.removeItem(key)),
    },
    secureStore: {
      ...secureStore,
      setItem: (key, value) => callIfAlive(() => secureStore.setItem(key, value)),
      removeItem: (key) => callIfAlive(() => secureStore.removeItem(key)),
    },
  };

  /** Advances the clock until `promise` settles or the process is killed. */
  async function waitForOutcome(promise: Promise<unknown>) {
    const result: { outcome?: "resolved" | "rejected" } = {};
    promise.then(
      () => (result.outcome = "resolved"),
      () => (result.outcome = "rejected"),
    );
    while (!result.outcome && !isKilled) await jest.advanceTimersByTimeAsync(1);
    return result.outcome ?? "killed";
  }

  return {
    controller: createAuthController(services),
    isKilled: () => isKilled,
    killProcess,
    waitForOutcome,
  };
}
