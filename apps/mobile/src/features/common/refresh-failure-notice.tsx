import { ApiError } from "@/api/errors";
import { Notice } from "@/ui/notice";

import type { RetryableQuery } from "./query-fallback";

/** For saved data whose refresh the server refused. `OfflineBanner` covers a network error. */
export function RefreshFailureNotice({ query }: { query: RetryableQuery }) {
  if (!(query.error instanceof ApiError)) return null;
  return (
    <Notice
      tone="warning"
      icon="alert"
      title="Couldn't refresh"
      message="This may be out of date."
      actionLabel="Retry"
      onPress={() => void query.refetch()}
    />
  );
}
