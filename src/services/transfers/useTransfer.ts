import { useSyncExternalStore } from "react"
import { useRuntime } from "services/runtime/useRuntime"
import type { Transfer } from "./Transfers"

/** Returns the transfer of `messageClientId`, by default the newest one of no message. */
export function useTransfer(messageClientId?: string): Transfer | undefined {
  const { transfers } = useRuntime()
  return useSyncExternalStore(transfers.changes.subscribe, () =>
    transfers.items.find((item) => item.messageClientId === messageClientId)
  )
}
