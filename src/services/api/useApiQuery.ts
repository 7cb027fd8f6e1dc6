import {
  type QueryKey,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query"
import { useRuntime } from "services/runtime/useRuntime"
import type { QueryApi } from "./client"
import type {
  OptionsArgument,
  QueryPath,
  QueryRequest,
  QueryResponse,
} from "./types"
import { useVisibilityMeta } from "./visibility"

export type CacheScopeOption = {
  /** Values other than `params` that change the response. They extend the key. */
  cacheScope?: object
}

export type ApiQueryOptions<Response, Data> = CacheScopeOption &
  Omit<UseQueryOptions<Response, Error, Data>, "queryKey" | "queryFn">

/** Returns the key and the function of a query, as for `prefetchQuery`. */
export function getQueryOptions<Path extends QueryPath>(
  queryApi: QueryApi,
  path: Path,
  { params, cacheScope }: Partial<QueryRequest<Path>> & CacheScopeOption = {}
): { queryKey: QueryKey; queryFn(): Promise<QueryResponse<Path>> } {
  const request = params || cacheScope ? { params, cacheScope } : undefined
  // The library's argument types only resolve for a literal path.
  const { queryKey, queryFn } = queryApi.queryOptions(
    "get",
    path as never,
    request as never
  )
  return {
    queryKey,
    // A query that reads the abort signal discards its response on unmount.
    queryFn: async () => queryFn({ queryKey } as never),
  }
}

/** Loads and caches `GET path`, as in `useApiQuery("/home", { params })`. */
export function useApiQuery<Path extends QueryPath, Data = QueryResponse<Path>>(
  path: Path,
  ...[options]: OptionsArgument<
    QueryRequest<Path>,
    ApiQueryOptions<QueryResponse<Path>, Data>
  >
): UseQueryResult<NoInfer<Data>> {
  const { queryApi } = useRuntime()
  const request = options as Partial<QueryRequest<Path>> | undefined
  return useQuery({
    meta: useVisibilityMeta(),
    ...options,
    ...getQueryOptions(queryApi, path, request),
  })
}
