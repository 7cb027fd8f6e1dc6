import type { QueryState } from "components/QueryFallback/QueryFallback"
import { daysInWeek } from "date-fns/constants"
import { useVisits } from "hooks/useVisits"
import { useMemo } from "react"
import type { Visit } from "services/api/jobs"
import { useAllPagesQuery } from "services/api/pagination"
import { addDaysToDate, createInstant, getZonedDate } from "utils/dates"
import { addVisitDates, type DatedVisit, getWeekStart } from "./visitPeriods"

type Options = { date: string; today: string; now: Date }

type ScheduleVisits = {
  /** The visits of the week and the loaded open visits, earliest first. */
  visits: DatedVisit[]
  /** Has data once `visits` includes those of `date`. */
  query: QueryState<unknown>
}

/** Adds a day at each end, so that it covers the week in every time zone. */
function getWeekFilters(date: string) {
  const getMidnight = (dayOffset: number) =>
    createInstant(
      { date: addDaysToDate(getWeekStart(date), dayOffset), hour: 0 },
      "UTC"
    )
  const periodStart = getMidnight(-1)
  return {
    periodStart,
    periodEnd: getMidnight(daysInWeek + 1),
    finishedSince: periodStart,
  }
}

/**
 * `openVisits` stays current while the screen is closed, so it overrides a cached
 * week. If it has more pages, it ends at `lastLoadedVisit`.
 */
function mergeVisits(
  openVisits: Visit[],
  weekVisits: Visit[],
  lastLoadedVisit: Visit | undefined
): Visit[] {
  const otherVisits = weekVisits.filter(
    ({ start, finishedAt }) =>
      finishedAt ||
      (lastLoadedVisit &&
        Date.parse(start) >= Date.parse(lastLoadedVisit.start))
  )
  const visitById = new Map(
    [...openVisits, ...otherVisits].map((visit) => [visit.id, visit])
  )
  return [...visitById.values()]
}

export function useScheduleVisits({
  date,
  today,
  now,
}: Options): ScheduleVisits {
  const openQuery = useVisits()
  const weekQuery = useAllPagesQuery("/visits", {
    params: { query: getWeekFilters(date) },
  })
  const openVisits = openQuery.data
  const weekVisits = weekQuery.data
  const lastLoadedVisit = openQuery.hasNextPage ? openVisits?.at(-1) : undefined

  const visits = useMemo(
    () =>
      mergeVisits(openVisits ?? [], weekVisits ?? [], lastLoadedVisit)
        .map((visit) => addVisitDates(visit, now))
        .sort(
          (first, second) =>
            Date.parse(first.period.start) - Date.parse(second.period.start)
        ),
    [openVisits, weekVisits, lastLoadedVisit, now]
  )
  const isDateInOpenVisits =
    date >= today &&
    (!lastLoadedVisit ||
      date < getZonedDate(lastLoadedVisit.start, lastLoadedVisit.timezone))
  const openData = isDateInOpenVisits ? openVisits : undefined

  return {
    visits,
    query: {
      data: openVisits && (weekVisits ?? openData),
      error: openQuery.error ?? weekQuery.error,
      isPaused: openQuery.isPaused || weekQuery.isPaused,
      refetch: () => Promise.all([openQuery.refetch(), weekQuery.refetch()]),
    },
  }
}
