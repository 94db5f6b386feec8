import * as fc from "fast-check";

import { createFakeServices, type FakeServices } from "../../fakes/fake-services";
import { createFakeServer } from "../../fakes/server/fake-server";
import { buildCatalogItem, buildCloset } from "../../support/builders";
import { formatCounts, toQuantities } from "./closet-model";
import { createSimulatedUser, type SimulatedUser } from "./simulated-user";
import { CLOSET_IDS, ITEM_IDS, SERVER_FAULTS, type Step, stepsArbitrary, USERS } from "./steps";

const SEED = 20_270_112;
const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 300);
const TIMEOUT_PER_RUN_MS = 200;
const REQUEST_TIMEOUT_MS = 15_000;
const RECOVERY_DURATION_MS = 10 * 60_000;

const buildClosets = () => CLOSET_IDS.map((id) => buildCloset({ id }));

async function runStep(
  step: Step,
  user: SimulatedUser,
  { server, network }: FakeServices,
): Promise<void> {
  switch (step.type) {
    case "edit":
      return user.editQuantity(step.closetId, step.itemId, step.quantity);
    case "submit":
      return user.submitDraft(step.closetId);
    case "reopenFailedCount":
      return user.reopenFailedCount();
    case "deleteDraft":
      return user.deleteDraft(step.closetId);
    case "changeUser":
      return user.changeUser(step.user);
    case "wait":
      return jest.advanceTimersByTimeAsync(step.durationMs);
    case "changeNetwork":
      return network.setType(step.networkType);
    case "killApp":
      return user.killApp();
    case "breakWrite":
      user.writeFaults[step.writeIndex] = step.fault;
      return;
    case "breakRequest":
      return server.failNextRequest(step.operation, SERVER_FAULTS[step.fault]);
    case "timeOutUpload":
      setTimeout(server.delayReplies("submitCount"), REQUEST_TIMEOUT_MS);
      return server.failNextRequest("submitCount", "lostReply");
    case "expireAccessToken":
      return server.expireAccessTokens();
    case "expireSignIn":
      return server.revokeAllTokens();
    case "removeCloset":
      server.database.closets = buildClosets().filter(({ id }) => id !== step.closetId);
      return;
  }
}

/** Leaves the signed-in user's app running, with no restart that would trigger an upload. */
async function waitForUploads(user: SimulatedUser): Promise<void> {
  // One round can end in a late refusal, and the next in an expired sign-in.
  for (let round = 0; round < 3; round += 1) {
    await user.retryFailedCounts();
    await jest.advanceTimersByTimeAsync(RECOVERY_DURATION_MS);
  }
}

function assertServerHasCounts(user: SimulatedUser, { server }: FakeServices): void {
  for (const closetId of CLOSET_IDS) {
    const submittedCounts = server.database.counts
      .filter((count) => count.closetId === closetId && count.userId === user.getUserId())
      .map((count) => toQuantities(count.lines));
    const model = user.getModel(closetId);
    expect(formatCounts(submittedCounts)).toBe(formatCounts(model.getShownState().submittedCounts));
  }
}

async function runScenario(steps: Step[]): Promise<void> {
  jest.useFakeTimers({ now: new Date("2027-01-12T15:00:00Z") });
  const catalogItems = ITEM_IDS.map((id) => buildCatalogItem({ id }));
  const phone = createFakeServices(createFakeServer({ closets: buildClosets(), catalogItems }));
  const user = createSimulatedUser(phone);
  await user.openApp();

  for (const step of steps) await runStep(step, user, phone);

  user.writeFaults.length = 0;
  phone.server.clearFaults();
  phone.server.database.closets = buildClosets();
  phone.network.setType("wifi");
  await waitForUploads(user);
  assertServerHasCounts(user, phone);

  user.killApp();
  for (const nextUser of USERS) {
    await user.changeUser(nextUser);
    await waitForUploads(user);
    assertServerHasCounts(user, phone);
  }
}

test(
  "whatever fails, saved drafts survive and each submitted count reaches the server once, under its author",
  async () => {
    // The backoff's jitter would make a counterexample unrepeatable.
    jest.spyOn(Math, "random").mockReturnValue(0.5);

    await fc.assert(fc.asyncProperty(stepsArbitrary, runScenario), {
      seed: SEED,
      numRuns: RUN_COUNT,
    });
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
