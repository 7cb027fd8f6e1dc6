import { act, screen } from "@testing-library/react-native"
import JobsScreen from "screens/restaurant/JobsScreen/JobsScreen"
import { invalidateAfter } from "services/api/invalidation"
import { getQueryKey } from "services/api/queryKeys"
import { createRuntime } from "services/runtime/runtime"
import { createFakeDevice } from "test/fakeDevice"
import { network } from "test/network"
import { renderComponent } from "test/renderComponent"
import { describeJobStatus } from "utils/jobStatus"

// Each render of a row calls describeJobStatus once, with the row's job.
jest.mock("utils/jobStatus", () => {
  const actual = jest.requireActual("utils/jobStatus")
  return { ...actual, describeJobStatus: jest.fn(actual.describeJobStatus) }
})

const PAGE_COUNT = 20
const PAGE_SIZE = 50
const NEWEST_JOB_NUMBER = PAGE_COUNT * PAGE_SIZE
// FlashList mounts and recycles the rows at the viewport's end on a timer.
const OBSERVED_ROW_COUNT = 5
const TIMESTAMP = "2027-01-08T12:00:00Z"

function buildJob(jobNumber, categoryName = "Plumbing") {
  return {
    id: `job-${jobNumber}`,
    jobNumber,
    categoryName,
    status: "submitted",
    nextStep: "assign_vendor",
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
  }
}

function buildPage(results) {
  return { results, next: null, removedIds: [], syncedAt: TIMESTAMP }
}

async function renderThousandJobs() {
  network.holdRequests(/^GET \/(?!jobs$)/)
  const removeStub = stubJobRequests([])
  const user = { role: "approver", orgId: "org-1" }
  const device = createFakeDevice()
  await createRuntime(device).session.start({ user, accessToken: "token" })
  const { runtime } = renderComponent(<JobsScreen />, { user, device })
  await screen.findByText("No open jobs")
  removeStub()

  const pages = Array.from({ length: PAGE_COUNT }, (_, pageIndex) => {
    const firstNumber = NEWEST_JOB_NUMBER - pageIndex * PAGE_SIZE
    const jobs = [...Array(PAGE_SIZE).keys()].map((index) =>
      buildJob(firstNumber - index)
    )
    return {
      ...buildPage(jobs),
      next: pageIndex + 1 < PAGE_COUNT ? "?cursor=1" : null,
    }
  })
  const queryKey = getQueryKey("/jobs", { query: { segment: "current" } })
  runtime.queryClient.setQueryData(queryKey, { pages, pageParams: [] })
  await screen.findByText(`#${NEWEST_JOB_NUMBER - OBSERVED_ROW_COUNT} ·`, {
    exact: false,
  })
  return runtime
}

function stubJobRequests(jobs) {
  return network.interceptRequests("GET /jobs", async () =>
    Response.json(buildPage(jobs))
  )
}

function listRenderedJobNumbers() {
  const { calls } = jest.mocked(describeJobStatus).mock
  return calls.map(([job]) => job.jobNumber)
}

async function receiveChange(runtime, jobNumber) {
  stubJobRequests([buildJob(jobNumber, "Fryer repair")])
  act(() => invalidateAfter(runtime, "job_changed"))
  await screen.findByText("Fryer repair")
}

test.each([
  ["changed", NEWEST_JOB_NUMBER - 1],
  ["new", NEWEST_JOB_NUMBER + 1],
])(
  "a %s job renders only its own row among 1,000",
  async (_kind, jobNumber) => {
    const runtime = await renderThousandJobs()
    jest.mocked(describeJobStatus).mockClear()

    await receiveChange(runtime, jobNumber)

    const renderedNumbers = listRenderedJobNumbers().filter(
      (renderedNumber) =>
        renderedNumber > NEWEST_JOB_NUMBER - OBSERVED_ROW_COUNT
    )
    expect(renderedNumbers).toEqual([jobNumber])
  }
)

test("a change sends one request regardless of the loaded page count", async () => {
  const runtime = await renderThousandJobs()
  const requestCount = network.countRequests("GET /jobs")

  await receiveChange(runtime, NEWEST_JOB_NUMBER)

  expect(network.countRequests("GET /jobs")).toBe(requestCount + 1)
})
