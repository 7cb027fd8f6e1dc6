import type { QueryState } from "components/QueryFallback/QueryFallback"
import { type JobFilters, type JobSummary, useJobs } from "services/api/jobs"

const NEW_JOBS: JobFilters = {
  segment: "current",
  ordering: "urgent",
  nextStep: ["accept_assignment"],
}

const OWN_STEPS: JobFilters = {
  ...NEW_JOBS,
  nextStep: [
    "submit_quote",
    "propose_slots",
    "start_visit",
    "finish_visit",
    "submit_invoice",
    "revise_invoice",
  ],
}

// Excludes sent invoices, which the Jobs tab lists.
const RESTAURANT_STEPS: JobFilters = {
  ...NEW_JOBS,
  nextStep: [
    "approve_quote",
    "approve_change_order",
    "confirm_slot",
    "confirm_completion",
  ],
}

export type InboxItem =
  | { type: "heading"; id: "ownSteps" | "restaurantSteps" }
  | { type: "newJob" | "job"; id: string; job: JobSummary }

type InboxItems = { items: InboxItem[]; query: QueryState<unknown> }

/** Runs one query for each group, so that new jobs are always on a first page. */
export function useInboxItems(): InboxItems {
  const groups = [
    { type: "newJob", heading: null, query: useJobs(NEW_JOBS) },
    { type: "job", heading: "ownSteps", query: useJobs(OWN_STEPS) },
    {
      type: "job",
      heading: "restaurantSteps",
      query: useJobs(RESTAURANT_STEPS),
    },
  ] as const

  const items: InboxItem[] = []
  let lastQuery = groups[0].query
  for (const { type, heading, query } of groups) {
    const jobs = query.data ?? []
    if (heading && jobs.length > 0) items.push({ type: "heading", id: heading })
    items.push(
      ...jobs.map((job) => ({ type, id: `${heading}.${job.id}`, job }))
    )
    lastQuery = query
    if (!query.data || query.hasNextPage) break
  }

  const refetch = () => Promise.all(groups.map(({ query }) => query.refetch()))
  return { items, query: { ...lastQuery, refetch } }
}
