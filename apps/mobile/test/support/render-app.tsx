import path from "node:path";

import { screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { AppState } from "react-native";

import type { User } from "@/api/generated/model";
import type { CameraStatus } from "@/services/scanner";
import { ServicesProvider } from "@/services/services";

import { createFakeScanner } from "../fakes/fake-scanner";
import { createFakeServices } from "../fakes/fake-services";
import { COUNTER, type FakeDatabase } from "../fakes/server/fake-database";
import { createFakeServer, type FakeServer } from "../fakes/server/fake-server";
import { actAndFlush } from "./act-and-flush";
import { buildClosetItems, CLOSET, GAUZE, GLOVES, NOW, SALINE, SWABS, TAPE } from "./screen-data";
import { storeAuthSession } from "./store-auth-session";

const ROUTES_DIRECTORY = path.join(__dirname, "../../src/app");

export type Phone = ReturnType<typeof createPhone>;

export interface AppOptions extends Partial<FakeDatabase> {
  /** `null` starts the app signed out. */
  user?: User | null;
  url?: string;
  cameraStatus?: CameraStatus;
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  // React Native's mock of AppState has no state.
  AppState.currentState = "active";
});

function createPhone(server: FakeServer, cameraStatus?: CameraStatus) {
  return { ...createFakeServices(server), scanner: createFakeScanner(cameraStatus) };
}

/** By default, a counter's phone, and a server with one due closet of gloves, gauze and saline. */
export async function setUpPhone({
  user = COUNTER,
  cameraStatus,
  ...serverData
}: Omit<AppOptions, "url"> = {}): Promise<Phone> {
  const server = createFakeServer({
    closets: [CLOSET],
    closetItems: buildClosetItems(GLOVES, GAUZE, SALINE),
    catalogItems: [TAPE, SWABS],
    ...serverData,
  });
  const phone = createPhone(server, cameraStatus);
  if (user) await storeAuthSession(phone, user);
  return phone;
}

export async function renderApp(phone: Phone, url = "/"): Promise<void> {
  await renderRouter(ROUTES_DIRECTORY, {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesProvider services={phone}>{children}</ServicesProvider>,
  });
  await actAndFlush();
}

export async function startApp({ url, ...options }: AppOptions = {}): Promise<Phone> {
  const phone = await setUpPhone(options);
  await renderApp(phone, url);
  return phone;
}

export async function restartApp(phone: Phone, url?: string): Promise<void> {
  await screen.unmount();
  await actAndFlush();
  await renderApp(phone, url);
}

/** Closes the app, and starts it on a new phone on which `user` is signed in. */
export async function switchPhone(server: FakeServer, user: User, url?: string): Promise<Phone> {
  const phone = createPhone(server);
  await storeAuthSession(phone, user);
  await restartApp(phone, url);
  return phone;
}

/** Returns the descriptions of the server's closet items, in counting order. */
export function listServerSequence({ server }: Phone): string[] {
  return server.database.closetItems.map((item) => item.catalogItem.description);
}
