import { Button } from "@/ui/button";

interface PagedQuery {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
}

/** For a list's `onEndReached`. After a failure, only `NextPageFooter` asks again. */
export function loadNextPage(query: PagedQuery) {
  if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
    void query.fetchNextPage();
  }
}

export function NextPageFooter({ query }: { query: PagedQuery }) {
  if (!query.hasNextPage) return null;
  return (
    <Button
      label={query.isFetchNextPageError ? "Couldn't load more. Try again" : "Show more"}
      variant="text"
      size="small"
      isBusy={query.isFetching}
      onPress={() => query.fetchNextPage()}
    />
  );
}
