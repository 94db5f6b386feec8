import { getSharedAuthController } from "@/data/auth/shared-auth-controller";
import { registerBackgroundUpload } from "@/data/uploads/background-upload";

import type { FakeServices } from "../../fakes/fake-services";
import { COUNTER } from "../../fakes/server/fake-database";
import { createTestApp, createTestServices, flushPromises } from "../test-app";

/** Returns a phone on Wi-Fi whose app was closed with one queued count. */
async function setUpClosedApp(): Promise<FakeServices> {
  const services = createTestServices();
  const app = createTestApp(services);
  await app.signIn(COUNTER);
  await app.setNetworkType("none");
  await app.submitGloves(4);
  await app.controller.closeController();
  services.network.setType("wifi");
  registerBackgroundUpload(services);
  return services;
}

async function openScreens(services: FakeServices) {
  const { controller, retainController } = getSharedAuthController(services);
  retainController();
  await controller.restoreAuthSession();
  await flushPromises();
  return controller;
}

test("uploads a queued count while no screen is open", async () => {
  const services = await setUpClosedApp();

  await services.backgroundTask.runTask();

  expect(services.server.database.counts).toHaveLength(1);
});

test("follows the Wi-Fi-only setting", async () => {
  const services = await setUpClosedApp();
  services.network.setType("cellular");

  await services.backgroundTask.runTask();

  expect(services.server.database.counts).toEqual([]);
});

test("uploads on a later run when the keychain was locked", async () => {
  const services = await setUpClosedApp();
  services.secureStore.isLocked = true;
  await services.backgroundTask.runTask();
  services.secureStore.isLocked = false;

  await services.backgroundTask.runTask();

  expect(services.server.database.counts).toHaveLength(1);
});

test("sends a count once when the user opens the app during the task", async () => {
  const services = await setUpClosedApp();
  const releaseReplies = services.server.delayReplies("submitCount");
  const task = services.backgroundTask.runTask();
  await flushPromises();

  await openScreens(services);
  releaseReplies();
  await task;

  expect(services.server.countRequests("submitCount")).toBe(1);
});

test("leaves the open screens signed in when the task ends", async () => {
  const services = await setUpClosedApp();
  const controller = await openScreens(services);

  await services.backgroundTask.runTask();

  expect(controller.store.getState().authState.status).toBe("signedIn");
});
