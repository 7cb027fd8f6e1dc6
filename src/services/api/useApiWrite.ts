import type { UseMutationResult } from "@tanstack/react-query"
import { useRuntime } from "services/runtime/useRuntime"
import type {
  OptionsArgument,
  WriteBody,
  WriteParams,
  WriteRequest,
  WriteResponse,
  WriteRoute,
} from "./types"
import { type ApiMutationOptions, useApiMutation } from "./useApiMutation"
import { useClientId } from "./useClientId"
import { type InvalidationOptions, runWrite, type SendWrite } from "./writes"

export type ApiWrite<Route extends WriteRoute> = UseMutationResult<
  WriteResponse<Route>,
  Error,
  WriteBody<Route>
>

export type RetryOptions = {
  /** After this value changes, a request is a new write and not a retry. */
  retryScope?: string
}

export type WriteOptions<Data, Variables = unknown> = InvalidationOptions &
  RetryOptions &
  Omit<ApiMutationOptions<Data, Variables>, "mutationFn">

type CustomWriteOptions<
  Route extends WriteRoute,
  Data,
  Variables,
> = WriteOptions<NoInfer<Data>, NoInfer<Variables>> & {
  write(send: SendWrite<Route>, variables: Variables): Promise<Data>
}

/**
 * A mutation whose variables are the body of `route`, as in
 * `useApiWrite("PATCH /plans/{planId}", { params }).mutate({ active: false })`.
 */
export function useApiWrite<Route extends WriteRoute>(
  route: Route,
  ...[options]: OptionsArgument<
    WriteParams<Route>,
    WriteOptions<WriteResponse<Route>, WriteBody<Route>>
  >
): ApiWrite<Route> {
  return useCustomWrite(route, {
    ...options,
    write: (send, body: WriteBody<Route>) =>
      send({ params: options?.params, body } as unknown as WriteRequest<Route>),
  })
}

/** A mutation whose `write` builds the request, as when it uploads files first. */
export function useCustomWrite<
  Route extends WriteRoute,
  Data,
  Variables = void,
>(
  route: Route,
  { write, ...options }: CustomWriteOptions<Route, Data, Variables>
): UseMutationResult<Data, Error, Variables> {
  const runtime = useRuntime()
  const addClientId = useClientId(options.retryScope)
  // The other methods, and dry runs, are idempotent without one.
  const needsClientId =
    route.startsWith("POST ") && options.invalidatesOn !== "never"
  return useApiMutation({
    ...options,
    mutationFn: (variables: Variables) =>
      runWrite(
        runtime,
        route,
        (send) => write(needsClientId ? addClientId(send) : send, variables),
        options
      ),
  })
}
