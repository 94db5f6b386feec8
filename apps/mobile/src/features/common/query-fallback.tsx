import { NetworkError } from "@/api/errors";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { Skeleton } from "@/ui/skeleton";

import { getErrorMessage } from "./error-message";

export interface RetryableQuery {
  error: Error | null;
  refetch: () => Promise<unknown>;
}

interface QueryFallbackProps {
  query: RetryableQuery;
  /** What the query loads, as in "Couldn't load the closets". */
  subject: string;
}

/** Stands where a query's data will be: a skeleton, or the error with Retry. */
export function QueryFallback({ query, subject }: QueryFallbackProps) {
  if (!query.error) return <Skeleton label={`Loading ${subject}`} />;

  const isOffline = query.error instanceof NetworkError;
  return (
    <EmptyState
      icon={isOffline ? "offline" : "error"}
      title={`Couldn't load ${subject}`}
      message={isOffline ? "Check your connection and try again." : getErrorMessage(query.error)}
    >
      <Button label="Retry" variant="secondary" size="small" onPress={() => query.refetch()} />
    </EmptyState>
  );
}
