import createClient, { type Client } from "openapi-fetch"
import { ApiError, NetworkError } from "./errors"
import type { paths } from "./schema"
import type { Schemas } from "./types"

export type ApiClient = Client<paths>

export function createApiClient(
  baseUrl: string,
  send: (request: Request) => Promise<Response>
): ApiClient {
  return createClient<paths>({ baseUrl, fetch: send })
}

type ApiResult<Data> = {
  data?: Data
  error?: Schemas["Error"]
  response: Response
}

/** Resolves to the body of a call, as in `readData(api.GET("/me"))`, or throws. */
export async function readData<Data>(
  call: Promise<ApiResult<Data>>
): Promise<Data> {
  const { data, error, response } = await call
  if (response.ok) return data as Data
  if (error?.code) throw new ApiError(response.status, error)
  throw new NetworkError(`Status ${response.status} without an API error body`)
}
