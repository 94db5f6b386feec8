import type { Api } from "@/api/api";
import { ApiError } from "@/api/errors";
import type { AuthSession, User } from "@/api/generated/model";

import type { FakeDatabase } from "./fake-database";

export const PASSWORD = "correct-password";
export const INVITATION_CODE = "7K3M-9QXD";

export function createFakeAuth(database: FakeDatabase) {
  const passwordsByUserId = new Map<string, string>();
  const userIdsByAccessToken = new Map<string, string>();
  const userIdsByRefreshToken = new Map<string, string>();
  let tokenCount = 0;

  function createAuthSession(user: User): AuthSession {
    tokenCount += 1;
    const accessToken = `access-token-${tokenCount}`;
    const refreshToken = `refresh-token-${tokenCount}`;
    userIdsByAccessToken.set(accessToken, user.id);
    userIdsByRefreshToken.set(refreshToken, user.id);
    return {
      accessToken,
      refreshToken,
      user,
      account: { ...database.account, id: user.accountId },
    };
  }

  function getAuthorizedUser(userId: string | undefined): User {
    const user = database.users.find(({ id }) => id === userId);
    if (!user) throw new ApiError(401, "unauthorized", "Sign in again");
    return user;
  }

  function findUserByEmail(email: string): User | undefined {
    return database.users.find((user) => user.email === email.trim().toLowerCase());
  }

  const routes = {
    async signIn({ email, password }) {
      const user = findUserByEmail(email);
      if (!user || password !== (passwordsByUserId.get(user.id) ?? PASSWORD)) {
        throw new ApiError(401, "invalid_credentials", "Wrong email or password");
      }
      return createAuthSession(user);
    },
    async signOut(refreshToken) {
      userIdsByRefreshToken.delete(refreshToken);
    },
    async setPassword({ email, invitationCode, password }) {
      const user = findUserByEmail(email);
      if (!user || invitationCode !== INVITATION_CODE) {
        throw new ApiError(400, "invalid_invitation_code", "Wrong or expired invitation code");
      }
      passwordsByUserId.set(user.id, password);
    },
  } satisfies Partial<Api>;

  return {
    routes,
    authenticateUser: (accessToken: string) =>
      getAuthorizedUser(userIdsByAccessToken.get(accessToken)),
    refreshAuthSession: async (refreshToken: string) =>
      createAuthSession(getAuthorizedUser(userIdsByRefreshToken.get(refreshToken))),
    expireAccessTokens: () => userIdsByAccessToken.clear(),
    revokeAllTokens: () => {
      userIdsByAccessToken.clear();
      userIdsByRefreshToken.clear();
    },
  };
}
