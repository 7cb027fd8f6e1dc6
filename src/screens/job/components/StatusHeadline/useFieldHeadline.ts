import { useArrivalEstimate } from "hooks/useArrivalEstimate"
import { useTranslation } from "react-i18next"
import type { JobDetail, JobSummary } from "services/api/jobs"
import { useCurrentUser } from "services/session/useCurrentUser"
import type { TextVariant, Tone } from "styles/theme"
import { formatTime, formatWindow } from "utils/dateFormat"
import { describeJobStatus } from "utils/jobStatus"
import { describeBlockingPartsWait } from "utils/partsWait"
import { getFirstName } from "utils/text"

export type Headline = {
  title: string
  tone: Tone
  headline: string
  variant?: TextVariant
  caption?: string
}

/** Returns the headline of `job` while it has an estimate, waits for parts, or another user makes its visit. */
export function useFieldHeadline(
  job: JobDetail | JobSummary,
  timeZone: string
): Headline | undefined {
  const { t } = useTranslation("arrival")
  const user = useCurrentUser()
  const estimate = useArrivalEstimate(job.expectedArrivalAt, timeZone)
  const { nextStep, visitStart: start, visitEnd: end } = job
  const isOwnVisit = job.technicianId === user.id
  const name = getFirstName(job.technicianName ?? "")

  function describeEstimateSource(): string | undefined {
    const sentAt = "arrivalEstimateSentAt" in job && job.arrivalEstimateSentAt
    if (!sentAt || !name) return undefined
    const time = formatTime(sentAt, timeZone)
    return isOwnVisit
      ? t("source.own", { time })
      : t("source.other", { name, time })
  }

  if (estimate && nextStep === "start_visit") {
    return {
      title: estimate.title,
      tone: estimate.tone,
      headline: estimate.isLate ? estimate.detail : estimate.time,
      variant: estimate.isLate ? "question" : "amount",
      caption: describeEstimateSource(),
    }
  }
  const partsWait = describeBlockingPartsWait(job, timeZone)
  if (partsWait) {
    return {
      title: partsWait.title,
      tone: partsWait.tone,
      headline: partsWait.detail,
      caption: t(job.isWaitingForMe ? "parts.next.own" : "parts.next.other"),
    }
  }
  if (!name || isOwnVisit) return undefined

  // An office user could take the step too, but it is the technician's.
  const { title, tone } = describeJobStatus({ ...job, isWaitingForMe: false })
  if (nextStep === "start_visit" && start && end) {
    const headline = formatWindow({ start, end }, timeZone)
    return { title, tone, headline, caption: t("booked", { name }) }
  }
  if (nextStep === "finish_visit") {
    return { title, tone, headline: t("onSite", { name }) }
  }
  return undefined
}
