import type { QueryKey } from "@tanstack/react-query"
import type { QueryPath, QueryRequest } from "./types"

/**
 * Returns the key that openapi-react-query gives a query, for code that reads
 * or patches the cache. Without `params`, it matches every query of `path`.
 */
export function getQueryKey<Path extends QueryPath>(
  path: Path,
  params?: QueryRequest<Path>["params"]
): QueryKey {
  return params ? ["get", path, { params }] : ["get", path]
}

export function getQueryPath(queryKey: QueryKey): QueryPath {
  return queryKey[1] as QueryPath
}

export function getQueryRequest<Path extends QueryPath>(
  queryKey: QueryKey
): QueryRequest<Path> | undefined {
  return queryKey[2] as QueryRequest<Path> | undefined
}
