import { useMutation, type UseMutationResult } from "@tanstack/react-query"
import { useCallback, useRef } from "react"
import { showErrorToast } from "./errors"

export type MutationDisplayOptions = {
  /** Suppresses the error toast, for a sheet that shows `error` itself. */
  showsErrorInline?: boolean
}

export type ApiMutationOptions<Data, Variables> = MutationDisplayOptions & {
  mutationFn(variables: Variables): Promise<Data>
  onSuccess?(data: Data, variables: Variables): unknown
  onError?(error: Error, variables: Variables): unknown
}

/**
 * A mutation that is never queued or retried. `mutate` ignores a call while the
 * previous one runs, because two taps can arrive before `isPending` has
 * rendered.
 */
export function useApiMutation<Data, Variables = void>({
  mutationFn,
  showsErrorInline = false,
  onSuccess,
  onError,
}: ApiMutationOptions<Data, Variables>): UseMutationResult<
  Data,
  Error,
  Variables
> {
  const isRunningRef = useRef(false)
  const mutation = useMutation<Data, Error, Variables>({
    mutationFn: (variables) => mutationFn(variables),
    onSuccess,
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
