import type { CacheRuntime } from "services/runtime/runtime"
import { createUuid } from "utils/createUuid"
import { type ApiClient, readData } from "./client"
import { ApiError } from "./errors"
import { batchRefreshes, invalidateAfter } from "./invalidation"
import { applyJobDetail } from "./jobCache"
import type { JobDetail } from "./jobs"
import { isOutcomeUnknown } from "./paymentErrors"
import { getQueryKey } from "./queryKeys"

/** The HTTP statuses that concern one invoice. Any other error stops the batch. */
const REJECTION_STATUSES = [400, 403, 404, 409]

export type BatchAction =
  | { kind: "approval" }
  | { kind: "card"; cardId: string }
  | { kind: "notice"; reference: string }

export type BatchInvoice = {
  invoiceId: string
  jobId: string
  title: string
  subtitle: string
  amount: string
}

export type BatchItem = BatchInvoice & {
  /** The `clientId` or `idempotencyKey`, which a resumed batch repeats. */
  requestId: string
  /** "rejected" is final. "failed" and "unknown" stop the batch, and can be resumed. */
  status: "queued" | "running" | "succeeded" | "rejected" | "failed" | "unknown"
  error?: Error
}

type BatchOptions = {
  action: BatchAction
  items: readonly BatchItem[]
  /** Stops the batch after the request in flight. */
  signal: AbortSignal
  onItemChange: (item: BatchItem) => void
}

export function createBatchItem(invoice: BatchInvoice): BatchItem {
  return { ...invoice, requestId: createUuid(), status: "queued" }
}

export function isSettled({ status }: BatchItem): boolean {
  return status === "succeeded" || status === "rejected"
}

/** Sends `action` for each unsettled item in order, then invalidates the lists once. */
export async function runInvoiceBatch(
  runtime: CacheRuntime,
  { action, items, signal, onItemChange }: BatchOptions
): Promise<void> {
  await batchRefreshes(runtime, "job_changed", async () => {
    for (const item of items) {
      if (signal.aborted) return
      if (isSettled(item)) continue
      const runningItem: BatchItem = {
        ...item,
        status: "running",
        error: undefined,
      }
      onItemChange(runningItem)
      const finishedItem = await processItem(runtime, action, runningItem)
      onItemChange(finishedItem)
      if (!isSettled(finishedItem)) return
    }
  })
  invalidateAfter(runtime, "job_changed")
  if (action.kind === "card") {
    // The server makes the last charged card the default.
    runtime.queryClient.invalidateQueries({ queryKey: getQueryKey("/cards") })
  }
}

async function processItem(
  runtime: CacheRuntime,
  action: BatchAction,
  item: BatchItem
): Promise<BatchItem> {
  try {
    applyJobDetail(runtime, await sendAction(runtime.api, action, item))
    return { ...item, status: "succeeded" }
  } catch (caughtError) {
    const error = caughtError as Error
    return { ...item, status: getErrorStatus(error), error }
  }
}

function getErrorStatus(error: Error): BatchItem["status"] {
  if (error instanceof ApiError && REJECTION_STATUSES.includes(error.status)) {
    return "rejected"
  }
  return isOutcomeUnknown(error) ? "unknown" : "failed"
}

function sendAction(
  api: ApiClient,
  action: BatchAction,
  { jobId, invoiceId, requestId }: BatchItem
): Promise<JobDetail> {
  const params = { path: { jobId } }
  switch (action.kind) {
    case "approval":
      return readData(
        api.POST("/jobs/{jobId}/invoice/decision", {
          params,
          body: {
            invoiceId,
            decision: "approve",
            expectedValues: { needsReview: false },
            clientId: requestId,
          },
        })
      )
    case "card":
      return readData(
        api.POST("/jobs/{jobId}/payment", {
          params,
          body: { invoiceId, cardId: action.cardId, idempotencyKey: requestId },
        })
      )
    case "notice":
      return readData(
        api.POST("/jobs/{jobId}/payment/notice", {
          params,
          body: { invoiceId, reference: action.reference, clientId: requestId },
        })
      )
  }
}
