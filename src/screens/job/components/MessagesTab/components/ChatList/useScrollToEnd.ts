import type { FlashListRef } from "@shopify/flash-list"
import { type RefObject, useEffect, useRef } from "react"
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native"
import type { ChatRow } from "../../chatRows"

const END_THRESHOLD = 100

type ScrollProps = {
  ref: RefObject<FlashListRef<ChatRow> | null>
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void
  onLayout(): void
}

/**
 * Scrolls to the end when `lastQueuedId` changes, and stays there when the
 * keyboard or the composer shrinks the list. FlashList itself scrolls only for
 * new rows.
 */
export function useScrollToEnd(lastQueuedId: string | undefined): ScrollProps {
  const ref = useRef<FlashListRef<ChatRow>>(null)
  const isAtEndRef = useRef(true)

  useEffect(() => {
    if (lastQueuedId) ref.current?.scrollToEnd()
  }, [lastQueuedId])

  return {
    ref,
    onScroll({
      nativeEvent: { contentOffset, contentSize, layoutMeasurement },
    }) {
      const visibleEnd = contentOffset.y + layoutMeasurement.height
      isAtEndRef.current = contentSize.height - visibleEnd < END_THRESHOLD
    },
    onLayout() {
      if (isAtEndRef.current) ref.current?.scrollToEnd({ animated: false })
    },
  }
}
