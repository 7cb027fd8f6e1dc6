import { isGatewayMissing } from "./cards"
import { ApiError, NetworkError } from "./errors"

export function isDecline(error: Error | null): boolean {
  return error instanceof ApiError && error.status === 402
}

/** Returns true if the card may have been charged despite `error`. */
export function isOutcomeUnknown(error: Error | null): boolean {
  if (error instanceof ApiError) {
    return error.status >= 500 && !isGatewayMissing(error)
  }
  return error instanceof NetworkError
}
