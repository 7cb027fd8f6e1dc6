import createQueryApi from "openapi-react-query"
import { createApiClient, type QueryApi } from "services/api/client"
import { createQueryClient } from "services/api/queryClient"
import type { WriteRuntime } from "services/api/writes"

/** Creates the clients and the cache, with `getResponse` in place of a server. */
export function createStubbedRuntime(
  getResponse: () => Response
): WriteRuntime & { queryApi: QueryApi } {
  const api = createApiClient("https://api.test", async () => getResponse())
  return {
    api,
    publicApi: api,
    queryApi: createQueryApi(api),
    queryClient: createQueryClient(),
  }
}
