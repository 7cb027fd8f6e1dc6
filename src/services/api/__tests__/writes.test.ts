import { invalidateAfter } from "services/api/invalidation"
import { getQueryKey } from "services/api/queryKeys"
import { runWrite } from "services/api/writes"
import { createStubbedRuntime, mountQuery } from "test/stubbedRuntime"

const ROUTE = "PATCH /plans/{planId}"
const params = { path: { planId: "plan-1" } }
const plan = { id: "plan-1", active: false }

const returnPlan = () => Response.json(plan)
const returnConflict = () =>
  Response.json({ code: "conflict", message: "Changed" }, { status: 409 })
const pausePlan = (send) => send({ params, body: { active: false } })

beforeEach(() =>
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] })
)
afterEach(() => jest.useRealTimers())

test("a write of three requests refetches an affected query once", async () => {
  const runtime = createStubbedRuntime(returnPlan)
  const fetchHome = mountQuery(runtime, "/home")

  await runWrite(runtime, ROUTE, (send) =>
    Promise.all([pausePlan(send), pausePlan(send), pausePlan(send)])
  )
  await jest.runAllTimersAsync()

  expect(fetchHome).toHaveBeenCalledTimes(1)
})

test("a write does not refetch an unaffected query", async () => {
  const runtime = createStubbedRuntime(returnPlan)
  const fetchCards = mountQuery(runtime, "/cards")

  await runWrite(runtime, ROUTE, pausePlan)
  await jest.runAllTimersAsync()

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
    await jest.runAllTimersAsync()

    expect(fetchHome).toHaveBeenCalledTimes(expectedCount)
  }
)

test("an update stores its response as the record's detail", async () => {
  const runtime = createStubbedRuntime(returnPlan)

  await runWrite(runtime, ROUTE, pausePlan)

  const queryKey = getQueryKey("/plans/{planId}", params)
  expect(runtime.queryClient.getQueryData(queryKey)).toEqual(plan)
})

test("a slow write and its socket event refetch a query once", async () => {
  const runtime = createStubbedRuntime(returnPlan)
  const fetchHome = mountQuery(runtime, "/home")

  await runWrite(runtime, ROUTE, async (send) => {
    invalidateAfter(runtime, "maintenance_changed")
    await jest.advanceTimersByTimeAsync(5_000)
    return pausePlan(send)
  })
  await jest.runAllTimersAsync()

  expect(fetchHome).toHaveBeenCalledTimes(1)
})
