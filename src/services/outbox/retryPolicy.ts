import { ApiError, CancelledError, NetworkError } from "services/api/errors"

const RETRIED_STATUSES = [401, 408]
const MIN_BACKOFF_MS = 1_000
const MAX_BACKOFF_MS = 30_000

/** A permanent local failure. `message` is localized for display. */
export class UnsendableItemError extends Error {}

/** Returns true if the server will accept the same item later. */
export function isPostponement(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.status === 429 || error.code === "organisation_suspended")
  )
}

/** Returns true if `error` is permanent. Every other failure is retried. */
export function isRejection(error: Error): boolean {
  if (error instanceof ApiError) {
    const isRetried =
      error.status >= 500 || RETRIED_STATUSES.includes(error.status)
    return !isRetried && !isPostponement(error)
  }
  return error instanceof UnsendableItemError || error instanceof CancelledError
}

export function getRetryDelay(failureCount: number, error: Error): number {
  const backoffMs = Math.min(MIN_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS)
  return Math.max(backoffMs, error instanceof ApiError ? error.retryAfterMs : 0)
}

/** Throws if `resource` has no `id`, since a captive portal can return 200. */
export function requireId<Resource extends { id: string }>(
  resource: Resource | undefined
): Resource {
  if (!resource?.id) throw new NetworkError("The response body has no id")
  return resource
}
