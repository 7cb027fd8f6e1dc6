import JobRow from "components/JobRow/JobRow"
import UrgencyTag from "components/UrgencyTag/UrgencyTag"
import { useFieldStatus } from "hooks/useFieldStatus"
import { useNow } from "hooks/useNow"
import { useRootNavigation } from "navigation/useRootNavigation"
import { memo } from "react"
import { describeReturn } from "screens/coordinator/returnReason"
import type { JobSummary } from "services/api/jobs"
import type { TextColor } from "styles/theme"
import { describeFollowUp, isFollowUpDue } from "utils/dispatchText"
import { joinDetails } from "utils/text"
import { describeQueueStatus, formatWaitingTime } from "../../queueStatus"
import { useDispatchStatus } from "../../useDispatchStatus"
import UnassignedEmergencyCard from "../UnassignedEmergencyCard/UnassignedEmergencyCard"

function getStatusColor(job: JobSummary, now: Date): TextColor {
  if (job.urgency === "emergency") return "accent"
  const isStalled = job.stallsAt !== null && new Date(job.stallsAt) <= now
  return isStalled || isFollowUpDue(job, now) ? "warning" : "secondary"
}

function QueueRow({ job }: { job: JobSummary }) {
  const navigation = useRootNavigation()
  const now = useNow()
  const dispatchStatus = useDispatchStatus(job, now)
  const fieldStatus = useFieldStatus(job)
  const needsVendor =
    job.nextStep === "assign_vendor" || job.nextStep === "accept_assignment"
  const routeName = needsVendor ? "AssignVendor" : "JobDetail"

  if (job.urgency === "emergency" && job.nextStep === "assign_vendor") {
    // Without the key, a recycled card would keep another job's pending claim.
    return <UnassignedEmergencyCard key={job.id} job={job} now={now} />
  }
  return (
    <JobRow
      job={job}
      status={joinDetails([
        dispatchStatus?.title ??
          fieldStatus?.text ??
          describeQueueStatus(job, now),
        describeFollowUp(job, now),
      ])}
      statusColor={dispatchStatus?.tone ?? getStatusColor(job, now)}
      excerpt={describeReturn(job) ?? job.description}
      detail={
        dispatchStatus ? formatWaitingTime(job, now) : (job.vendorName ?? "")
      }
      value={undefined}
      trailing={<UrgencyTag isCompact urgency={job.urgency} />}
      onPress={() => navigation.navigate(routeName, { jobId: job.id })}
    />
  )
}

export default memo(QueueRow)
