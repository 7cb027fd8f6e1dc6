import Button from "components/Button/Button"
import Column from "components/Column/Column"
import Divider from "components/Divider/Divider"
import JobRow from "components/JobRow/JobRow"
import UrgencyTag from "components/UrgencyTag/UrgencyTag"
import { useFieldStatus } from "hooks/useFieldStatus"
import { useNow } from "hooks/useNow"
import { useRootNavigation } from "navigation/useRootNavigation"
import { memo } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { describeReturn } from "screens/coordinator/returnReason"
import type { JobSummary } from "services/api/jobs"
import type { TextColor } from "styles/theme"
import { isConfirmationOverdue } from "utils/confirmation"
import { describeFollowUp, isFollowUpDue } from "utils/dispatchText"
import { joinDetails } from "utils/text"
import { describeQueueStatus, formatWaitingTime } from "../../queueStatus"
import { useDispatchStatus } from "../../useDispatchStatus"
import UnassignedEmergencyCard from "../UnassignedEmergencyCard/UnassignedEmergencyCard"

type Props = { job: JobSummary; onConfirmWork: (job: JobSummary) => void }

function getStatusColor(job: JobSummary, now: Date): TextColor {
  if (job.urgency === "emergency") return "accent"
  const isStalled = job.stallsAt !== null && new Date(job.stallsAt) <= now
  return isStalled || isFollowUpDue(job, now) ? "warning" : "secondary"
}

function QueueRow({ job, onConfirmWork }: Props) {
  const { t } = useTranslation("quotes")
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
  const offersConfirmation = isConfirmationOverdue(job, now)
  const row = (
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
      hasDivider={!offersConfirmation}
      trailing={<UrgencyTag isCompact urgency={job.urgency} />}
      onPress={() => navigation.navigate(routeName, { jobId: job.id })}
    />
  )
  if (!offersConfirmation) return row
  return (
    <View>
      {row}
      <Column gap="md">
        <Button
          isCompact
          variant="secondary"
          label={t("unconfirmed.confirm")}
          onPress={() => onConfirmWork(job)}
        />
        <Divider />
      </Column>
    </View>
  )
}

export default memo(QueueRow)
