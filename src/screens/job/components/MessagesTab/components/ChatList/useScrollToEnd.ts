import type { FlashListRef } from "@shopify/flash-list"
import { type RefObject, useEffect, useRef } from "react"
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
} from "react-native"
import type { ChatRow } from "../../chatRows"

const END_THRESHOLD = 100

type ScrollProps = {
  ref: RefObject<FlashListRef<ChatRow> | null>
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void
  onLayout(event: LayoutChangeEvent): void
}

/**
 * Scrolls to the end when `lastQueuedId` changes, and stays there when the
 * keyboard or the composer shrinks the list. FlashList itself scrolls only for
 * new rows.
 */
export function useScrollToEnd(lastQueuedId: string | undefined): ScrollProps {
  const ref = useRef<FlashListRef<ChatRow>>(null)
  const isAtEndRef = useRef(true)
  // A scroll event can report a new height before the layout event does.
  const heightRef = useRef<number>(null)

  useEffect(() => {
    if (lastQueuedId) ref.current?.scrollToEnd()
  }, [lastQueuedId])

  return {
    ref,
    onScroll({
      nativeEvent: { contentOffset, contentSize, layoutMeasurement },
    }) {
      const height = heightRef.current ?? layoutMeasurement.height
      const visibleEnd = contentOffset.y + height
      isAtEndRef.current = contentSize.height - visibleEnd < END_THRESHOLD
    },
    onLayout({ nativeEvent }) {
      heightRef.current = nativeEvent.layout.height
      if (isAtEndRef.current) ref.current?.scrollToEnd({ animated: false })
    },
  }
}
