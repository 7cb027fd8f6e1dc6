import type { PagedQuery } from "services/api/pagination"

/** A failed page waits for Retry, so the list's end does not request it in a loop. */
export function fetchNextPage(query: PagedQuery<unknown>): void {
  if (
    query.hasNextPage &&
    !query.isFetchingNextPage &&
    !query.isFetchNextPageError
  ) {
    query.fetchNextPage()
  }
}
