import JobRow from "components/JobRow/JobRow"
import UrgencyTag from "components/UrgencyTag/UrgencyTag"
import { useNow } from "hooks/useNow"
import { useRootNavigation } from "navigation/useRootNavigation"
import { memo } from "react"
import type { JobSummary } from "services/api/jobs"
import type { TextColor } from "styles/theme"
import { joinDetails } from "utils/text"
import { describeQueueStatus } from "../../queueStatus"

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

  return (
    <JobRow
      job={job}
      status={describeQueueStatus(job, now)}
      statusColor={getStatusColor(job, now)}
      subtitle={joinDetails([
        job.organisationName,
        job.vendorName ?? job.postcode,
      ])}
      value={undefined}
      trailing={<UrgencyTag isCompact urgency={job.urgency} />}
      onPress={() => navigation.navigate(routeName, { jobId: job.id })}
    />
  )
}

export default memo(QueueRow)
