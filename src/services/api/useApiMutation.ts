import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from "@tanstack/react-query"
import { useCallback, useRef } from "react"
import { showErrorToast } from "./errors"
import { invalidatePaths } from "./queryKeys"
import type { ApiPath } from "./types"

export type MutationDisplayOptions = {
  /** Suppresses the error toast, for a sheet that shows `error` itself. */
  showsErrorInline?: boolean
}

type ApiMutationOptions<Data, Variables> = MutationDisplayOptions & {
  mutationFn(variables: Variables): Promise<Data>
  /** The routes whose queries the write makes stale. */
  invalidates?: readonly ApiPath[]
  onSuccess?(data: Data, variables: Variables): unknown
  onError?(error: Error, variables: Variables): unknown
}

/**
 * A write that is sent once, now. `mutate` ignores a call while the previous
 * one runs, because two taps can land before `isPending` has rendered.
 */
export function useApiMutation<Data, Variables = void>({
  mutationFn,
  invalidates = [],
  showsErrorInline = false,
  onSuccess,
  onError,
}: ApiMutationOptions<Data, Variables>): UseMutationResult<
  Data,
  Error,
  Variables
> {
  const queryClient = useQueryClient()
  const isRunningRef = useRef(false)
  const mutation = useMutation<Data, Error, Variables>({
    mutationFn: (variables) => mutationFn(variables),
    onSuccess(data, variables) {
      invalidatePaths(queryClient, invalidates)
      return onSuccess?.(data, variables)
    },
    onError(error, variables) {
      if (!showsErrorInline) showErrorToast(error)
      return onError?.(error, variables)
    },
    onSettled() {
      isRunningRef.current = false
    },
  })

  const { mutate } = mutation
  const mutateOnce = useCallback<typeof mutate>(
    (...args) => {
      if (isRunningRef.current) return
      isRunningRef.current = true
      mutate(...args)
    },
    [mutate]
  )
  return { ...mutation, mutate: mutateOnce }
}
