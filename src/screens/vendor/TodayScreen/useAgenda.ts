import { useVisits } from "hooks/useVisits"
import { getTimeZone } from "react-native-localize"
import type { Visit } from "services/api/jobs"
import { type PagedQuery, usePagedQuery } from "services/api/pagination"
import { useVisitProgress } from "services/outbox/visitProgress"
import { useCurrentUser } from "services/session/useCurrentUser"
import { addDaysToDate, createInstant, getZonedDate } from "utils/dates"
import { type Agenda, buildAgenda } from "./buildAgenda"

type AgendaState = {
  agenda: Agenda
  openVisitsQuery: PagedQuery<Visit>
  refetch: () => Promise<unknown>
}

/** The period starts yesterday, since a location's day may start before the phone's. */
function useRecentVisits(now: Date): PagedQuery<Visit> {
  const user = useCurrentUser()
  const timeZone = getTimeZone()
  const today = getZonedDate(now, timeZone)
  const getMidnight = (dayOffset: number) =>
    createInstant({ date: addDaysToDate(today, dayOffset), hour: 0 }, timeZone)

  return usePagedQuery("/visits", {
    params: {
      query: {
        technicianId: user.id,
        periodStart: getMidnight(-1),
        periodEnd: getMidnight(1),
        finishedSince: getMidnight(-1),
      },
    },
  })
}

/** Combines the open visits, the recently finished ones and the outbox. */
export function useAgenda(now: Date): AgendaState {
  // Its key has no date, so it opens offline on any later day.
  const openVisitsQuery = useVisits()
  const recentVisitsQuery = useRecentVisits(now)
  const getProgress = useVisitProgress()

  const finishedVisits =
    recentVisitsQuery.data?.filter((visit) => visit.finishedAt) ?? []
  const openVisits =
    openVisitsQuery.data?.filter(
      (visit) => !finishedVisits.some(({ id }) => id === visit.id)
    ) ?? []
  const visits = [...finishedVisits, ...openVisits].map((visit) => ({
    ...visit,
    ...getProgress(visit),
  }))

  return {
    agenda: buildAgenda(visits, now),
    openVisitsQuery,
    refetch: () =>
      Promise.all([openVisitsQuery.refetch(), recentVisitsQuery.refetch()]),
  }
}
