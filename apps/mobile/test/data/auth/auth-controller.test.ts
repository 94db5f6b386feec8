import { NetworkError } from "@/api/errors";

import { INVITATION_CODE } from "../../fakes/server/auth-routes";
import { ADMIN, COUNTER } from "../../fakes/server/fake-database";
import { createTestApp, flushPromises, startSignedInApp } from "../test-app";

const DAY_MS = 24 * 60 * 60_000;

function advanceDays(dayCount: number): void {
  jest.setSystemTime(Date.now() + dayCount * DAY_MS);
}

function listCacheKeys(values: Map<string, string>): string[] {
  return [...values.keys()].filter((key) => key.includes("/cache/"));
}

async function startAppWithQueuedCount() {
  const app = await startSignedInApp({ user: COUNTER });
  await app.setNetworkType("cellular");
  await app.submitGloves(4);
  return app;
}

describe("sign-in", () => {
  test("starts signed out on a new phone", async () => {
    const app = createTestApp();

    await app.controller.restoreAuthSession();

    expect(app.getAuthState()).toEqual({ status: "signedOut", expired: null });
  });

  test("rejects a wrong password", async () => {
    const app = createTestApp();

    const signIn = app.controller.actions.signIn({ email: COUNTER.email, password: "wrong" });

    await expect(signIn).rejects.toMatchObject({ code: "invalid_credentials" });
  });

  test("signs in after setting a password", async () => {
    const app = createTestApp();

    await app.controller.actions.setPassword({
      email: COUNTER.email,
      invitationCode: INVITATION_CODE,
      password: "a-new-password",
    });

    expect(app.getAuthState()).toMatchObject({ status: "signedIn", user: COUNTER });
  });

  test("stores the tokens only in the secure store", async () => {
    const app = await startAppWithQueuedCount();

    await app.startDownloads();

    expect([...app.secureStore.values.values()].join()).toContain("refresh-token");
    expect([...app.storage.values.values()].join()).not.toContain("token");
  });

  test("applies a changed role at the next token refresh", async () => {
    const app = await startSignedInApp({ user: COUNTER });
    app.server.database.users = [{ ...COUNTER, role: "admin" }];
    app.server.expireAccessTokens();

    await app.refreshClosets();

    expect(app.getAuthState()).toMatchObject({ user: { role: "admin" } });
  });
});

describe("offline validity", () => {
  test.each([
    [29, "signedIn"],
    [30, "signedOut"],
  ])("after %i days offline, starts as %s", async (dayCount, expectedStatus) => {
    const app = await startSignedInApp();
    await app.setNetworkType("none");
    advanceDays(dayCount);

    await app.restart();

    expect(app.getAuthState().status).toBe(expectedStatus);
  });

  test("counts the 30 days from the last token refresh", async () => {
    const app = await startSignedInApp();
    advanceDays(20);
    app.server.expireAccessTokens();
    await app.refreshClosets();
    advanceDays(29);

    await app.restart();

    expect(app.getAuthState().status).toBe("signedIn");
  });

  test("expires on the return to the foreground, without a restart", async () => {
    const app = await startSignedInApp();
    advanceDays(30);

    await app.controller.resumeSync();

    expect(app.getAuthState().status).toBe("signedOut");
  });
});

describe("expiry", () => {
  test("says whose counts are waiting after a refused refresh, also after a restart", async () => {
    const app = await startAppWithQueuedCount();
    app.server.revokeAllTokens();
    await app.refreshClosets();

    await app.restart();

    expect(app.getAuthState()).toEqual({
      status: "signedOut",
      expired: { email: COUNTER.email, pendingCount: 1 },
    });
  });

  test("uploads the waiting counts when their author signs in again", async () => {
    const app = await startAppWithQueuedCount();
    app.server.revokeAllTokens();
    await app.setNetworkType("wifi");

    await app.signIn(COUNTER);

    expect(app.server.database.counts).toMatchObject([{ userId: COUNTER.id }]);
  });

  test("stays signed in when the refresh gets no response", async () => {
    const app = await startSignedInApp();
    app.server.expireAccessTokens();
    app.server.failRequests("refreshAuthSession", new NetworkError("Timeout"));

    await app.refreshClosets();

    expect(app.getAuthState().status).toBe("signedIn");
  });

  test("removes the expired user's cached data when another user signs in", async () => {
    const app = await startSignedInApp({ user: COUNTER });
    await app.startDownloads();
    app.server.revokeAllTokens();
    await app.refreshClosets();

    await app.signIn(ADMIN);

    expect(listCacheKeys(app.storage.values)).toEqual([]);
  });
});

describe("sign-out", () => {
  test("removes the tokens and the cached data, also offline", async () => {
    const app = await startSignedInApp();
    await app.startDownloads();
    await app.setNetworkType("none");

    await app.controller.actions.signOut();

    expect(app.secureStore.values.size).toBe(0);
    expect(listCacheKeys(app.storage.values)).toEqual([]);
  });

  test("revokes the refresh token", async () => {
    const app = await startSignedInApp();

    await app.controller.actions.signOut();

    expect(app.server.countRequests("signOut")).toBe(1);
  });

  test("does not cache a response that arrives afterwards", async () => {
    const app = await startSignedInApp();
    const releaseReplies = app.server.delayReplies("listClosetItemBatch");
    await app.startDownloads();
    await app.controller.actions.signOut();

    releaseReplies();
    await flushPromises();

    expect(listCacheKeys(app.storage.values)).toEqual([]);
  });

  test("ignores the previous user's token refresh when it arrives late", async () => {
    const app = await startSignedInApp({ user: COUNTER });
    app.server.expireAccessTokens();
    const releaseReplies = app.server.delayReplies("refreshAuthSession");
    await app.submitGloves(4);
    await app.controller.actions.signOut();
    await app.signIn(ADMIN);

    releaseReplies();
    await flushPromises();
    await app.restart();

    expect(app.getAuthState()).toMatchObject({ user: ADMIN });
    expect(app.server.database.counts).toEqual([]);
  });

  test("neither shows nor uploads a user's counts for the next user", async () => {
    const app = await startAppWithQueuedCount();
    await app.controller.actions.signOut();
    await app.setNetworkType("wifi");

    await app.signIn(ADMIN);

    expect(app.listSessions()).toEqual([]);
    expect(app.server.database.counts).toEqual([]);
  });

  test("keeps a draft for its author's next sign-in", async () => {
    const app = await startSignedInApp({ user: COUNTER });
    await app.countGloves(4);
    await app.controller.actions.signOut();

    await app.signIn(COUNTER);

    expect(app.listSessions()).toMatchObject([{ status: "draft", lines: [{ quantity: 4 }] }]);
  });
});

describe("locked keychain", () => {
  test("restores the sign-in once the phone is unlocked", async () => {
    const app = await startSignedInApp();
    app.secureStore.isLocked = true;
    await app.restart();
    app.secureStore.isLocked = false;

    await app.controller.resumeSync();

    expect(app.getAuthState().status).toBe("signedIn");
  });

  test("uploads with refreshed tokens that it cannot store", async () => {
    const app = await startAppWithQueuedCount();
    app.server.expireAccessTokens();
    app.secureStore.isLocked = true;

    await app.setNetworkType("wifi");

    expect(app.server.database.counts).toHaveLength(1);
  });
});
