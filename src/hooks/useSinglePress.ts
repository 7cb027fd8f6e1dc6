import { useRef, useState } from "react"

type SinglePress = {
  handlePress: () => Promise<void>
  /** True while `onPress` takes longer than a frame. The control must show it. */
  isPending: boolean
}

/**
 * Runs one `onPress` at a time, until it has settled and the next frame has
 * started. Two taps can arrive before the render that disables the control.
 */
export function useSinglePress(onPress: () => unknown): SinglePress {
  const isLockedRef = useRef(false)
  const [isPending, setIsPending] = useState(false)

  async function handlePress() {
    if (isLockedRef.current) return
    isLockedRef.current = true
    const pendingFrame = requestAnimationFrame(() => setIsPending(true))
    try {
      await onPress()
    } finally {
      cancelAnimationFrame(pendingFrame)
      requestAnimationFrame(() => {
        isLockedRef.current = false
        setIsPending(false)
      })
    }
  }

  return { handlePress, isPending }
}
