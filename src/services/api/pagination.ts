import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query"
import type { CacheRuntime } from "services/runtime/runtime"
import { useRuntime } from "services/runtime/useRuntime"
import { type ApiClient, NOT_MODIFIED_STATUS, readData } from "./client"
import {
  joinPages,
  shareListStructure,
  splitPages,
  type TaggedPage,
} from "./pageValidators"
import { getQueryKey, getQueryPath, getQueryRequest } from "./queryKeys"
import type {
  OptionsArgument,
  QueryPath,
  QueryRequest,
  QueryResponse,
} from "./types"
import type { ApiQueryOptions, CacheScopeOption } from "./useApiQuery"
import { useVisibilityMeta } from "./visibility"

export const MAX_PAGE_SIZE = 200

export type Page<Item> = {
  results: Item[]
  next: string | null
}

export type ListPath = {
  [Path in QueryPath]: QueryResponse<Path> extends Page<unknown> ? Path : never
}[QueryPath]

export type ListRow<Path extends ListPath> =
  QueryResponse<Path> extends Page<infer Row> ? Row : never

/** An infinite query whose `data` is the rows of all loaded pages. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>

type PagedQueryOptions<Response, Data> = {
  enabled?: boolean
  staleTime?: number
  refetchOnReconnect?: boolean
  refetchOnWindowFocus?: boolean
  structuralSharing?: boolean
  select?(data: InfiniteData<Response>): Data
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

/** Fetches one page of the list that `queryKey` identifies. */
export function fetchPage(
  api: ApiClient,
  queryKey: QueryKey,
  paging: { cursor?: string | null; pageSize?: number }
): Promise<Page<unknown>> {
  const params = getQueryRequest<ListPath>(queryKey)?.params
  const query = { ...params?.query, ...paging }
  // The client's argument types only resolve for a literal path.
  return readData<Page<unknown>>(
    api.GET(
      getQueryPath(queryKey) as never,
      { params: { ...params, query } } as never
    )
  )
}

/** Loads the list at `path` one page at a time. */
export function usePagedQuery<Path extends ListPath, Data = ListRow<Path>[]>(
  path: Path,
  ...[options]: OptionsArgument<
    QueryRequest<Path>,
    PagedQueryOptions<QueryResponse<Path>, Data>
  >
): UseInfiniteQueryResult<NoInfer<Data>> {
  const { api } = useRuntime()
  const queryKey = getQueryKey(path, options?.params)
  const queryOptions = {
    queryKey,
    // A query that reads the abort signal discards its response on unmount.
    queryFn: ({ pageParam }: { pageParam: string | null }) =>
      fetchPage(api, queryKey, { cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: getNextCursor,
    placeholderData: options?.keepsPreviousRows ? keepPreviousData : undefined,
    select: flattenPages,
    meta: useVisibilityMeta(),
    ...options,
  }
  // The library's argument types only resolve for a literal path.
  return useInfiniteQuery<Page<unknown>, Error, Data>(queryOptions as never)
}

/** Returns the key and the function of `useAllPagesQuery`, as for `prefetchQuery`. */
export function getAllPagesQueryOptions<Path extends ListPath>(
  { api, queryClient }: CacheRuntime,
  path: Path,
  { params, cacheScope }: Partial<QueryRequest<Path>> & CacheScopeOption = {}
): {
  queryKey: QueryKey
  queryFn(): Promise<ListRow<Path>[]>
  structuralSharing: typeof shareListStructure
} {
  // The suffix separates it from a paged query, whose data has another shape.
  const queryKey = [
    ...getQueryKey(path, params),
    { hasAllPages: true, ...cacheScope },
  ]
  return {
    queryKey,
    queryFn: () =>
      fetchAllPages(api, path, params, queryClient.getQueryData(queryKey)),
    structuralSharing: shareListStructure,
  }
}

/** Loads the whole list at `path`, for data that must be searchable offline. */
export function useAllPagesQuery<Path extends ListPath, Data = ListRow<Path>[]>(
  path: Path,
  ...[options]: OptionsArgument<
    QueryRequest<Path>,
    ApiQueryOptions<ListRow<Path>[], Data>
  >
): UseQueryResult<NoInfer<Data>> {
  const runtime = useRuntime()
  const request = options as Partial<QueryRequest<Path>> | undefined
  return useQuery({
    meta: useVisibilityMeta(),
    ...options,
    ...getAllPagesQueryOptions(runtime, path, request),
  })
}

/** Reuses each page of `cachedRows` that the server reports as unchanged. */
export async function fetchAllPages<Path extends ListPath>(
  api: ApiClient,
  path: Path,
  params?: QueryRequest<Path>["params"],
  cachedRows?: ListRow<Path>[]
): Promise<ListRow<Path>[]> {
  const cachedPages = splitPages(cachedRows)
  const pages: TaggedPage<ListRow<Path>>[] = []
  let cursor: string | undefined
  do {
    const query = { ...params?.query, cursor, pageSize: MAX_PAGE_SIZE }
    const cachedPage = cachedPages[pages.length]
    const page = await fetchConditionalPage(
      api,
      path,
      { ...params, query },
      cachedPage
    )
    pages.push(page)
    cursor = getNextCursor(page)
  } while (cursor)
  return joinPages(pages)
}

async function fetchConditionalPage<Row>(
  api: ApiClient,
  path: ListPath,
  params: object,
  cachedPage?: TaggedPage<Row>
): Promise<TaggedPage<Row>> {
  const headers = { "If-None-Match": cachedPage?.etag }
  const { data, response }: { data?: unknown; response: Response } =
    await api.GET(path as never, { params, headers } as never)
  return cachedPage && response.status === NOT_MODIFIED_STATUS
    ? cachedPage
    : { ...(data as Page<Row>), etag: response.headers.get("ETag") }
}
