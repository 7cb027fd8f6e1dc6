import { patchJobList } from "services/api/jobListPatch"

function buildJob(jobNumber, fields = {}) {
  const time = new Date(2027, 0, jobNumber).toISOString()
  return {
    id: `job-${jobNumber}`,
    jobNumber,
    urgency: "flexible",
    createdAt: time,
    waitingSince: time,
    ...fields,
  }
}

function buildList(jobNumbersByPage, { isComplete = true } = {}) {
  const pages = jobNumbersByPage.map((jobNumbers) => ({
    results: jobNumbers.map((jobNumber) => buildJob(jobNumber)),
    next: "next-url",
  }))
  if (isComplete) pages.at(-1).next = null
  return { pages, pageParams: [] }
}

function applyChanges(list, changes, ordering) {
  return patchJobList(
    list,
    { results: [], removedIds: [], ...changes },
    { ordering }
  )
}

function listJobNumbers(list) {
  return list.pages.flatMap((page) => page.results.map((job) => job.jobNumber))
}

test("a changed job replaces its row", () => {
  const changedJob = buildJob(2, { status: "quoted" })

  const list = applyChanges(buildList([[3, 2], [1]]), { results: [changedJob] })

  expect(list.pages[0].results[1]).toBe(changedJob)
})

test("a new job is inserted in order", () => {
  const list = applyChanges(buildList([[5, 4], [1]]), {
    results: [buildJob(3)],
  })

  expect(listJobNumbers(list)).toEqual([5, 4, 3, 1])
})

test("a removed job is deleted from the list", () => {
  const list = applyChanges(buildList([[3, 2], [1]]), { removedIds: ["job-2"] })

  expect(listJobNumbers(list)).toEqual([3, 1])
})

test("a job beyond the loaded pages is not inserted", () => {
  const partialList = buildList([[5, 4]], { isComplete: false })

  const list = applyChanges(partialList, { results: [buildJob(1)] })

  expect(listJobNumbers(list)).toEqual([5, 4])
})

test("an empty list receives its first job", () => {
  const list = applyChanges(buildList([[]]), { results: [buildJob(1)] })

  expect(listJobNumbers(list)).toEqual([1])
})

test("a job that becomes an emergency moves to the top of a queue", () => {
  const changes = { results: [buildJob(3, { urgency: "emergency" })] }

  const list = applyChanges(buildList([[1, 2], [3]]), changes, "urgent")

  expect(listJobNumbers(list)).toEqual([3, 1, 2])
})

test("the job with the searched number stays first", () => {
  const changes = { results: [buildJob(12)], removedIds: [] }

  const list = patchJobList(buildList([[1, 11, 10]]), changes, { search: "#1" })

  expect(listJobNumbers(list)).toEqual([1, 12, 11, 10])
})
