import i18n from "locales/i18n"
import { getTimeZone } from "react-native-localize"
import type { JobSummary } from "services/api/jobs"
import { formatTimestamp } from "./dateFormat"

type FollowUp = Pick<JobSummary, "followUpAt">

export function describeClaim(
  job: Pick<JobSummary, "claimedById" | "claimedByName">,
  userId: string
): string {
  return job.claimedById === userId
    ? i18n.t("dispatch:claim.own")
    : i18n.t("dispatch:claim.other", { name: job.claimedByName })
}

export function isFollowUpDue({ followUpAt }: FollowUp, now: Date): boolean {
  return followUpAt ? new Date(followUpAt) <= now : false
}

export function describeFollowUp(job: FollowUp, now: Date): string | undefined {
  if (!job.followUpAt) return undefined
  return isFollowUpDue(job, now)
    ? i18n.t("dispatch:followUp.due")
    : i18n.t("dispatch:followUp.scheduled", {
        time: formatTimestamp(job.followUpAt, getTimeZone()),
      })
}
