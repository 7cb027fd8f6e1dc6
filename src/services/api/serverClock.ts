import { addMilliseconds } from "date-fns/addMilliseconds"

/** A smaller difference is ignored, since the Date header is only approximate. */
const MIN_OFFSET_MS = 60_000

/** The server's clock minus the phone's, or undefined before the first response. */
let clockOffsetMs: number | undefined

/** Measures the offset from `response`, whose request left at `sentAtMs`. */
export function recordServerTime(response: Response, sentAtMs: number): void {
  const serverTimeMs = Date.parse(response.headers.get("Date") ?? "")
  // A slow or suspended request is no offset: any time until now is possible.
  const phoneTimeMs = Math.min(Math.max(serverTimeMs, sentAtMs), Date.now())
  const offsetMs = serverTimeMs - phoneTimeMs
  clockOffsetMs = Math.abs(offsetMs) >= MIN_OFFSET_MS ? offsetMs : 0
}

export function hasServerTime(): boolean {
  return clockOffsetMs !== undefined
}

/** Returns `phoneTime` as the server's clock would have read it. */
export function convertToServerTime(phoneTime: string): string {
  return addMilliseconds(phoneTime, clockOffsetMs ?? 0).toISOString()
}
