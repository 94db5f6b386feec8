import type { AuthSession } from "@/api/generated/model";
import { createHttpApi } from "@/api/http-api";

import { type RequestHandler, startLocalServer } from "./local-server";

const openServers: { close(): void }[] = [];

afterEach(() => {
  for (const server of openServers.splice(0)) server.close();
});

export const COUNT_REQUEST = {
  sessionId: "session-1",
  closetId: "closet-1",
  qrValidated: true,
  startedAt: "2027-01-12T15:00:00.000Z",
  submittedAt: "2027-01-12T15:10:00.000Z",
  lines: [{ catalogItemId: "GLV-2041", quantity: 4, addedByScan: false, countedAt: null }],
};

/** Connects the HTTP `Api`, signed in with "old-access" and "old-refresh", to a local server. */
export async function setUpApi(handleRequest: RequestHandler) {
  const server = await startLocalServer(handleRequest);
  openServers.push(server);

  let tokens = { accessToken: "old-access", refreshToken: "old-refresh" };
  const expireAuthSession = jest.fn(async () => {});
  const setServerReachable = jest.fn();
  const tokenStore = {
    getTokens: () => tokens,
    async saveAuthSession(authSession: AuthSession) {
      tokens = authSession;
    },
    expireAuthSession,
  };

  const api = createHttpApi(server.url, { tokenStore, setServerReachable });
  return { api, server, expireAuthSession, setServerReachable };
}
