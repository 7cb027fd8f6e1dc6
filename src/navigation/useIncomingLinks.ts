import { StackActions } from "@react-navigation/native"
import { useCallback, useEffect, useRef } from "react"
import { useDevice } from "services/runtime/useRuntime"
import { containerRef } from "./containerRef"
import { type LinkTarget, parseLink } from "./links"

/**
 * Opens incoming links. A link to a route that needs a session is deferred
 * until the returned callback reports that the signed-in navigator is ready.
 */
export function useIncomingLinks(): () => void {
  const { links } = useDevice()
  const pendingTargetRef = useRef<LinkTarget | null>(null)

  const openPendingLink = useCallback(() => {
    const target = pendingTargetRef.current
    if (!target || !containerRef.isReady()) return
    if (containerRef.getRootState()?.routeNames.includes(target.name)) {
      pendingTargetRef.current = null
      containerRef.dispatch(StackActions.push(target.name, target.params))
    }
  }, [])

  useEffect(() => {
    function handleUrl(url: string | null): void {
      if (url === null) return
      pendingTargetRef.current = parseLink(url)
      openPendingLink()
    }
    links.getInitialUrl().then(handleUrl)
    return links.onUrl(handleUrl)
  }, [links, openPendingLink])

  return openPendingLink
}
