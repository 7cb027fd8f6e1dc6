import AppText from "components/AppText/AppText"
import Column from "components/Column/Column"
import IconText from "components/IconText/IconText"
import JobProgressBar from "components/JobProgressBar/JobProgressBar"
import Row from "components/Row/Row"
import UrgencyTag from "components/UrgencyTag/UrgencyTag"
import { useCompletedWorkStatus } from "hooks/useCompletedWorkStatus"
import { useDispatchOutlook } from "hooks/useDispatchOutlook"
import Package from "lucide-react-native/icons/package"
import { useTranslation } from "react-i18next"
import type { JobDetail, JobSummary } from "services/api/jobs"
import { formatTime, formatWindow } from "utils/dateFormat"
import { formatMoney, formatShortMoney } from "utils/numberFormat"
import { describeConcurrentPartsWait } from "utils/partsWait"
import { useExceededLimit } from "../../hooks/useExceededLimit"
import { describeDetailedStatus } from "../../jobStatusText"
import { isWorkOutstanding } from "../../jobProgress"
import { type Headline, useFieldHeadline } from "./useFieldHeadline"

type Props = { job: JobDetail | JobSummary; timeZone: string }

/** Shows the status of `job`, what happens next, and its progress. */
export default function StatusHeadline({ job, timeZone }: Props) {
  const { t } = useTranslation("job")
  const exceededLimit = useExceededLimit(job)
  const dispatchOutlook = useDispatchOutlook(job)
  const fieldHeadline = useFieldHeadline(job, timeZone)
  const completedStatus = useCompletedWorkStatus(job)
  const status = completedStatus ?? describeDetailedStatus(job)
  const partsWait = describeConcurrentPartsWait(job, timeZone)

  function describeExceededLimit(): string | undefined {
    if (exceededLimit === null || job.amount === null) return undefined
    return t("deciders.overLimit", {
      amount: formatMoney(job.amount, job.currency),
      limit: formatShortMoney(exceededLimit, job.currency),
    })
  }

  function describeNextStep(): Pick<Headline, "headline" | "caption"> {
    if (job.nextStep === "start_visit" && job.visitStart && job.visitEnd) {
      const visit = { start: job.visitStart, end: job.visitEnd }
      return { headline: formatWindow(visit, timeZone), caption: status.detail }
    }
    if (
      "isVendorUnresponsive" in job &&
      job.isVendorUnresponsive &&
      !job.isWaitingForMe
    ) {
      return {
        headline: t("overview.unanswered"),
        caption: t("overview.unansweredHint"),
      }
    }
    if (job.nextStep === "accept_assignment" && job.acceptanceDeadline) {
      return {
        headline: t("overview.detailWithDeadline", {
          detail: status.detail,
          time: formatTime(job.acceptanceDeadline, timeZone),
        }),
      }
    }
    return {
      headline: dispatchOutlook ?? status.detail,
      caption: describeExceededLimit(),
    }
  }
  const {
    title,
    tone,
    headline,
    variant = "question",
    caption,
  }: Headline = fieldHeadline ?? { ...status, ...describeNextStep() }

  return (
    <Column gap="md">
      <Column gap="xxs">
        <Row justify="space-between" isWrapping>
          <AppText role="heading" variant="label" color={tone}>
            {title}
          </AppText>
          {isWorkOutstanding(job) && <UrgencyTag urgency={job.urgency} />}
        </Row>
        <AppText variant={variant}>{headline}</AppText>
        {caption ? <AppText color="secondary">{caption}</AppText> : null}
      </Column>
      {partsWait && <IconText icon={Package} text={partsWait.summary} />}
      {!completedStatus && <JobProgressBar job={job} />}
    </Column>
  )
}
