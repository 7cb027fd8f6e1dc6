import { QueryClientProvider } from "@tanstack/react-query"
import { act, renderHook, waitFor } from "@testing-library/react-native"
import { invalidateAfter } from "services/api/invalidation"
import { usePagedQuery } from "services/api/pagination"
import { getQueryKey } from "services/api/queryKeys"
import { RuntimeContext } from "services/runtime/useRuntime"
import { createStubbedRuntime } from "test/stubbedRuntime"

const DEFAULT_PAGE_SIZE = 25

/** Renders an endless list whose rows are numbers that count up from `firstRow`. */
function renderList() {
  const server = { firstRow: 0, requestCount: 0 }
  const runtime = createStubbedRuntime((request) => {
    server.requestCount += 1
    const { searchParams } = new URL(request.url)
    const offset = Number(searchParams.get("cursor"))
    const length = Number(searchParams.get("pageSize") ?? DEFAULT_PAGE_SIZE)
    return Response.json({
      results: Array.from(
        { length },
        (_, index) => server.firstRow + offset + index
      ),
      next: `/receipts?cursor=${offset + length}`,
    })
  })
  const hook = renderHook(() => ({ ...usePagedQuery("/receipts") }), {
    wrapper: ({ children }) => (
      <RuntimeContext value={runtime}>
        <QueryClientProvider client={runtime.queryClient}>
          {children}
        </QueryClientProvider>
      </RuntimeContext>
    ),
  })
  const getCachedPages = () =>
    runtime.queryClient.getQueryData(getQueryKey("/receipts"))?.pages
  return { ...hook, runtime, server, getCachedPages }
}

async function loadPages({ result }, pageCount) {
  await waitFor(() => expect(result.current.isSuccess).toBe(true))
  while (result.current.data.length < pageCount * DEFAULT_PAGE_SIZE) {
    const { data } = await act(() => result.current.fetchNextPage())
    await waitFor(() => expect(result.current.data).toEqual(data))
  }
}

async function insertFirstRow({ result, runtime, server }) {
  server.firstRow -= 1
  invalidateAfter(runtime, "job_changed")
  await waitFor(() => expect(result.current.data[0]).toBe(server.firstRow))
}

test.each([
  [8, 1],
  [10, 2],
])(
  "a change reloads %i pages in %i requests",
  async (pageCount, expectedCount) => {
    const list = renderList()
    await loadPages(list, pageCount)
    list.server.requestCount = 0

    await insertFirstRow(list)

    expect(list.server.requestCount).toBe(expectedCount)
  }
)

test("the next page follows the reloaded rows", async () => {
  const list = renderList()
  await loadPages(list, 2)
  await insertFirstRow(list)

  await loadPages(list, 3)

  expect(list.result.current.data).toEqual(
    Array.from({ length: 3 * DEFAULT_PAGE_SIZE }, (_, index) => index - 1)
  )
})

test("a closed list keeps only its first page", async () => {
  const list = renderList()
  await loadPages(list, 3)

  list.unmount()

  expect(list.getCachedPages()).toHaveLength(1)
})

test("a list that is closed while it loads caches its page", async () => {
  const list = renderList()

  list.unmount()

  await waitFor(() => expect(list.getCachedPages()).toHaveLength(1))
})
