import { Mutex } from "async-mutex";

/**
 * Returns a function that runs `task`, one run at a time. Calls that arrive before a run has
 * started share that run, so each call is followed by a complete run and at most one is waiting.
 */
export function createCoalescedTask(task: () => Promise<void>): () => Promise<void> {
  const mutex = new Mutex();
  let nextRun: Promise<void> | null = null;

  return () => {
    nextRun ??= mutex.runExclusive(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}
