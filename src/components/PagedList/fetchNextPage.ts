import type { PagedQuery } from "services/api/pagination"

/** Skips a failed page until Retry, so `onEndReached` does not request it in a loop. */
export function fetchNextPage(query: PagedQuery<unknown>): void {
  if (
    query.hasNextPage &&
    !query.isFetchingNextPage &&
    !query.isFetchNextPageError
  ) {
    query.fetchNextPage()
  }
}
