import { noop } from "@tanstack/react-query";
import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";

import type { TokenStore } from "@/api/api";
import type { Account, SignInRequest, SetPasswordRequest, User } from "@/api/generated/model";
import {
  buildStoredAuthSession,
  isAuthSessionValid,
  readAuthSession,
  removeAuthSession,
  type StoredAuthSession,
  type ValidAuthSession,
  writeAuthSession,
} from "@/data/auth/stored-auth-session";
import { removeCachedData } from "@/data/storage/cache-storage";
import { openUserScope, type UserScope } from "@/data/user-scope";
import { openUserStores } from "@/data/user-stores";
import { isPendingUpload } from "@/domain/count-session";
import type { DataServices } from "@/services/services";

export type AuthState =
  | { status: "loading" }
  | { status: "signedOut"; expired: { email: string; pendingCount: number } | null }
  | { status: "signedIn"; user: User; account: Account };

export interface SignIn {
  authSession: ValidAuthSession;
  scope: UserScope;
}

interface AuthControllerState {
  authState: AuthState;
  /** Outlives a sign-out, because the user's screens can render once more while they unmount. */
  lastSignIn: SignIn | null;
}

const SIGNED_OUT: AuthState = { status: "signedOut", expired: null };

export type AuthController = ReturnType<typeof createAuthController>;

export function selectCurrentSignIn({ authState, lastSignIn }: AuthControllerState): SignIn | null {
  return authState.status === "signedIn" ? lastSignIn : null;
}

/** Opens a `UserScope` at sign-in and closes it at sign-out. Transitions run one at a time. */
export function createAuthController(services: DataServices) {
  const { secureStore, storage } = services;
  const store = createStore<AuthControllerState>(() => ({
    authState: { status: "loading" },
    lastSignIn: null,
  }));
  const anonymousApi = services.createApi();
  const mutex = new Mutex();

  function getCurrentSignIn(): SignIn | null {
    return selectCurrentSignIn(store.getState());
  }

  function setSignedIn(lastSignIn: SignIn): void {
    const { user, account } = lastSignIn.authSession;
    store.setState({ authState: { status: "signedIn", user, account }, lastSignIn });
  }

  async function openScope(initialAuthSession: ValidAuthSession): Promise<void> {
    let authSession = initialAuthSession;
    // A response can arrive after this sign-in has ended, and must not affect the next one.
    const runIfCurrent = (transition: () => Promise<void>) =>
      mutex.runExclusive(() => (getCurrentSignIn()?.scope === scope ? transition() : undefined));

    const tokenStore: TokenStore = {
      getTokens: () => authSession.tokens,
      saveAuthSession: (refreshedAuthSession) =>
        runIfCurrent(async () => {
          authSession = buildStoredAuthSession(refreshedAuthSession);
          setSignedIn({ authSession, scope });
          // If this fails, the stored refresh token stays valid until its successor is used.
          await writeAuthSession(secureStore, authSession).catch(noop);
        }),
      expireAuthSession: () => runIfCurrent(() => expireAuthSession(authSession)),
    };
    const scope: UserScope = await openUserScope(services, authSession.user.id, tokenStore);
    setSignedIn({ authSession, scope });
    void scope.uploadQueue.uploadPending();
  }

  async function closeScope(authState: AuthState): Promise<void> {
    const scope = getCurrentSignIn()?.scope;
    store.setState({ authState });
    await scope?.releaseResources();
  }

  async function expireAuthSession(authSession: StoredAuthSession): Promise<void> {
    const { id: userId, email } = authSession.user;
    const { counts } = getCurrentSignIn()?.scope ?? (await openUserStores(services, userId));
    const pendingCount = counts.store.getState().sessions.filter(isPendingUpload).length;
    await closeScope({ status: "signedOut", expired: { email, pendingCount } });
    // If this fails, the next start finds the same expired tokens and ends here again.
    await writeAuthSession(secureStore, { ...authSession, tokens: null }).catch(noop);
  }

  /** Loads the stored sign-in unless one is open, and ends it if its offline validity has passed. */
  function restoreAuthSession(): Promise<void> {
    return mutex.runExclusive(async () => {
      const currentSignIn = getCurrentSignIn();
      try {
        const authSession = currentSignIn?.authSession ?? (await readAuthSession(secureStore));
        if (!authSession) await closeScope(SIGNED_OUT);
        else if (!isAuthSessionValid(authSession)) await expireAuthSession(authSession);
        else if (!currentSignIn) await openScope(authSession);
      } catch {
        // The keychain is locked until the phone's first unlock. Nothing is removed, so the
        // return to the foreground can still restore the sign-in.
        await closeScope(SIGNED_OUT);
      }
    });
  }

  /** Resolves when each pending upload of the signed-in user, if any, has been attempted. */
  async function resumeSync(): Promise<void> {
    await restoreAuthSession();
    await getCurrentSignIn()?.scope.resumeSync();
  }

  async function signIn(request: SignInRequest): Promise<void> {
    const authSession = buildStoredAuthSession(await anonymousApi.signIn(request));
    await mutex.runExclusive(async () => {
      if (getCurrentSignIn()) await closeScope(SIGNED_OUT);
      await removeCachedData(storage, authSession.user.id);
      await writeAuthSession(secureStore, authSession);
      await openScope(authSession);
    });
  }

  async function setPassword(request: SetPasswordRequest): Promise<void> {
    await anonymousApi.setPassword(request);
    await signIn({ email: request.email, password: request.password });
  }

  /** Keeps the user's drafts and queued counts for their next sign-in. */
  function signOut(): Promise<void> {
    return mutex.runExclusive(async () => {
      const refreshToken = getCurrentSignIn()?.authSession.tokens.refreshToken;
      await removeAuthSession(secureStore);
      // Signing out works offline too, where the token cannot be revoked.
      if (refreshToken) anonymousApi.signOut(refreshToken).catch(noop);
      await closeScope(SIGNED_OUT);
      await removeCachedData(storage);
    });
  }

  /** Releases the open scope and keeps the stored sign-in for the next `restoreAuthSession`. */
  function closeController(): Promise<void> {
    return mutex.runExclusive(() => closeScope({ status: "loading" }));
  }

  return {
    store,
    actions: { signIn, setPassword, signOut },
    restoreAuthSession,
    resumeSync,
    closeController,
  };
}
