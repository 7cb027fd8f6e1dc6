import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query"
import type { CacheRuntime } from "services/runtime/runtime"
import { useRuntime } from "services/runtime/useRuntime"
import { type ApiClient, readData } from "./client"
import { getQueryKey } from "./queryKeys"
import type {
  OptionsArgument,
  QueryPath,
  QueryRequest,
  QueryResponse,
} from "./types"
import type { ApiQueryOptions, CacheScopeOption } from "./useApiQuery"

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

function getNextCursor(page: Page<unknown>): string | undefined {
  const cursor = page.next?.match(/[?&]cursor=([^&]+)/)?.[1]
  return cursor && decodeURIComponent(cursor)
}

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.results)
}

/** Loads the list at `path` one page at a time. */
export function usePagedQuery<Path extends ListPath, Data = ListRow<Path>[]>(
  path: Path,
  ...[options]: OptionsArgument<
    QueryRequest<Path>,
    PagedQueryOptions<QueryResponse<Path>, Data>
  >
): UseInfiniteQueryResult<NoInfer<Data>> {
  const { useInfiniteQuery } = useRuntime().queryApi
  const request = options?.params && { params: options.params }
  const queryOptions = {
    initialPageParam: null,
    getNextPageParam: getNextCursor,
    placeholderData: options?.keepsPreviousRows ? keepPreviousData : undefined,
    select: flattenPages,
    ...options,
  }
  // The library's argument types only resolve for a literal path.
  return useInfiniteQuery(
    "get",
    path as never,
    request as never,
    queryOptions as never
  )
}

/** Returns the key and the function of `useAllPagesQuery`, as for `prefetchQuery`. */
export function getAllPagesQueryOptions<Path extends ListPath>(
  { api }: CacheRuntime,
  path: Path,
  { params, cacheScope }: Partial<QueryRequest<Path>> & CacheScopeOption = {}
): { queryKey: QueryKey; queryFn(): Promise<ListRow<Path>[]> } {
  return {
    // The suffix separates it from a paged query, whose data has another shape.
    queryKey: [
      ...getQueryKey(path, params),
      { hasAllPages: true, ...cacheScope },
    ],
    queryFn: () => fetchAllPages(api, path, params),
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
    ...options,
    ...getAllPagesQueryOptions(runtime, path, request),
  })
}

export async function fetchAllPages<Path extends ListPath>(
  api: ApiClient,
  path: Path,
  params?: QueryRequest<Path>["params"]
): Promise<ListRow<Path>[]> {
  const rows: ListRow<Path>[] = []
  let cursor: string | undefined
  do {
    const query = { ...params?.query, cursor, pageSize: MAX_PAGE_SIZE }
    const page = await readData<Page<ListRow<Path>>>(
      api.GET(path as never, { params: { ...params, query } } as never)
    )
    rows.push(...page.results)
    cursor = getNextCursor(page)
  } while (cursor)
  return rows
}
