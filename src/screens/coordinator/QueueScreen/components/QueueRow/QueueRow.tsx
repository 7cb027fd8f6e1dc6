import JobRow from "components/JobRow/JobRow"
import UrgencyTag from "components/UrgencyTag/UrgencyTag"
import { useNow } from "hooks/useNow"
import { useRootNavigation } from "navigation/useRootNavigation"
import { memo } from "react"
import type { JobSummary } from "services/api/jobs"
import type { TextColor } from "styles/theme"
import { describeQueueStatus } from "../../queueStatus"
import UnassignedEmergencyCard from "../UnassignedEmergencyCard/UnassignedEmergencyCard"

function getStatusColor(job: JobSummary, now: Date): TextColor {
  if (job.urgency === "emergency") return "accent"
  const isStalled = job.stallsAt !== null && new Date(job.stallsAt) <= now
  return job.returnReason || isStalled ? "warning" : "secondary"
}

function QueueRow({ job }: { job: JobSummary }) {
  const navigation = useRootNavigation()
  const now = useNow()
  const needsVendor =
    job.nextStep === "assign_vendor" || job.nextStep === "accept_assignment"
  const routeName = needsVendor ? "AssignVendor" : "JobDetail"

  if (job.urgency === "emergency" && job.nextStep === "assign_vendor") {
    return <UnassignedEmergencyCard job={job} now={now} />
  }
  return (
    <JobRow
      job={job}
      status={describeQueueStatus(job, now)}
      statusColor={getStatusColor(job, now)}
      detail={job.vendorName ?? ""}
      value={undefined}
      trailing={<UrgencyTag isCompact urgency={job.urgency} />}
      onPress={() => navigation.navigate(routeName, { jobId: job.id })}
    />
  )
}

export default memo(QueueRow)
