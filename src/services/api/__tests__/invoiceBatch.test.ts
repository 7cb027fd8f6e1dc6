import { QueryObserver } from "@tanstack/react-query"
import { invalidateAfterEvent } from "services/api/invalidation"
import { createBatchItem, runInvoiceBatch } from "services/api/invoiceBatch"
import { getQueryKey } from "services/api/queryKeys"
import { createStubbedRuntime } from "test/stubbedRuntime"

/** Pays three invoices, and resolves to their final statuses. */
async function payInvoices(runtime) {
  const items = ["a", "b", "c"].map((id) =>
    createBatchItem({
      invoiceId: id,
      jobId: id,
      title: "",
      subtitle: "",
      amount: "1.00",
    })
  )
  const itemsById = new Map(items.map((item) => [item.invoiceId, item]))
  await runInvoiceBatch(runtime, {
    action: { kind: "card", cardId: "card-1" },
    items,
    signal: new AbortController().signal,
    onItemChange: (item) => itemsById.set(item.invoiceId, item),
  })
  return [...itemsById.values()].map(({ status }) => status)
}

test.each([
  [409, ["rejected", "rejected", "rejected"]],
  [403, ["rejected", "rejected", "rejected"]],
  [402, ["failed", "queued", "queued"]],
  [429, ["failed", "queued", "queued"]],
  [504, ["unknown", "queued", "queued"]],
])("HTTP %i leaves the invoices %j", async (status, expectedStatuses) => {
  const runtime = createStubbedRuntime(() =>
    Response.json({ code: "error", message: "Error" }, { status })
  )

  expect(await payInvoices(runtime)).toEqual(expectedStatuses)
})

test("a batch refetches a list once, despite a socket event for each invoice", async () => {
  const runtime = createStubbedRuntime(() => {
    invalidateAfterEvent(runtime, "job_changed")
    return Response.json({ id: "a" })
  })
  const queryFn = jest.fn(async () => ({}))
  new QueryObserver(runtime.queryClient, {
    queryKey: getQueryKey("/payable-vendors"),
    queryFn,
    initialData: {},
    staleTime: Infinity,
  }).subscribe(() => {})

  await payInvoices(runtime)

  expect(queryFn).toHaveBeenCalledTimes(1)
})
