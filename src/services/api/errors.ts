import i18n from "locales/i18n"
import type { FieldValues, Path, UseFormSetError } from "react-hook-form"
import { showToast } from "services/toast/toast"
import type { Schemas } from "./types"

/** An error response from the API. `message` is localized for display. */
export class ApiError extends Error {
  readonly status: number
  readonly code: string
  readonly fields: Record<string, string>
  readonly existingId?: string
  /** From the Retry-After header, or 0 without one. */
  readonly retryAfterMs: number

  constructor(status: number, body: Schemas["Error"], retryAfterMs = 0) {
    super(body.message)
    this.status = status
    this.code = body.code
    this.fields = body.fields ?? {}
    this.existingId = body.existingId
    this.retryAfterMs = retryAfterMs
  }
}

/** No response was received, so the outcome of a write is unknown. */
export class NetworkError extends Error {}

export class TimeoutError extends NetworkError {}

/** The user cancelled a transfer. `message` is localized for display. */
export class CancelledError extends Error {
  constructor() {
    super(i18n.t("messaging:transfer.cancelled"))
  }
}

/** The session ended while the request was in flight. */
export class SessionEndedError extends Error {}

/** Returns whether a write's `expectedValues` differed from the server's. */
export function isEditConflict(error: unknown): boolean {
  return error instanceof ApiError && error.code === "edit_conflict"
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return error.message
  if (error instanceof CancelledError) return error.message
  if (error instanceof TimeoutError) return i18n.t("errors:timeout")
  if (error instanceof NetworkError) return i18n.t("errors:network")
  if (error instanceof SessionEndedError) return i18n.t("errors:sessionEnded")
  return i18n.t("errors:unexpected")
}

export function showErrorToast(error: unknown): void {
  const tone = error instanceof CancelledError ? undefined : "error"
  showToast({ message: getErrorMessage(error), tone })
}

/**
 * Passes the field errors of `error` to `setError`, and returns whether there
 * were any. `prefix`, such as "location.", selects the fields of one nested
 * object.
 */
export function applyFieldErrors<Values extends FieldValues>(
  error: unknown,
  setError: UseFormSetError<Values>,
  prefix = ""
): boolean {
  if (!(error instanceof ApiError)) return false
  const entries = Object.entries(error.fields).filter(([path]) =>
    path.startsWith(prefix)
  )
  for (const [path, message] of entries) {
    // One input holds a whole list of values, such as postcodes.
    const name = path.slice(prefix.length).replace(/\.\d+$/, "")
    setError(name as Path<Values>, { type: "server", message })
  }
  return entries.length > 0
}
