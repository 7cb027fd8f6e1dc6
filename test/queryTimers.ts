// TanStack Query can't cancel the delay before a retry, so it outlives a stopped app.
import { timeoutManager } from "@tanstack/react-query"

const timeouts = new Set<ReturnType<typeof setTimeout>>()

timeoutManager.setTimeoutProvider<ReturnType<typeof setTimeout>>({
  setTimeout(callback, delay) {
    const timeout = setTimeout(callback, delay)
    timeouts.add(timeout)
    return timeout
  },
  clearTimeout: (timeout) => clearTimeout(timeout),
  setInterval: (callback, delay) => setInterval(callback, delay),
  clearInterval: (interval) => clearInterval(interval),
})

export function clearQueryTimeouts(): void {
  timeouts.forEach((timeout) => clearTimeout(timeout))
  timeouts.clear()
}
