import type { IconComponent } from "components/Icon/Icon"
import { differenceInMinutes } from "date-fns/differenceInMinutes"
import Zap from "lucide-react-native/icons/zap"
import ZapOff from "lucide-react-native/icons/zap-off"
import { useTranslation } from "react-i18next"
import type { JobSummary } from "services/api/jobs"
import { useApiQuery } from "services/api/useApiQuery"
import { useCurrentUser } from "services/session/useCurrentUser"
import { describeClaim } from "utils/dispatchText"
import { formatDuration } from "utils/durationFormat"
import { HOLD_ICONS } from "../holdReasons"

type DispatchStatus = {
  title: string
  tone: "warning" | "info" | "success"
  icon: IconComponent
}

/** Returns why a queued `job` needs a coordinator, or when a rule will assign it. */
export function useDispatchStatus(
  job: JobSummary,
  now: Date
): DispatchStatus | undefined {
  const { t } = useTranslation("dispatch")
  const user = useCurrentUser()
  const rules = useApiQuery("/dispatch-rules")
  const rule = rules.data?.find(({ urgency }) => urgency === job.urgency)
  const reason = job.dispatchHoldReason

  if (reason === "claimed") {
    const tone = job.claimedById === user.id ? "warning" : "info"
    return {
      title: describeClaim(job, user.id),
      tone,
      icon: HOLD_ICONS.claimed,
    }
  }
  if (reason) {
    const title = t(`holds.${reason}.title`, { postcode: job.postcode })
    return { title, tone: "warning", icon: HOLD_ICONS[reason] }
  }
  if (job.status !== "submitted" || !rule) return undefined
  if (rule.delayMinutes === null) {
    return { title: t("status.manual"), tone: "warning", icon: ZapOff }
  }
  const remainingMinutes =
    rule.delayMinutes - differenceInMinutes(now, job.createdAt)
  const title =
    remainingMinutes > 0
      ? t("status.scheduled", { duration: formatDuration(remainingMinutes) })
      : t("status.due")
  return { title, tone: "success", icon: Zap }
}
