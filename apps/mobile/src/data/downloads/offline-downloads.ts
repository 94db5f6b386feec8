import { noop, QueryObserver } from "@tanstack/react-query";

import type { UserScope } from "@/data/user-scope";

const RECOVERY_INTERVAL_MS = 30_000;

/**
 * Loads the closet list, and after each successful refresh downloads the changed closet items and
 * then the catalog. Returns a function that stops it.
 */
export function startOfflineDownloads(scope: UserScope): () => void {
  const { queryClient, connection, closets, closetItemsDownload, catalogDownload } = scope;
  let hasFailedDownload = false;

  async function downloadChanges(): Promise<void> {
    hasFailedDownload = false;
    try {
      await closetItemsDownload.downloadChanges();
      await catalogDownload.downloadChanges();
    } catch {
      hasFailedDownload = true;
    }
  }

  const observer = new QueryObserver(queryClient, closets.listQuery);
  const unsubscribeFromCache = queryClient.getQueryCache().subscribe((event) => {
    const isResponse =
      event.type === "updated" && event.action.type === "success" && !event.action.manual;
    if (isResponse && event.query === observer.getCurrentQuery()) void downloadChanges();
  });
  // The observer fetches the list and keeps it in memory, whichever screens are open.
  const unsubscribeFromList = observer.subscribe(noop);

  // No network event announces that the server is back or that a captive portal was passed.
  const recoveryTimer = setInterval(() => {
    const { networkType, isServerReachable } = connection.store.getState();
    const hasFailure =
      hasFailedDownload || !isServerReachable || observer.getCurrentResult().isError;
    if (hasFailure && networkType !== "none") void closets.refreshClosets();
  }, RECOVERY_INTERVAL_MS);

  return () => {
    unsubscribeFromCache();
    unsubscribeFromList();
    clearInterval(recoveryTimer);
  };
}
