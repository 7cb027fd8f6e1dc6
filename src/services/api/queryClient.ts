import { QueryClient } from "@tanstack/react-query"
import { ApiError, NetworkError, TimeoutError } from "./errors"

const STALE_TIME_MS = 30_000

function isTransientError(error: Error): boolean {
  if (error instanceof ApiError) return error.status >= 500
  return error instanceof NetworkError && !(error instanceof TimeoutError)
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // The persister's size budget bounds the cache, not age: a phone can be
        // offline for any length of time.
        gcTime: Infinity,
        retry: (failureCount, error) =>
          failureCount === 0 && isTransientError(error),
      },
      // The default mode pauses a mutation offline and resumes it automatically.
      mutations: { networkMode: "always", gcTime: 0 },
    },
  })
}
