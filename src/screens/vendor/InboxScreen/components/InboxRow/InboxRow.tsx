import CategoryIcon from "components/CategoryIcon/CategoryIcon"
import type { IconComponent } from "components/Icon/Icon"
import IconTile from "components/IconTile/IconTile"
import JobRow from "components/JobRow/JobRow"
import { useFieldStatus } from "hooks/useFieldStatus"
import { useNow } from "hooks/useNow"
import CalendarCheck from "lucide-react-native/icons/calendar-check"
import CalendarPlus from "lucide-react-native/icons/calendar-plus"
import ClipboardCheck from "lucide-react-native/icons/clipboard-check"
import FilePenLine from "lucide-react-native/icons/file-pen-line"
import Receipt from "lucide-react-native/icons/receipt"
import { memo } from "react"
import { useTranslation } from "react-i18next"
import type { JobSummary } from "services/api/jobs"
import { formatWindow } from "utils/dateFormat"
import { formatTimeAgo } from "utils/durationFormat"
import { describeJobStatus } from "utils/jobStatus"
import { formatMoney } from "utils/numberFormat"
import { joinDetails } from "utils/text"

const STEP_ICONS: Partial<Record<JobSummary["nextStep"], IconComponent>> = {
  submit_quote: FilePenLine,
  propose_slots: CalendarPlus,
  start_visit: CalendarCheck,
  finish_visit: ClipboardCheck,
  submit_invoice: Receipt,
  revise_invoice: Receipt,
}

type Props = { job: JobSummary; showsTechnician: boolean }

function InboxRow({ job, showsTechnician }: Props) {
  const { t } = useTranslation(["vendor", "jobStatus"])
  const now = useNow()
  const fieldStatus = useFieldStatus(job)
  const stepIcon = STEP_ICONS[job.nextStep]
  const status = describeJobStatus(job)
  const { nextStep, amount, visitStart: start, visitEnd: end } = job
  const visitTime =
    nextStep === "start_visit" &&
    start &&
    end &&
    formatWindow({ start, end }, job.timezone)

  function describeStep(): string {
    const age = formatTimeAgo(job.waitingSince, now)
    if (nextStep === "submit_quote" && job.urgency !== "emergency") {
      return joinDetails([t(`jobStatus:urgency.${job.urgency}`), age])
    }
    if (nextStep === "propose_slots" && amount) {
      return t("inbox.approved", { amount: formatMoney(amount, job.currency) })
    }
    return visitTime ? "" : age
  }

  return (
    <JobRow
      job={job}
      showsTechnician={showsTechnician}
      status={joinDetails([fieldStatus?.text ?? status.title, visitTime])}
      detail={describeStep()}
      value={undefined}
      leading={
        stepIcon ? (
          <IconTile icon={stepIcon} tone={fieldStatus?.tone ?? status.tone} />
        ) : (
          <CategoryIcon categoryId={job.categoryId} tone="neutral" />
        )
      }
    />
  )
}

export default memo(InboxRow)
