import { createStore } from "zustand/vanilla";

import { createCoalescedTask } from "@/data/coalesced-task";

const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** Sends one pending change to the server. Rejects if it has to be attempted again. */
export type Upload = () => Promise<void>;

/** Doubles with each failure. The jitter keeps a clinic's phones from retrying all at once. */
function calculateRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

export function createUploadQueue(listUploads: () => Upload[], canUpload: () => boolean) {
  const store = createStore(() => ({ isRetryScheduled: false }));
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function cancelRetry(): void {
    clearTimeout(retryTimer);
    store.setState({ isRetryScheduled: false });
  }

  function scheduleRetry(): void {
    retryTimer = setTimeout(() => void uploadPending(), calculateRetryDelayMs(failureCount));
    store.setState({ isRetryScheduled: true });
  }

  /** Attempts each pending upload once, one at a time. A failure does not stop the others. */
  const uploadPending = createCoalescedTask(async () => {
    cancelRetry();
    let hasFailure = false;
    for (const upload of listUploads()) {
      if (!canUpload()) break;
      try {
        await upload();
      } catch {
        hasFailure = true;
      }
    }
    failureCount = hasFailure ? failureCount + 1 : 0;
    if (hasFailure && canUpload()) scheduleRetry();
  });

  return { store, uploadPending, cancelRetry };
}
