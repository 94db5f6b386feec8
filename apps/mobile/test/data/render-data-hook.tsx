import { act, renderHook } from "@testing-library/react-native";
import type { ReactNode } from "react";

import type { User } from "@/api/generated/model";
import { AuthProvider } from "@/data/auth/auth-provider";
import { useAuthState } from "@/data/auth/hooks";
import { buildStoredAuthSession, writeAuthSession } from "@/data/auth/stored-auth-session";
import type { Scanner } from "@/services/scanner";
import { ServicesProvider } from "@/services/services";

import type { FakeServices } from "../fakes/fake-services";
import { PASSWORD } from "../fakes/server/auth-routes";
import { ADMIN } from "../fakes/server/fake-database";

// TanStack Query notifies its observers through zero-delay timers, which can follow each other.
const NOTIFICATION_DURATION_MS = 20;

/** Unlike the app, keeps its children mounted after a sign-out. */
function AfterLoading({ children }: { children: ReactNode }) {
  return useAuthState().status === "loading" ? null : children;
}

/** Runs `action` and then the background work and renders that it causes. */
export async function actAndFlush(action: () => unknown = () => {}): Promise<void> {
  await act(async () => {
    await action();
    await jest.advanceTimersByTimeAsync(NOTIFICATION_DURATION_MS);
  });
  // Effects run when the first `act` ends, and can start further requests.
  await act(() => jest.advanceTimersByTimeAsync(NOTIFICATION_DURATION_MS));
}

/** Starts the app on `phone` and renders `useHook`. The first start signs in `user`. */
export async function renderDataHook<Result>(
  phone: FakeServices,
  useHook: () => Result,
  user: User = ADMIN,
) {
  if (phone.secureStore.values.size === 0) {
    const authSession = await phone.createApi().signIn({ email: user.email, password: PASSWORD });
    await writeAuthSession(phone.secureStore, buildStoredAuthSession(authSession));
  }
  const services = { ...phone, scanner: {} as Scanner };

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
