import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useUserScope } from "@/data/auth/hooks";
import type { CountActions } from "@/data/counts/count-actions";
import {
  type CountState,
  findSession,
  getSaveStatus,
  type SaveStatus,
} from "@/data/counts/count-store";
import { getLineQuantity } from "@/data/counts/line-quantity";
import type { CountSession } from "@/domain/count-session";

function useCountState<Selection>(select: (state: CountState) => Selection): Selection {
  return useStore(useUserScope().counts.store, select);
}

/** `sessions` is oldest first. Re-renders only when the result of `select` changes, by shallow comparison. */
export function useCountSelector<Selection>(
  select: (sessions: CountSession[]) => Selection,
): Selection {
  return useCountState(useShallow((state) => select(state.sessions)));
}

/** Like `useCountSelector`, for one session. `session` is `null` once it has been removed. */
export function useSessionSelector<Selection>(
  sessionId: string,
  select: (session: CountSession | null) => Selection,
): Selection {
  return useCountState(useShallow((state) => select(findSession(state, sessionId))));
}

/** Re-renders on every edit of the session. */
export function useCountSession(sessionId: string): CountSession | null {
  return useCountState((state) => findSession(state, sessionId));
}

/** Returns a function that reads a session in an event handler, without subscribing to it. */
export function useGetCountSession(): (sessionId: string) => CountSession {
  return useUserScope().counts.getSession;
}

export function useLineQuantity(sessionId: string, catalogItemId: string): number | null {
  return useCountState((state) => {
    const session = findSession(state, sessionId);
    return session && getLineQuantity(session.lines, catalogItemId);
  });
}

export function useSaveStatus(sessionId: string): SaveStatus {
  return useCountState((state) => getSaveStatus(state, sessionId));
}

export function useCountActions(): CountActions {
  return useUserScope().countActions;
}
