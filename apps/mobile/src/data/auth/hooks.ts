import { createContext, use } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { Account, User } from "@/api/generated/model";
import type { AuthController, AuthState, SignIn } from "@/data/auth/auth-controller";
import type { UserScope } from "@/data/user-scope";

export const AuthContext = createContext<AuthController | null>(null);

function useAuthController(): AuthController {
  const controller = use(AuthContext);
  if (!controller) throw new Error("Data hooks must be called inside an AuthProvider");
  return controller;
}

function useSignIn<Selection>(select: (signIn: SignIn) => Selection): Selection {
  return useStore(useAuthController().store, ({ lastSignIn }) => {
    if (!lastSignIn) throw new Error("This hook must be called after sign-in");
    return select(lastSignIn);
  });
}

export function useAuthState(): AuthState {
  return useStore(useAuthController().store, (state) => state.authState);
}

export function useAuthActions(): AuthController["actions"] {
  return useAuthController().actions;
}

export function useCurrentUser(): { user: User; account: Account } {
  return useSignIn(useShallow(({ authSession: { user, account } }) => ({ user, account })));
}

export function useIsAdmin(): boolean {
  return useCurrentUser().user.role === "admin";
}

/** For the hooks in `data/`. Screens use those hooks instead. */
export function useUserScope(): UserScope {
  return useSignIn((signIn) => signIn.scope);
}
