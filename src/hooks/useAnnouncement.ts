import { useEffect } from "react"
import { AccessibilityInfo } from "react-native"

/** Sends `message` to the screen reader. `role="alert"` is silent on phones. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message)
    }
  }, [message])
}
