import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import { useRef } from "react"
import { useDisclosure } from "./useDisclosure"

type Confirmation = {
  open: () => void
  /** Everything that a ConfirmSheet needs but its text. */
  sheetProps: Required<SheetVisibilityProps> & { onConfirm: () => void }
}

/** Calls `onConfirmed` once the sheet has left the screen, so it may unmount it. */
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
