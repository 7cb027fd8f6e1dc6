import { QueryObserver } from "@tanstack/react-query"
import { waitFor } from "@testing-library/react-native"
import { invalidateAfterEvent } from "services/api/invalidation"
import { getQueryKey } from "services/api/queryKeys"
import { runWrite } from "services/api/writes"
import { createStubbedRuntime } from "test/stubbedRuntime"

const ROUTE = "PATCH /plans/{planId}"
const params = { path: { planId: "plan-1" } }
const plan = { id: "plan-1", active: false }

const returnPlan = () => Response.json(plan)
const returnConflict = () =>
  Response.json({ code: "conflict", message: "Changed" }, { status: 409 })
const pausePlan = (send) => send({ params, body: { active: false } })

/** Mounts a fresh query of `path`, and returns its mock query function. */
function mountQuery({ queryClient }, path) {
  const queryFn = jest.fn(async () => ({}))
  const options = { queryKey: getQueryKey(path), queryFn, initialData: {} }
  new QueryObserver(queryClient, { ...options, staleTime: Infinity }).subscribe(
    () => {}
  )
  return queryFn
}

test("a write of three requests refetches an affected query once", async () => {
  const runtime = createStubbedRuntime(returnPlan)
  const fetchHome = mountQuery(runtime, "/home")

  await runWrite(runtime, ROUTE, (send) =>
    Promise.all([pausePlan(send), pausePlan(send), pausePlan(send)])
  )

  expect(fetchHome).toHaveBeenCalledTimes(1)
})

test("a write does not refetch an unaffected query", async () => {
  const runtime = createStubbedRuntime(returnPlan)
  const fetchCards = mountQuery(runtime, "/cards")

  await runWrite(runtime, ROUTE, pausePlan)

  expect(fetchCards).not.toHaveBeenCalled()
})

test.each([
  ["success", "rejected", 0, returnConflict],
  ["settled", "rejected", 1, returnConflict],
  ["never", "accepted", 0, returnPlan],
] as const)(
  "with invalidatesOn %s, a write that is %s causes %i refetches",
  async (invalidatesOn, _outcome, expectedCount, getResponse) => {
    const runtime = createStubbedRuntime(getResponse)
    const fetchHome = mountQuery(runtime, "/home")

    await Promise.allSettled([
      runWrite(runtime, ROUTE, pausePlan, { invalidatesOn }),
    ])

    expect(fetchHome).toHaveBeenCalledTimes(expectedCount)
  }
)

test("an update stores its response as the record's detail", async () => {
  const runtime = createStubbedRuntime(returnPlan)

  await runWrite(runtime, ROUTE, pausePlan)

  const queryKey = getQueryKey("/plans/{planId}", params)
  expect(runtime.queryClient.getQueryData(queryKey)).toEqual(plan)
})

test("socket events that arrive during a fetch share one refetch", async () => {
  const runtime = createStubbedRuntime(returnPlan)
  const fetchHome = mountQuery(runtime, "/home")

  for (let index = 0; index < 10; index++) {
    invalidateAfterEvent(runtime, "job_changed")
  }

  await waitFor(() => expect(fetchHome).toHaveBeenCalledTimes(2))
})

test("an unknown socket event type is ignored", () => {
  const runtime = createStubbedRuntime(returnPlan)

  expect(() => invalidateAfterEvent(runtime, "future_event")).not.toThrow()
})
