import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import { useRef } from "react"
import { useDisclosure } from "./useDisclosure"

type Confirmation = {
  open: () => void
  /** The props of `ConfirmSheet`, except for its text. */
  sheetProps: Required<SheetVisibilityProps> & { onConfirm: () => void }
}

/** Calls `onConfirmed` after the sheet is dismissed, so it may unmount the sheet. */
export function useConfirmation(onConfirmed: () => void): Confirmation {
  const sheet = useDisclosure()
  const isConfirmedRef = useRef(false)

  return {
    open: sheet.open,
    sheetProps: {
      isOpen: sheet.isOpen,
      onClose: sheet.close,
      onConfirm() {
        isConfirmedRef.current = true
        sheet.close()
      },
      onDismissed() {
        if (isConfirmedRef.current) onConfirmed()
        isConfirmedRef.current = false
      },
    },
  }
}
