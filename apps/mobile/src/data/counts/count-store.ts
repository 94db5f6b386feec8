import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";

import { storedCountSessionSchema } from "@/data/counts/count-session-schema";
import type { RecordStorage } from "@/data/storage/record-storage";
import type { CountSession } from "@/domain/count-session";

const KEY_PREFIX = "count/";

export type SaveStatus = "saving" | "saved" | "failed";

export interface CountState {
  /** Oldest first. */
  sessions: CountSession[];
  /** By session id. A session without an entry is saved. */
  saveStatuses: Record<string, SaveStatus>;
}

export type CountStore = Awaited<ReturnType<typeof openCountStore>>;

export function findSession({ sessions }: CountState, sessionId: string): CountSession | null {
  return sessions.find((session) => session.id === sessionId) ?? null;
}

export function findDraft({ sessions }: CountState, closetId: string): CountSession | null {
  return (
    sessions.find((session) => session.closetId === closetId && session.status === "draft") ?? null
  );
}

export function getSaveStatus({ saveStatuses }: CountState, sessionId: string): SaveStatus {
  return saveStatuses[sessionId] ?? "saved";
}

function requeueInterruptedUpload(session: CountSession): CountSession {
  return session.status === "submitting" ? { ...session, status: "queued" } : session;
}

/** Keeps the user's count sessions in memory and in storage. Writes run one at a time. */
export async function openCountStore(storage: RecordStorage) {
  const records = await storage.readRecords(KEY_PREFIX, storedCountSessionSchema);
  const store = createStore<CountState>(() => ({
    sessions: [...records.values()]
      .map(requeueInterruptedUpload)
      .sort((first, second) => Date.parse(first.startedAt) - Date.parse(second.startedAt)),
    saveStatuses: {},
  }));
  // A session keeps its key when its id changes, so that reopening a count is a single write.
  const keysBySessionId = new Map([...records].map(([key, session]) => [session.id, key]));
  const idsAwaitingSave = new Set<string>();
  const mutex = new Mutex();

  function getKey(sessionId: string): string {
    return keysBySessionId.get(sessionId) ?? KEY_PREFIX + sessionId;
  }

  function setSession(sessionId: string, replacement: CountSession, saveStatus: SaveStatus): void {
    store.setState(({ sessions, saveStatuses }) => ({
      sessions: sessions.map((session) => (session.id === sessionId ? replacement : session)),
      saveStatuses: { ...saveStatuses, [replacement.id]: saveStatus },
    }));
  }

  async function saveCurrentSession(sessionId: string): Promise<void> {
    idsAwaitingSave.delete(sessionId);
    const session = findSession(store.getState(), sessionId);
    if (!session) return;

    const saveStatus = await storage.writeRecord(getKey(sessionId), session).then(
      (): SaveStatus => "saved",
      (): SaveStatus => "failed",
    );
    const hasNewerChanges = idsAwaitingSave.has(sessionId);
    if (!hasNewerChanges) setSession(sessionId, session, saveStatus);
  }

  /**
   * Shows `session` at once and saves it in the background; the save status reports the outcome.
   * Changes made during a write share the next write.
   */
  function updateSession(session: CountSession): void {
    setSession(session.id, session, "saving");
    if (idsAwaitingSave.has(session.id)) return;
    idsAwaitingSave.add(session.id);
    void mutex.runExclusive(() => saveCurrentSession(session.id));
  }

  function addSession(session: CountSession): void {
    store.setState(({ sessions }) => ({ sessions: [...sessions, session] }));
    updateSession(session);
  }

  function getSession(sessionId: string): CountSession {
    const session = findSession(store.getState(), sessionId);
    if (!session) throw new Error(`No count session has sessionId ${sessionId}`);
    return session;
  }

  /** Writes the result of `transform`, and only then shows it. If this rejects, nothing changed. */
  function commitSession(sessionId: string, transform: (session: CountSession) => CountSession) {
    return mutex.runExclusive(async () => {
      const replacement = transform(getSession(sessionId));
      await storage.writeRecord(getKey(sessionId), replacement);
      keysBySessionId.set(replacement.id, getKey(sessionId));
      setSession(sessionId, replacement, "saved");
      return replacement;
    });
  }

  /** Rejects unless the session has `expectedStatus` once the earlier writes have completed. */
  function removeSession(sessionId: string, expectedStatus: CountSession["status"]) {
    return mutex.runExclusive(async () => {
      assertStatus(getSession(sessionId), expectedStatus);
      await storage.removeRecord(getKey(sessionId));
      store.setState(({ sessions }) => ({
        sessions: sessions.filter((session) => session.id !== sessionId),
      }));
    });
  }

  /** Repeats the writes that failed, and resolves when no write is in progress. */
  async function flushWrites(): Promise<void> {
    const state = store.getState();
    for (const session of state.sessions) {
      if (getSaveStatus(state, session.id) === "failed") updateSession(session);
    }
    await mutex.waitForUnlock();
  }

  return {
    store,
    getSession,
    addSession,
    updateSession,
    commitSession,
    removeSession,
    flushWrites,
  };
}

export function assertStatus(session: CountSession, expectedStatus: CountSession["status"]): void {
  if (session.status !== expectedStatus) {
    throw new Error(
      `Count session ${session.id} has status "${session.status}", expected "${expectedStatus}"`,
    );
  }
}
