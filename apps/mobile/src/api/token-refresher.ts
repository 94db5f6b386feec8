import type { TokenStore } from "@/api/api";
import { hasErrorStatus } from "@/api/errors";
import type { AuthSession } from "@/api/generated/model";

/** Returns a function that replaces a refused access token. Concurrent calls share one request. */
export function createTokenRefresher(
  tokenStore: TokenStore,
  requestAuthSession: (refreshToken: string) => Promise<AuthSession>,
) {
  let pendingRefresh: Promise<void> | null = null;

  async function refreshTokens(): Promise<void> {
    try {
      const authSession = await requestAuthSession(tokenStore.getTokens().refreshToken);
      await tokenStore.saveAuthSession(authSession);
    } catch (error) {
      if (hasErrorStatus(error, 401)) await tokenStore.expireAuthSession();
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  return async function replaceAccessToken(refusedAccessToken: string): Promise<void> {
    const isAlreadyReplaced = tokenStore.getTokens().accessToken !== refusedAccessToken;
    if (isAlreadyReplaced) return;
    pendingRefresh ??= refreshTokens();
    await pendingRefresh;
  };
}
