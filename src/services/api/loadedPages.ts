import {
  type InfiniteData,
  onlineManager,
  type Query,
  type QueryCacheNotifyEvent,
  type QueryKey,
} from "@tanstack/react-query"
import type { CacheRuntime } from "services/runtime/runtime"
import type { ApiClient } from "./client"
import {
  fetchPage,
  getNextCursor,
  MAX_PAGE_SIZE,
  type Page,
} from "./pagination"

type PagedData = InfiniteData<Page<unknown>>

/** Refetches `query`. A list of several pages loads MAX_PAGE_SIZE rows a request. */
export async function refetchLoadedRows(
  { api, queryClient }: CacheRuntime,
  query: Query
): Promise<void> {
  const { queryKey } = query
  const { data, dataUpdatedAt } = query.state
  if (!hasSeveralPages(data)) {
    return queryClient.refetchQueries({ queryKey, exact: true })
  }
  const pages = await reloadPages(api, queryKey, data.pages)
  // Data that was fetched or reset in the meantime is newer.
  if (query.state.dataUpdatedAt !== dataUpdatedAt) return
  queryClient.setQueryData<PagedData>(
    queryKey,
    (list) =>
      list && { pages, pageParams: list.pageParams.slice(0, pages.length) }
  )
}

/** A list reopens at its top, where a refetch would load each of its pages again. */
export function trimClosedList(event: QueryCacheNotifyEvent): void {
  if (event.type !== "observerRemoved" || !onlineManager.isOnline()) return
  const { data } = event.query.state
  if (event.query.getObserversCount() > 0 || !hasSeveralPages(data)) return
  event.query.setState({
    data: {
      pages: data.pages.slice(0, 1),
      pageParams: data.pageParams.slice(0, 1),
    },
  })
}

export function hasSeveralPages(data: unknown): data is PagedData {
  const pages = (data as Partial<PagedData> | undefined)?.pages
  return pages !== undefined && pages.length > 1
}

/** Loads at least as many rows as `oldPages` can hold, in pages of the same size. */
async function reloadPages(
  api: ApiClient,
  queryKey: QueryKey,
  oldPages: readonly Page<unknown>[]
): Promise<Page<unknown>[]> {
  const rowsPerPage = Math.max(
    1,
    ...oldPages.map((page) => page.results.length)
  )
  const pages: Page<unknown>[] = []
  let cursor: string | undefined
  do {
    const missingRowCount = (oldPages.length - pages.length) * rowsPerPage
    const pageSize = Math.min(missingRowCount, MAX_PAGE_SIZE)
    const response = await fetchPage(api, queryKey, { cursor, pageSize })
    pages.push(...splitPage(response, rowsPerPage))
    cursor = getNextCursor(response)
  } while (cursor && pages.length < oldPages.length)
  return pages
}

/** Each part has the `next` of `page`, since only a list's last one is followed. */
function splitPage(page: Page<unknown>, rowCount: number): Page<unknown>[] {
  const length = Math.max(1, Math.ceil(page.results.length / rowCount))
  return Array.from({ length }, (_, index) => ({
    ...page,
    results: page.results.slice(index * rowCount, (index + 1) * rowCount),
  }))
}
