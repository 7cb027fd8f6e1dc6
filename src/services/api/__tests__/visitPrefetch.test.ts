import { getJobQueryKey } from "services/api/jobCache"
import {
  IMMEDIATE_JOB_COUNT,
  MAX_JOB_COUNT,
  PREFETCH_INTERVAL_MS,
  prefetchVisitJobs,
} from "services/api/visitPrefetch"
import { createQueryClient } from "services/api/queryClient"

const UPDATED_AT = "2027-01-11T12:00:00Z"
const VISITS = Array.from({ length: 400 }, (_, index) => ({
  jobId: `job-${index}`,
  jobUpdatedAt: UPDATED_AT,
  technicianId: index === 399 ? "user" : null,
}))

let runtime
let queryFn

beforeEach(() => {
  jest.useFakeTimers()
  queryFn = jest.fn(async () => ({ updatedAt: UPDATED_AT, equipmentId: null }))
  runtime = {
    session: { user: { id: "user" } },
    queryClient: createQueryClient(),
    queryApi: { queryOptions: (...queryKey) => ({ queryKey, queryFn }) },
  }
})

afterEach(() => jest.useRealTimers())

async function prefetchForIntervals(intervalCount) {
  const stopPrefetch = prefetchVisitJobs(runtime, VISITS)
  await jest.advanceTimersByTimeAsync(intervalCount * PREFETCH_INTERVAL_MS)
  stopPrefetch()
}

test("later jobs load one in each interval", async () => {
  await prefetchForIntervals(3.5)

  expect(queryFn).toHaveBeenCalledTimes(IMMEDIATE_JOB_COUNT + 3)
})

test("a busy week loads at most MAX_JOB_COUNT jobs, once", async () => {
  await prefetchForIntervals(VISITS.length)
  await prefetchForIntervals(VISITS.length)

  expect(queryFn).toHaveBeenCalledTimes(MAX_JOB_COUNT)
})

test("the user's own visit loads first", async () => {
  await prefetchForIntervals(0.5)

  expect(
    runtime.queryClient.getQueryData(getJobQueryKey("job-399"))
  ).toBeDefined()
})
