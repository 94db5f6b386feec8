import { createContext, type ReactNode, use } from "react";

import type { Api, ApiContext } from "@/api/api";
import type { BackgroundTask } from "@/services/background-task";
import type { Haptics } from "@/services/haptics";
import type { KeyValueStorage } from "@/services/key-value-storage";
import type { Network } from "@/services/network";
import type { Scanner } from "@/services/scanner";
import type { SecureStore } from "@/services/secure-store";

/** Everything outside the JavaScript runtime. An entry point constructs it and passes it in. */
export interface Services {
  createApi: (context?: ApiContext) => Api;
  generateUuid: () => string;
  storage: KeyValueStorage;
  secureStore: SecureStore;
  network: Network;
  haptics: Haptics;
  scanner: Scanner;
  backgroundTask: BackgroundTask;
}

/** What `data/` uses, which its tests supply without React Native. */
export type DataServices = Omit<Services, "haptics" | "scanner">;

const ServicesContext = createContext<Services | null>(null);

export function ServicesProvider({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices must be called inside a ServicesProvider");
  return services;
}
