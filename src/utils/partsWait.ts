import { daysInWeek } from "date-fns/constants"
import i18n from "locales/i18n"
import type { JobSummary } from "services/api/jobs"
import { formatDate } from "./dateFormat"
import { countDaysBetween, getToday } from "./dates"

type PartsWait = {
  /** "Waiting for parts" */
  title: string
  /** "Expected Tuesday", "Expected Jan 26" or "They were due yesterday". */
  detail: string
  /** "Waiting for parts, expected Tuesday" */
  summary: string
  tone: "info" | "warning"
}

function getTextKey(remainingDayCount: number) {
  if (remainingDayCount < -1) return "pastDate"
  if (remainingDayCount === -1) return "yesterday"
  if (remainingDayCount === 0) return "today"
  if (remainingDayCount === 1) return "tomorrow"
  return "futureDate"
}

/** Describes `partsExpectedOn` relative to today in `timeZone`. */
export function describePartsWait(
  partsExpectedOn: string,
  timeZone: string
): PartsWait {
  const remainingDayCount = countDaysBetween(
    getToday(timeZone),
    partsExpectedOn
  )
  const isWithinWeek = remainingDayCount > 0 && remainingDayCount < daysInWeek
  const date = formatDate(
    partsExpectedOn,
    isWithinWeek ? "longWeekday" : "monthDay"
  )
  const key = getTextKey(remainingDayCount)
  return {
    title: i18n.t("arrival:parts.title"),
    detail: i18n.t(`arrival:parts.details.${key}`, { date }),
    summary: i18n.t(`arrival:parts.summaries.${key}`, { date }),
    tone: remainingDayCount < 0 ? "warning" : "info",
  }
}

/** Returns the wait for parts if it is what holds up `job`, and not a decision or a booked visit. */
export function describeBlockingPartsWait(
  job: Pick<JobSummary, "nextStep" | "partsExpectedOn">,
  timeZone: string
): PartsWait | undefined {
  return job.partsExpectedOn && job.nextStep === "propose_slots"
    ? describePartsWait(job.partsExpectedOn, timeZone)
    : undefined
}

/** Returns the wait for parts beside another step of `job`, until their date has passed. */
export function describeConcurrentPartsWait(
  job: Pick<JobSummary, "nextStep" | "partsExpectedOn">,
  timeZone: string
): PartsWait | undefined {
  const { nextStep, partsExpectedOn } = job
  if (!partsExpectedOn || nextStep === "propose_slots") return undefined
  if (partsExpectedOn < getToday(timeZone)) return undefined
  return describePartsWait(partsExpectedOn, timeZone)
}
