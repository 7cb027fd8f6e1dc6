import { invalidateAfter } from "services/api/invalidation"
import { createBatchItem, runInvoiceBatch } from "services/api/invoiceBatch"
import { createStubbedRuntime, mountQuery } from "test/stubbedRuntime"

afterEach(() => jest.useRealTimers())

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
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] })
  const runtime = createStubbedRuntime(() => {
    invalidateAfter(runtime, "job_changed")
    jest.advanceTimersByTime(2_000)
    return Response.json({ id: "a" })
  })
  const fetchVendors = mountQuery(runtime, "/payable-vendors")

  await payInvoices(runtime)
  await jest.runAllTimersAsync()

  expect(fetchVendors).toHaveBeenCalledTimes(1)
})
