import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import { useState } from "react"
import { useDisclosure } from "./useDisclosure"

type CardFormSheet = {
  open: () => void
  sheetProps: Required<SheetVisibilityProps>
  parentSheetProps: Required<SheetVisibilityProps>
}

/** Alternates `parentSheet` and `CardFormSheet`: each opens after the other's `onDismissed`. */
export function useCardFormSheet(
  parentSheet: SheetVisibilityProps
): CardFormSheet {
  const sheet = useDisclosure()
  const [isAddingCard, setIsAddingCard] = useState(false)

  return {
    open: () => setIsAddingCard(true),
    sheetProps: {
      isOpen: sheet.isOpen,
      onClose: sheet.close,
      onDismissed() {
        setIsAddingCard(false)
        if (!parentSheet.isOpen) parentSheet.onDismissed?.()
      },
    },
    parentSheetProps: {
      isOpen: parentSheet.isOpen && !isAddingCard,
      onClose: parentSheet.onClose,
      onDismissed() {
        if (isAddingCard) sheet.open()
        else parentSheet.onDismissed?.()
      },
    },
  }
}
