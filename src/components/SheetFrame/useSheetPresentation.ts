import type { TrueSheet } from "@lodev09/react-native-true-sheet"
import {
  type RefObject,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
} from "react"
import { Keyboard } from "react-native"
import type { SheetVisibilityProps } from "./SheetFrame"

type PresentationProps = {
  ref: RefObject<TrueSheet | null>
  onDidDismiss: () => void
}

/** Returns the props that keep an imperative TrueSheet in sync with `isOpen`. */
export function useSheetPresentation({
  isOpen,
  onClose,
  onDismissed,
}: SheetVisibilityProps): PresentationProps {
  const sheetRef = useRef<TrueSheet>(null)
  const phaseRef = useRef<"presented" | "dismissing" | "dismissed">("dismissed")

  function handleDidDismiss() {
    // iOS recycles native views, so the event can be an unmounted sheet's.
    if (phaseRef.current === "dismissed") return
    // A swipe or Android's back button dismisses the sheet natively.
    if (phaseRef.current === "presented") onClose()
    phaseRef.current = "dismissed"
    onDismissed?.()
  }

  // iOS rejects `present` from a screen that another screen covers.
  const handlePresentError = useEffectEvent(handleDidDismiss)

  useEffect(() => {
    const isPresented = phaseRef.current === "presented"
    if (isOpen === isPresented) return
    Keyboard.dismiss()
    if (isOpen) {
      phaseRef.current = "presented"
      sheetRef.current?.present().catch(() => handlePresentError())
    } else {
      phaseRef.current = "dismissing"
      sheetRef.current?.dismiss()
    }
  }, [isOpen])

  // iOS leaves an unmounted sheet on screen, where it blocks every touch. Only
  // a layout effect's cleanup runs while the native view is still attached.
  useLayoutEffect(() => {
    const sheet = sheetRef.current
    return () => {
      // The call rejects if the platform has already removed the sheet.
      if (phaseRef.current === "presented") sheet?.dismiss().catch(() => {})
    }
  }, [])

  return { ref: sheetRef, onDidDismiss: handleDidDismiss }
}
