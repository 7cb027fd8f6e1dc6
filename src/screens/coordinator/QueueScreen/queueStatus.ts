import { differenceInMinutes } from "date-fns/differenceInMinutes"
import i18n from "locales/i18n"
import type { JobSummary } from "services/api/jobs"
import { formatApproximateDuration, formatDuration } from "utils/durationFormat"
import { describeJobStatus } from "utils/jobStatus"
import { joinDetails } from "utils/text"

export function formatWaitingTime(job: JobSummary, now: Date): string {
  return formatApproximateDuration(
    Math.max(1, differenceInMinutes(now, job.waitingSince))
  )
}

/** Describes why `job` is in the queue, and its waiting time at `now`. */
export function describeQueueStatus(job: JobSummary, now: Date): string {
  if (job.nextStep === "accept_assignment" && job.acceptanceDeadline) {
    const remainingMinutes = differenceInMinutes(job.acceptanceDeadline, now)
    return remainingMinutes > 0
      ? i18n.t("coordinator:queue.timeToAccept", {
          duration: formatDuration(remainingMinutes),
        })
      : i18n.t("coordinator:queue.expiring")
  }
  const duration = formatWaitingTime(job, now)
  if (job.nextStep === "assign_vendor") {
    return i18n.t("coordinator:queue.waiting", { duration })
  }
  return joinDetails([describeJobStatus(job).title, duration])
}
