import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import { useDisclosure } from "hooks/useDisclosure"
import { useState } from "react"

type ItemSheet<Item> = {
  /** Set from `open` until the sheet is dismissed. Render the sheet while it is set. */
  item: Item | undefined
  open: (item: Item) => void
  sheetProps: Required<SheetVisibilityProps>
}

/** Shares one sheet among a list's rows, so it stays mounted when its row is removed. */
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
