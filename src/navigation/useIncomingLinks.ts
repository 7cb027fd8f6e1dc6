import { useEffect, useEffectEvent, useRef } from "react"
import {
  openTarget,
  resolveLink,
} from "screens/notifications/notificationTarget"
import { useRuntime } from "services/runtime/useRuntime"
import { containerRef } from "./containerRef"
import type { LinkTarget } from "./links"

type IncomingLinks = {
  /** Call it whenever the navigator has become ready. */
  openPendingLink: () => void
  signOutAndOpenInvite: () => void
}

/**
 * Opens incoming links, and defers one that needs a session until sign-in.
 * An invite that arrives during a session calls `onInviteWhileSignedIn` instead.
 */
export function useIncomingLinks(
  onInviteWhileSignedIn: () => void
): IncomingLinks {
  const { device, session } = useRuntime()
  const pendingTargetRef = useRef<LinkTarget | null>(null)
  const inviteTargetRef = useRef<LinkTarget | null>(null)

  function openPendingLink(): void {
    const target = pendingTargetRef.current
    if (!target || !containerRef.isReady()) return
    if (containerRef.getRootState()?.routeNames.includes(target.name)) {
      pendingTargetRef.current = null
      openTarget(target)
    }
  }

  function signOutAndOpenInvite(): void {
    pendingTargetRef.current = inviteTargetRef.current
    session.signOut()
  }

  const handleUrl = useEffectEvent((url: string | null) => {
    if (url === null) return
    const target = resolveLink(url)
    if (target?.name === "JoinByInvite" && session.user) {
      inviteTargetRef.current = target
      onInviteWhileSignedIn()
    } else {
      pendingTargetRef.current = target
      openPendingLink()
    }
  })

  useEffect(() => {
    device.links.getInitialUrl().then((url) => handleUrl(url))
    return device.links.onUrl((url) => handleUrl(url))
  }, [device])

  return { openPendingLink, signOutAndOpenInvite }
}
