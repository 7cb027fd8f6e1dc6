import { useCallback, useSyncExternalStore } from "react"
import {
  type ArrivalEstimate,
  describeArrivalEstimate,
  isEstimateLate,
} from "utils/arrivalEstimate"

/** The clock is polled, because a timeout does not count the time that the phone sleeps. */
const POLL_INTERVAL_MS = 1000

/** Describes `expectedArrivalAt`, if there is one, and renders again when it passes. */
export function useArrivalEstimate(
  expectedArrivalAt: string | null | undefined,
  timeZone: string
): ArrivalEstimate | undefined {
  const subscribeToClock = useCallback(
    (onTick: () => void) => {
      if (!expectedArrivalAt) return () => {}
      const interval = setInterval(onTick, POLL_INTERVAL_MS)
      return () => clearInterval(interval)
    },
    [expectedArrivalAt]
  )
  useSyncExternalStore(
    subscribeToClock,
    () => expectedArrivalAt && isEstimateLate(expectedArrivalAt)
  )

  return expectedArrivalAt
    ? describeArrivalEstimate(expectedArrivalAt, timeZone)
    : undefined
}
