import { QueryObserver, type QueryObserverOptions } from "@tanstack/react-query"
import createQueryApi from "openapi-react-query"
import { createCacheRuntime } from "services/api/cacheRuntime"
import { createApiClient, type QueryApi } from "services/api/client"
import { getQueryKey } from "services/api/queryKeys"
import type { QueryPath } from "services/api/types"
import type { WriteRuntime } from "services/api/writes"

/** Creates the clients and the cache, with `getResponse` in place of a server. */
export function createStubbedRuntime(
  getResponse: (request: Request) => Response
): WriteRuntime & { queryApi: QueryApi } {
  const api = createApiClient("https://api.test", async (request) =>
    getResponse(request)
  )
  return {
    ...createCacheRuntime(api),
    publicApi: api,
    queryApi: createQueryApi(api),
  }
}

/** Mounts a fresh query of `path`, and returns its mock query function. */
export function mountQuery(
  { queryClient }: WriteRuntime,
  path: QueryPath,
  options: Partial<QueryObserverOptions> = {}
): jest.Mock {
  const queryFn = jest.fn(async () => ({}))
  new QueryObserver(queryClient, {
    queryKey: getQueryKey(path),
    queryFn,
    initialData: {},
    staleTime: Infinity,
    ...options,
  }).subscribe(() => {})
  return queryFn
}
