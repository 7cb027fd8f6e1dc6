import AppText from "components/AppText/AppText"
import Card from "components/Card/Card"
import Column from "components/Column/Column"
import Row from "components/Row/Row"
import UrgencyTag from "components/UrgencyTag/UrgencyTag"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import type { JobDetail, JobSummary } from "services/api/jobs"
import { useCurrentUser } from "services/session/useCurrentUser"
import { formatTime, formatWindow } from "utils/dateFormat"
import { describeJobStatus } from "utils/jobStatus"
import JobProgressBar from "components/JobProgressBar/JobProgressBar"

type Props = {
  job: JobDetail | JobSummary
  timeZone: string
  children?: ReactNode
}

export default function StatusCard({ job, timeZone, children }: Props) {
  const { t } = useTranslation("job")
  const { role } = useCurrentUser()
  const status = describeJobStatus(job, role)

  function describeNextStep(): string {
    if (job.nextStep === "start_visit" && job.visitStart && job.visitEnd) {
      return formatWindow(
        { start: job.visitStart, end: job.visitEnd },
        timeZone
      )
    }
    if (job.nextStep === "accept_assignment" && job.acceptanceDeadline) {
      return t("overview.detailWithDeadline", {
        detail: status.detail,
        time: formatTime(job.acceptanceDeadline, timeZone),
      })
    }
    return status.detail
  }

  return (
    <Card>
      <Column>
        <Row justify="space-between" align="flex-start">
          <AppText role="heading" variant="rowTitle" color={status.tone}>
            {status.title}
          </AppText>
          {job.nextStep !== "none" && <UrgencyTag urgency={job.urgency} />}
        </Row>
        <AppText variant="caption" color="secondary">
          {describeNextStep()}
        </AppText>
      </Column>
      <JobProgressBar job={job} />
      {children}
    </Card>
  )
}
