import { StackActions } from "@react-navigation/native"
import { useEffect, useRef } from "react"
import { useRuntime } from "services/runtime/useRuntime"
import { containerRef } from "./containerRef"

/** Returns a callback for `onReady` that opens SignIn once after a session expires. */
export function useSignInAfterExpiry(): () => void {
  const { session } = useRuntime()
  const hasExpiredRef = useRef(false)

  useEffect(
    () =>
      session.ends.subscribe(({ isSignOut }) => {
        hasExpiredRef.current = !isSignOut
      }),
    [session]
  )

  return () => {
    if (hasExpiredRef.current)
      containerRef.dispatch(StackActions.push("SignIn"))
    hasExpiredRef.current = false
  }
}
