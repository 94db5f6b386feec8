import { renderHook } from "@testing-library/react-native";
import type { ReactNode } from "react";

import type { User } from "@/api/generated/model";
import { AuthProvider } from "@/data/auth/auth-provider";
import { useAuthState } from "@/data/auth/hooks";
import { ServicesProvider } from "@/services/services";

import { createFakeScanner } from "../fakes/fake-scanner";
import type { FakeServices } from "../fakes/fake-services";
import { ADMIN } from "../fakes/server/fake-database";
import { actAndFlush } from "../support/act-and-flush";
import { storeAuthSession } from "../support/store-auth-session";

/** Unlike the app, keeps its children mounted after a sign-out. */
function AfterLoading({ children }: { children: ReactNode }) {
  return useAuthState().status === "loading" ? null : children;
}

/** Starts the app on `phone` and renders `useHook`. The first start signs in `user`. */
export async function renderDataHook<Result>(
  phone: FakeServices,
  useHook: () => Result,
  user: User = ADMIN,
) {
  if (phone.secureStore.values.size === 0) await storeAuthSession(phone, user);
  const services = { ...phone, scanner: createFakeScanner() };

  const { result, unmount } = await renderHook(useHook, {
    wrapper: ({ children }) => (
      <ServicesProvider services={services}>
        <AuthProvider>
          <AfterLoading>{children}</AfterLoading>
        </AuthProvider>
      </ServicesProvider>
    ),
  });
  await actAndFlush();
  return { result, closeApp: unmount };
}
