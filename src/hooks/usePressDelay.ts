import { useEffect, useId, useState } from "react"
import { createEmitter } from "utils/createEmitter"

const PRESS_DELAY_MS = 1000

type PressDelay = {
  isDelayed: boolean
  recordPress: () => void
}

const delayRequests = createEmitter()
let lastPressedButtonId: string | undefined

/** Call it when a pressed control disappears, since another may take its position. */
export function delayIrreversibleButtons(): void {
  delayRequests.emit()
}

/**
 * Keeps a tap that was meant for something else from taking an irreversible action.
 * `isDelayed` is true for PRESS_DELAY_MS after the button mounts, after `actionKey`
 * changes, and after the last pressed button unmounts. A button with no `actionKey`
 * is never delayed.
 */
export function usePressDelay(actionKey: string | undefined): PressDelay {
  const buttonId = useId()
  const [enabledKey, setEnabledKey] = useState<string>()

  useEffect(() => {
    if (actionKey === undefined) return setEnabledKey(undefined)
    let timeout: ReturnType<typeof setTimeout>

    function restartDelay() {
      clearTimeout(timeout)
      setEnabledKey(undefined)
      timeout = setTimeout(() => setEnabledKey(actionKey), PRESS_DELAY_MS)
    }

    restartDelay()
    const unsubscribe = delayRequests.subscribe(restartDelay)
    return () => {
      unsubscribe()
      clearTimeout(timeout)
    }
  }, [actionKey])

  useEffect(
    () => () => {
      if (lastPressedButtonId === buttonId) delayIrreversibleButtons()
    },
    [buttonId]
  )

  return {
    isDelayed: actionKey !== undefined && actionKey !== enabledKey,
    recordPress() {
      lastPressedButtonId = buttonId
    },
  }
}
