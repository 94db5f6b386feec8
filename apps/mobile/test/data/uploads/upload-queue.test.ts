import { ApiError, NetworkError } from "@/api/errors";
import { createUploadQueue } from "@/data/uploads/upload-queue";

import { flushPromises, startSignedInApp } from "../test-app";

const MINUTE_MS = 60_000;

afterEach(() => jest.restoreAllMocks());

describe("when uploads start", () => {
  test("uploads a count on submit", async () => {
    const app = await startSignedInApp();

    await app.submitGloves(4);

    expect(app.listSessions()).toMatchObject([
      { status: "submitted", result: { nextDueDate: "2027-01-26" } },
    ]);
  });

  test.each(["none", "cellular"] as const)(
    "sends nothing while the network type is %s",
    async (networkType) => {
      const app = await startSignedInApp();
      await app.setNetworkType(networkType);

      await app.submitGloves(4);

      expect(app.listSessions()).toMatchObject([{ status: "queued" }]);
      expect(app.server.requests).not.toContain("submitCount");
    },
  );

  test("uploads when Wi-Fi connects", async () => {
    const app = await startSignedInApp();
    await app.setNetworkType("none");
    await app.submitGloves(4);

    await app.setNetworkType("wifi");

    expect(app.listSessions()).toMatchObject([{ status: "submitted" }]);
  });

  test("uploads on cellular when Wi-Fi-only is turned off", async () => {
    const app = await startSignedInApp();
    await app.setNetworkType("cellular");
    await app.submitGloves(4);

    await app.scope.settings.setWifiOnly(false);
    await flushPromises();

    expect(app.listSessions()).toMatchObject([{ status: "submitted" }]);
  });

  test("keeps Wi-Fi-only turned off across a restart", async () => {
    const app = await startSignedInApp();
    await app.scope.settings.setWifiOnly(false);
    await app.setNetworkType("cellular");
    await app.restart();

    await app.submitGloves(4);

    expect(app.listSessions()).toMatchObject([{ status: "submitted" }]);
  });

  test("stops between two counts when Wi-Fi changes to cellular", async () => {
    const app = await startSignedInApp();
    await app.setNetworkType("none");
    await app.submitGloves(4);
    await app.submitGloves(5);
    const releaseReplies = app.server.delayReplies("submitCount");
    await app.setNetworkType("wifi");

    await app.setNetworkType("cellular");
    releaseReplies();
    await flushPromises();

    expect(app.listSessions()).toMatchObject([{ status: "submitted" }, { status: "queued" }]);
  });

  test("uploads at app start", async () => {
    const app = await startSignedInApp();
    app.server.failNextRequest("submitCount", new NetworkError("Timeout"));
    await app.submitGloves(4);

    await app.restart();

    expect(app.listSessions()).toMatchObject([{ status: "submitted" }]);
  });

  test("uploads on the return to the foreground", async () => {
    const app = await startSignedInApp();
    app.server.failNextRequest("submitCount", new NetworkError("Timeout"));
    await app.submitGloves(4);

    await app.controller.resumeSync();

    expect(app.listSessions()).toMatchObject([{ status: "submitted" }]);
  });

  test("uploads a pending count on retry without waiting for its backoff", async () => {
    const app = await startSignedInApp();
    app.server.failNextRequest("submitCount", new NetworkError("Timeout"));
    const sessionId = await app.submitGloves(4);

    await app.scope.countActions.retryUpload(sessionId);
    await flushPromises();

    expect(app.listSessions()).toMatchObject([{ status: "submitted" }]);
  });
});

describe("responses", () => {
  test.each([408, 429, 500, 503])("leaves a count queued after status %i", async (status) => {
    const app = await startSignedInApp();
    app.server.failRequests("submitCount", new ApiError(status, "unavailable", "Try again"));

    await app.submitGloves(4);

    expect(app.listSessions()).toMatchObject([{ status: "queued", errorMessage: null }]);
  });

  test("leaves a count queued after a 401 that a token refresh does not resolve", async () => {
    const app = await startSignedInApp();
    app.server.failRequests("submitCount", new ApiError(401, "unauthorized", "Sign in again"));

    await app.submitGloves(4);

    expect(app.listSessions()).toMatchObject([{ status: "queued" }]);
  });

  test.each([400, 403, 404, 409, 413])(
    "fails a count with the server's message after status %i",
    async (status) => {
      const app = await startSignedInApp();
      app.server.failNextRequest("submitCount", new ApiError(status, "conflict", "Count refused"));

      await app.submitGloves(4);
      await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

      expect(app.listSessions()).toMatchObject([
        { status: "failed", errorMessage: "Count refused" },
      ]);
    },
  );

  test("stores a count once when its first reply is lost", async () => {
    const app = await startSignedInApp();
    app.server.failNextRequest("submitCount", "lostReply");
    await app.submitGloves(4);

    await jest.advanceTimersByTimeAsync(2_000);

    expect(app.server.countRequests("submitCount")).toBe(2);
    expect(app.server.database.counts).toHaveLength(1);
  });

  test("uploads the next count when one fails", async () => {
    const app = await startSignedInApp();
    await app.setNetworkType("none");
    await app.submitGloves(4);
    await app.submitGloves(5);
    app.server.failNextRequest(
      "submitCount",
      new ApiError(500, "internal_error", "Internal error"),
    );

    await app.setNetworkType("wifi");

    expect(app.listSessions()).toMatchObject([{ status: "queued" }, { status: "submitted" }]);
  });

  test("sends the time of the user's confirmation, not of the upload", async () => {
    const app = await startSignedInApp();
    await app.setNetworkType("none");
    jest.setSystemTime(new Date("2027-01-13T09:00:00Z"));
    await app.submitGloves(4);
    jest.setSystemTime(new Date("2027-01-13T15:00:00Z"));

    await app.setNetworkType("wifi");

    expect(app.server.database.counts).toMatchObject([{ submittedAt: "2027-01-13T09:00:00.000Z" }]);
  });
});

describe("backoff", () => {
  async function measureRetryDelays(randomValue: number, retryCount: number): Promise<number[]> {
    jest.spyOn(Math, "random").mockReturnValue(randomValue);
    const queue = createUploadQueue(
      () => [() => Promise.reject(new NetworkError("Timeout"))],
      () => true,
    );
    await queue.uploadPending();

    const delaysInSeconds = [];
    while (delaysInSeconds.length < retryCount) {
      const startTime = Date.now();
      await jest.advanceTimersToNextTimerAsync();
      delaysInSeconds.push((Date.now() - startTime) / 1_000);
    }
    return delaysInSeconds;
  }

  test("doubles the delay up to five minutes", async () => {
    expect(await measureRetryDelays(1, 10)).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
  });

  test("shortens each delay by a random part of up to half", async () => {
    expect(await measureRetryDelays(0, 3)).toEqual([1, 2, 4]);
  });

  test("still retries after a week of failures", async () => {
    expect((await measureRetryDelays(1, 2_100)).at(-1)).toBe(300);
  });
});
