import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import { useDisclosure } from "hooks/useDisclosure"
import { useState } from "react"

type ItemSheet<Item> = {
  /** Set from `open` until the sheet has left the screen. Render the sheet while it is. */
  item: Item | undefined
  open: (item: Item) => void
  sheetProps: Required<SheetVisibilityProps>
}

/** One sheet for all the rows of a list, so that it outlives the row that it removes. */
export function useItemSheet<Item>(): ItemSheet<Item> {
  const sheet = useDisclosure()
  const [item, setItem] = useState<Item>()
  return {
    item,
    open(selectedItem) {
      setItem(selectedItem)
      sheet.open()
    },
    sheetProps: {
      isOpen: sheet.isOpen,
      onClose: sheet.close,
      onDismissed: () => setItem(undefined),
    },
  }
}
