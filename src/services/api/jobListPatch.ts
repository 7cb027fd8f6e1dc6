import type { InfiniteData } from "@tanstack/react-query"
import type { Schemas } from "./types"

type JobSummary = Schemas["JobSummary"]
type JobPage = Schemas["JobPage"]
type Comparator = (a: JobSummary, b: JobSummary) => number

export type JobListData = InfiniteData<JobPage>

const URGENCY_RANKS: Record<Schemas["Urgency"], number> = {
  emergency: 0,
  within_48h: 1,
  flexible: 2,
}

const COMPARATORS: Record<Schemas["JobOrdering"], Comparator> = {
  newest: (a, b) =>
    Date.parse(b.createdAt) - Date.parse(a.createdAt) ||
    b.jobNumber - a.jobNumber,
  urgent: (a, b) =>
    URGENCY_RANKS[a.urgency] - URGENCY_RANKS[b.urgency] ||
    Date.parse(a.waitingSince) - Date.parse(b.waitingSince) ||
    a.jobNumber - b.jobNumber,
}

type ListOrder = { ordering?: Schemas["JobOrdering"]; search?: string }

/** Like the server, puts the job whose number equals `search` first. */
function createComparator({
  ordering = "newest",
  search = "",
}: ListOrder): Comparator {
  const jobNumber = Number(search.replace(/^#/, ""))
  return (a, b) =>
    Number(b.jobNumber === jobNumber) - Number(a.jobNumber === jobNumber) ||
    COMPARATORS[ordering](a, b)
}

/**
 * Applies `changes` from an `updatedSince` call to the loaded pages of `list`.
 * A job that sorts after the last loaded row is skipped.
 */
export function patchJobList(
  list: JobListData,
  changes: JobPage,
  order: ListOrder = {}
): JobListData {
  const compare = createComparator(order)
  const changedIds = new Set([
    ...changes.removedIds,
    ...changes.results.map((job) => job.id),
  ])

  function findPageIndex(job: JobSummary): number {
    return list.pages.findIndex(({ results, next }) => {
      const lastJob = results.at(-1)
      return next === null || (lastJob && compare(job, lastJob) <= 0)
    })
  }

  const pages = list.pages.map((page, pageIndex) => ({
    ...page,
    syncedAt: changes.syncedAt,
    results: [
      ...page.results.filter((job) => !changedIds.has(job.id)),
      ...changes.results.filter((job) => findPageIndex(job) === pageIndex),
    ].sort(compare),
  }))
  return { ...list, pages }
}
