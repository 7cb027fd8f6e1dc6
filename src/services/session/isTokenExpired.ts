import { convertToServerTime } from "services/api/serverClock"

// Hermes has this global, and React Native's types lack it.
declare function atob(base64: string): string

/** Covers the time in transit, and a clock offset too small to be measured. */
const EXPIRY_MARGIN_MS = 60_000

/** Returns whether the JWT `token` has expired by the server's clock, or is malformed. */
export function isTokenExpired(token: string): boolean {
  const serverTimeMs = Date.parse(convertToServerTime(new Date().toISOString()))
  const [, payload = ""] = token.split(".")
  try {
    const claims = JSON.parse(
      atob(payload.replace(/-/g, "+").replace(/_/g, "/"))
    )
    return claims.exp * 1000 < serverTimeMs + EXPIRY_MARGIN_MS
  } catch {
    return true
  }
}
