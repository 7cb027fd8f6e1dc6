import { useRef } from "react"

/**
 * Ignores presses until `onPress` has settled and the next frame has started.
 * Two taps can arrive before the render that disables the control.
 */
export function useSinglePress(onPress: () => unknown): () => Promise<void> {
  const isLocked = useRef(false)

  return async function handlePress() {
    if (isLocked.current) {
      return
    }
    isLocked.current = true
    try {
      await onPress()
    } finally {
      requestAnimationFrame(() => {
        isLocked.current = false
      })
    }
  }
}
