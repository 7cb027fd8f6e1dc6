import type { QueryClient, QueryKey } from "@tanstack/react-query"
import type { ApiPath } from "./types"

/**
 * A query's key is its API path followed by its parameters, so the path alone
 * matches every query of that route.
 */
export function getQueryKey(path: ApiPath, params?: object): QueryKey {
  return params ? [path, params] : [path]
}

/** Marks the queries of `paths` stale, and refetches those that are mounted. */
export function invalidatePaths(
  queryClient: QueryClient,
  paths: readonly ApiPath[]
): void {
  for (const path of paths) {
    queryClient.invalidateQueries({ queryKey: getQueryKey(path) })
  }
}
