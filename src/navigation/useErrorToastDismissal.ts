import { useRef } from "react"
import { dismissErrorToast } from "services/toast/toast"
import { containerRef } from "./containerRef"

/** Returns a navigation state listener that dismisses an error toast when the screen changes. */
export function useErrorToastDismissal(): () => void {
  const lastRouteKey = useRef<string>(undefined)

  return () => {
    const routeKey = containerRef.getCurrentRoute()?.key
    if (routeKey !== lastRouteKey.current) dismissErrorToast()
    lastRouteKey.current = routeKey
  }
}
