import createClient, { type Client, type Middleware } from "openapi-fetch"
import type { OpenapiQueryClient } from "openapi-react-query"
import { ApiError, NetworkError } from "./errors"
import type { paths } from "./schema"

export type ApiClient = Client<paths>

export type QueryApi = OpenapiQueryClient<paths>

export const NOT_MODIFIED_STATUS = 304

const errorMiddleware: Middleware = {
  async onResponse({ response }) {
    if (response.ok || response.status === NOT_MODIFIED_STATUS) return
    const body = await response.json().catch(() => undefined)
    const retryAfterSeconds = Number(response.headers.get("Retry-After")) || 0
    throw body?.code
      ? new ApiError(response.status, body, retryAfterSeconds * 1000)
      : new NetworkError(`Status ${response.status} without an API error body`)
  },
}

/** Creates a client whose calls reject on an error status. */
export function createApiClient(
  baseUrl: string,
  send: (request: Request) => Promise<Response>
): ApiClient {
  const client = createClient<paths>({ baseUrl, fetch: send })
  client.use(errorMiddleware)
  return client
}

/** Resolves to the response body of `call`, as in `readData(api.GET("/me"))`. */
export async function readData<Data>(
  call: Promise<{ data?: Data }>
): Promise<Data> {
  return (await call).data as Data
}
