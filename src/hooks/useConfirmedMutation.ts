import type { UseMutationResult } from "@tanstack/react-query"
import type ConfirmSheet from "components/ConfirmSheet/ConfirmSheet"
import type { ComponentProps } from "react"
import { useDisclosure } from "./useDisclosure"

type ConfirmedMutation = {
  open: () => void
  /** The props of `ConfirmSheet`, except for its text. */
  sheetProps: Omit<
    ComponentProps<typeof ConfirmSheet>,
    "title" | "confirmLabel"
  >
}

/**
 * Runs `mutation` from a `ConfirmSheet`, which stays open until it succeeds.
 * `onDone` is called after the dismissal, so it may navigate or open another
 * sheet.
 */
export function useConfirmedMutation<Data>(
  mutation: UseMutationResult<Data, Error, void>,
  onDone?: (data: Data) => void
): ConfirmedMutation {
  const sheet = useDisclosure()
  return {
    open: sheet.open,
    sheetProps: {
      isOpen: sheet.isOpen && !mutation.isSuccess,
      isOnlineOnly: true,
      isLoading: mutation.isPending,
      error: mutation.error,
      onConfirm: () => mutation.mutate(),
      onClose: sheet.close,
      onDismissed() {
        sheet.close()
        mutation.reset()
        if (mutation.isSuccess) onDone?.(mutation.data)
      },
    },
  }
}
