import { focusManager } from "@tanstack/react-query"
import { useEffect, useState } from "react"

/** The current time, updated every `intervalMs`, for countdowns and ages. */
export function useNow(intervalMs = 30_000): Date {
  const [now, setNow] = useState(() => new Date())

  useEffect(() => {
    const updateNow = () => setNow(new Date())
    const interval = setInterval(updateNow, intervalMs)
    // Timers stop in the background, and the app may return on another day.
    const unsubscribe = focusManager.subscribe(updateNow)
    return () => {
      clearInterval(interval)
      unsubscribe()
    }
  }, [intervalMs])

  return now
}
