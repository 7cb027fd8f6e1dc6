import type { CacheRuntime, Runtime } from "services/runtime/runtime"
import { readData } from "./client"
import { ApiError, isEditConflict, NetworkError } from "./errors"
import { batchRefreshes, invalidateAfter } from "./invalidation"
import { getQueryKey } from "./queryKeys"
import type {
  QueryPath,
  QueryRequest,
  QueryResponse,
  WriteRequest,
  WriteResponse,
  WriteRoute,
} from "./types"

export type WriteRuntime = CacheRuntime & Pick<Runtime, "publicApi">

export type SendWrite<Route extends WriteRoute> = (
  request: WriteRequest<Route>
) => Promise<WriteResponse<Route>>

export type InvalidationOptions = {
  /** "settled" is for a write that can conflict with another, "never" for a dry run. */
  invalidatesOn?: "success" | "settled" | "never"
}

type QueryPathReturning<Response> = {
  [Path in QueryPath]: Response extends QueryResponse<Path> ? Path : never
}[QueryPath]

/** Writes that return the response of a query with the same path parameters. */
const RESPONSE_PATH_BY_WRITE: {
  [Route in WriteRoute]?: QueryPathReturning<WriteResponse<Route>>
} = {
  "PATCH /equipment/{equipmentId}": "/equipment/{equipmentId}",
  "PATCH /locations/{locationId}": "/locations/{locationId}",
  "POST /locations/{locationId}/external-services":
    "/locations/{locationId}/inspection-record",
  "PUT /locations/{locationId}/kitchen-profile":
    "/locations/{locationId}/kitchen-profile",
  "POST /me/notification-settings": "/me/notification-settings",
  "PATCH /organisation": "/organisation",
  "PATCH /organisation/ledger-accounts": "/organisation/ledger-accounts",
  "PATCH /plans/{planId}": "/plans/{planId}",
  "PATCH /vendors/{vendorId}": "/vendors/{vendorId}",
}

/** Whether an earlier request with the same `clientId` and other content succeeded. */
export function isClientIdConflict(error: unknown): boolean {
  return error instanceof ApiError && error.code === "client_id_conflict"
}

/** Sends `request` to `route`, and caches a response that a query also returns. */
async function sendWrite<Route extends WriteRoute>(
  { api, publicApi, queryClient }: WriteRuntime,
  route: Route,
  request: WriteRequest<Route>
): Promise<WriteResponse<Route>> {
  const [method, path] = route.split(" ")
  const client = path?.startsWith("/auth/") ? publicApi : api
  // The client's argument types only resolve for a literal method and path.
  const response = await readData<WriteResponse<Route>>(
    client.request(method as never, path as never, request as never)
  )
  const responsePath: QueryPath | undefined = RESPONSE_PATH_BY_WRITE[route]
  if (responsePath) {
    const params = request.params as QueryRequest<QueryPath>["params"]
    queryClient.setQueryData<unknown>(
      getQueryKey(responsePath, params),
      response
    )
  }
  return response
}

/**
 * Calls `write` with the function that sends a request to `route`, and then
 * invalidates what `route` makes stale: once, however many requests were sent.
 */
export async function runWrite<Route extends WriteRoute, Result>(
  runtime: WriteRuntime,
  route: Route,
  write: (send: SendWrite<Route>) => Promise<Result>,
  { invalidatesOn = "success" }: InvalidationOptions = {}
): Promise<Result> {
  try {
    const result = await batchRefreshes(runtime, route, () =>
      write((request) => sendWrite(runtime, route, request))
    )
    if (invalidatesOn !== "never") invalidateAfter(runtime, route)
    return result
  } catch (error) {
    const mayHaveWritten =
      error instanceof NetworkError || isClientIdConflict(error)
    if (
      mayHaveWritten ? invalidatesOn !== "never" : invalidatesOn === "settled"
    ) {
      invalidateAfter(runtime, route)
    }
    const responsePath: QueryPath | undefined = RESPONSE_PATH_BY_WRITE[route]
    if (mayHaveWritten && responsePath) {
      const queryKey = getQueryKey(responsePath)
      runtime.queryClient.invalidateQueries({ queryKey })
    }
    if (isEditConflict(error)) {
      // Awaited, so that the screen has the new values when it gets `error`.
      await runtime.queryClient.refetchQueries({ type: "active" })
    }
    throw error
  }
}
