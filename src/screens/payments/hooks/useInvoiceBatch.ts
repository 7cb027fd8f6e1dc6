import { useEffect, useRef, useState } from "react"
import {
  type BatchAction,
  type BatchInvoice,
  type BatchItem,
  createBatchItem,
  runInvoiceBatch,
} from "services/api/invoiceBatch"
import { useRuntime } from "services/runtime/useRuntime"

export type InvoiceBatch = {
  /** Undefined before `start` and after `reset`. */
  action: BatchAction | undefined
  items: readonly BatchItem[]
  isRunning: boolean
  start: (action: BatchAction, invoices: readonly BatchInvoice[]) => void
  /** Sends the unsettled items again, with the same request IDs. */
  resume: () => void
  stop: () => void
  reset: () => void
}

/** Runs one batch at a time, and stops it on unmount. */
export function useInvoiceBatch(): InvoiceBatch {
  const runtime = useRuntime()
  const [action, setAction] = useState<BatchAction>()
  const [items, setItems] = useState<readonly BatchItem[]>([])
  const [isRunning, setIsRunning] = useState(false)
  const controllerRef = useRef<AbortController>(null)

  useEffect(() => () => controllerRef.current?.abort(), [])

  function updateItem(changedItem: BatchItem) {
    setItems((previousItems) =>
      previousItems.map((item) =>
        item.invoiceId === changedItem.invoiceId ? changedItem : item
      )
    )
  }

  async function runBatch(
    nextAction: BatchAction,
    nextItems: readonly BatchItem[]
  ) {
    if (controllerRef.current) return
    controllerRef.current = new AbortController()
    setAction(nextAction)
    setItems(nextItems)
    setIsRunning(true)
    await runInvoiceBatch(runtime, {
      action: nextAction,
      items: nextItems,
      signal: controllerRef.current.signal,
      onItemChange: updateItem,
    })
    controllerRef.current = null
    setIsRunning(false)
  }

  return {
    action,
    items,
    isRunning,
    start(nextAction, invoices) {
      runBatch(nextAction, invoices.map(createBatchItem))
    },
    resume() {
      if (action) runBatch(action, items)
    },
    stop: () => controllerRef.current?.abort(),
    reset() {
      setAction(undefined)
      setItems([])
    },
  }
}
