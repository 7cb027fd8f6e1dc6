import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query"

export const MAX_PAGE_SIZE = 200

export type Page<Item> = {
  results: Item[]
  next: string | null
}

export type PageParams = {
  cursor?: string
  pageSize?: number
}

type FetchPage<Item> = (pageParams: PageParams) => Promise<Page<Item>>

/** An infinite query whose `data` is the rows of all loaded pages. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>

type PagedQueryOptions<Item> = {
  queryKey: QueryKey
  fetchPage: FetchPage<Item>
  enabled?: boolean
  staleTime?: number
  refetchOnReconnect?: boolean
  refetchOnWindowFocus?: boolean
  structuralSharing?: boolean
  /** Shows the previous key's rows while the new ones load, as for a search. */
  keepsPreviousRows?: boolean
}

export function getNextCursor(page: Page<unknown>): string | undefined {
  const cursor = page.next?.match(/[?&]cursor=([^&]+)/)?.[1]
  return cursor && decodeURIComponent(cursor)
}

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.results)
}

export function usePagedQuery<Item>({
  fetchPage,
  keepsPreviousRows,
  ...queryOptions
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  return useInfiniteQuery({
    ...queryOptions,
    queryFn: ({ pageParam }) => fetchPage({ cursor: pageParam ?? undefined }),
    initialPageParam: null as string | null,
    getNextPageParam: getNextCursor,
    placeholderData: keepsPreviousRows ? keepPreviousData : undefined,
    select: flattenPages<Item>,
  })
}

/** Loads a whole list, for data that must be searchable offline. */
export async function fetchAllPages<Item>(
  fetchPage: FetchPage<Item>
): Promise<Item[]> {
  const items: Item[] = []
  let cursor: string | undefined
  do {
    const page = await fetchPage({ cursor, pageSize: MAX_PAGE_SIZE })
    items.push(...page.results)
    cursor = getNextCursor(page)
  } while (cursor)
  return items
}
