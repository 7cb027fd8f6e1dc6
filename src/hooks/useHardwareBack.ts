import { useIsFocused } from "@react-navigation/native"
import { useEffect, useEffectEvent } from "react"
import { BackHandler, Platform } from "react-native"

/** Makes Android's back button call `onBack`, if given, instead of leaving the screen. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const isActive = useIsFocused() && onBack !== undefined
  const handleBack = useEffectEvent(() => {
    onBack?.()
    return true
  })

  useEffect(() => {
    if (!isActive || Platform.OS !== "android") return
    const subscription = BackHandler.addEventListener("hardwareBackPress", () =>
      handleBack()
    )
    return () => subscription.remove()
  }, [isActive])
}
