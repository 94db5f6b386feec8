import type { User } from "@/api/generated/model";
import { selectCurrentSignIn } from "@/data/auth/auth-controller";
import { findDraft, getSaveStatus } from "@/data/counts/count-store";
import type { UserScope } from "@/data/user-scope";
import type { CountSession } from "@/domain/count-session";

import type { FakeServices } from "../../fakes/fake-services";
import { PASSWORD } from "../../fakes/server/auth-routes";
import { COUNTER } from "../../fakes/server/fake-database";
import { buildCatalogItem, buildClosetItem } from "../../support/builders";
import { startAppProcess } from "./app-process";
import {
  type ClosetModel,
  type ClosetState,
  createClosetModel,
  NOTHING_COUNTED,
  toQuantities,
} from "./closet-model";
import { CLOSET_IDS, ITEM_IDS, type WriteFault } from "./steps";

const CLOSET_ITEMS = ITEM_IDS.map((catalogItemId) => buildClosetItem({ catalogItemId }));

function getQuantities({ lines }: CountSession) {
  return toQuantities(
    lines.map(({ catalogItem, quantity }) => ({ catalogItemId: catalogItem.id, quantity })),
  );
}

function readClosetState(scope: UserScope, closetId: string): ClosetState {
  const countState = scope.counts.store.getState();
  const draft = findDraft(countState, closetId);
  return {
    draft: draft ? getQuantities(draft) : NOTHING_COUNTED,
    submittedCounts: countState.sessions
      .filter((session) => session.closetId === closetId && session !== draft)
      .map(getQuantities),
  };
}

export type SimulatedUser = ReturnType<typeof createSimulatedUser>;

/** Operates the real app on `phone`, and records in the models what the app promised. */
export function createSimulatedUser(phone: FakeServices) {
  const models = new Map<string, ClosetModel>();
  const writeFaults: (WriteFault | undefined)[] = [];
  let app = startAppProcess(phone, writeFaults);
  let user = COUNTER;

  function getModel(closetId: string): ClosetModel {
    const key = `${user.id}/${closetId}`;
    const model = models.get(key) ?? createClosetModel();
    models.set(key, model);
    return model;
  }

  function findOpenScope(): UserScope | undefined {
    const signIn = selectCurrentSignIn(app.controller.store.getState());
    return !app.isKilled() && signIn?.authSession.user.id === user.id ? signIn.scope : undefined;
  }

  /** Restarts the app and signs in as needed, and checks each state that was loaded from storage. */
  async function openApp(): Promise<UserScope> {
    let scope = findOpenScope();
    if (scope) return scope;

    while (!scope) {
      if (app.isKilled()) {
        app = startAppProcess(phone, writeFaults);
        await app.waitForOutcome(app.controller.restoreAuthSession());
      } else {
        phone.network.setType("wifi");
        await app.waitForOutcome(
          app.controller.actions.signIn({ email: user.email, password: PASSWORD }),
        );
      }
      scope = findOpenScope();
    }
    for (const id of CLOSET_IDS) getModel(id).assertAllowed(readClosetState(scope, id));
    return scope;
  }

  /** Waits for an action whose promise tells the user whether `state` was stored. */
  async function waitForAction(closetId: string, state: ClosetState, action: Promise<unknown>) {
    const model = getModel(closetId);
    model.allowState(state);
    const outcome = await app.waitForOutcome(action);
    if (outcome === "rejected") model.forbidState(state);
    if (outcome === "resolved") {
      model.showState(state);
      model.confirmState(state);
    }
  }

  return {
    writeFaults,
    getModel,
    getUserId: () => user.id,
    openApp,
    killApp: () => app.killProcess(),

    async editQuantity(closetId: string, itemId: string, quantity: number | null) {
      const { countActions, counts } = await openApp();
      const model = getModel(closetId);
      const { draft, submittedCounts } = model.getShownState();
      const state = { draft: draft.with(ITEM_IDS.indexOf(itemId), quantity), submittedCounts };
      model.allowState(state);
      model.showState(state);

      const { id } = countActions.startDraft({ id: closetId, name: closetId }, false);
      countActions.setQuantity(id, buildCatalogItem({ id: itemId }), quantity);
      counts.store.subscribe((countState) => {
        if (getSaveStatus(countState, id) === "saved") model.confirmState(state);
      });
    },

    async submitDraft(closetId: string) {
      const { countActions, counts } = await openApp();
      const session = findDraft(counts.store.getState(), closetId);
      if (!session) return;
      const { draft, submittedCounts } = getModel(closetId).getShownState();
      const state = { draft: NOTHING_COUNTED, submittedCounts: [...submittedCounts, draft] };
      await waitForAction(closetId, state, countActions.submitDraft(session.id, CLOSET_ITEMS));
    },

    async deleteDraft(closetId: string) {
      const { countActions, counts } = await openApp();
      const session = findDraft(counts.store.getState(), closetId);
      if (!session) return;
      const state = { ...getModel(closetId).getShownState(), draft: NOTHING_COUNTED };
      await waitForAction(closetId, state, countActions.deleteDraft(session.id));
    },

    async reopenFailedCount() {
      const scope = await openApp();
      const session = scope.counts.store
        .getState()
        .sessions.find(({ status }) => status === "failed");
      if (!session) return;
      const { closetId } = session;
      const draft = getQuantities(session);
      const { submittedCounts } = getModel(closetId).getShownState();
      const index = submittedCounts.findIndex((quantities) => quantities.join() === draft.join());
      const state = { draft, submittedCounts: submittedCounts.toSpliced(index, 1) };
      await waitForAction(closetId, state, scope.countActions.reopenAsDraft(session.id));
    },

    async retryFailedCounts() {
      const { countActions, counts } = await openApp();
      for (const { id, status } of counts.store.getState().sessions) {
        if (status === "failed") await app.waitForOutcome(countActions.retryUpload(id));
      }
    },

    async changeUser(nextUser: User) {
      await openApp();
      await app.waitForOutcome(app.controller.actions.signOut());
      user = nextUser;
      await openApp();
    },
  };
}
