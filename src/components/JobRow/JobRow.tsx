import CategoryIcon from "components/CategoryIcon/CategoryIcon"
import ListRow from "components/ListRow/ListRow"
import RecurringMark from "components/RecurringMark/RecurringMark"
import UnreadMessagesMark from "components/UnreadMessagesMark/UnreadMessagesMark"
import UrgencyTag from "components/UrgencyTag/UrgencyTag"
import { useCompletedWorkStatus } from "hooks/useCompletedWorkStatus"
import { useFieldStatus } from "hooks/useFieldStatus"
import { useNow } from "hooks/useNow"
import { useRootNavigation } from "navigation/useRootNavigation"
import { type ComponentProps, memo } from "react"
import { useTranslation } from "react-i18next"
import { type JobSummary, usePrefetchJob } from "services/api/jobs"
import { useCurrentUser } from "services/session/useCurrentUser"
import { formatDate, formatDay } from "utils/dateFormat"
import { getZonedDate } from "utils/dates"
import { formatTimeAgo } from "utils/durationFormat"
import { describeJobStatus } from "utils/jobStatus"
import { formatMoney } from "utils/numberFormat"
import { joinDetails } from "utils/text"

/** Any `ListRow` prop overrides the value derived from `job`. */
type Props = Partial<ComponentProps<typeof ListRow>> & {
  job: JobSummary
  /** Replaces the job's age or date at the end of the subtitle. */
  detail?: string
  // Each flag omits what the list's title or filter already says.
  hidesStatus?: boolean
  hidesLocation?: boolean
  hidesRestaurant?: boolean
  /** Titles the row with the problem instead of the equipment or category. */
  hidesSubject?: boolean
  showsTechnician?: boolean
}

function JobRow({
  job,
  detail,
  hidesStatus = false,
  hidesLocation = false,
  hidesRestaurant = false,
  hidesSubject = false,
  showsTechnician = false,
  leading,
  ...rowProps
}: Props) {
  const { t } = useTranslation(["jobStatus", "schedule"])
  const navigation = useRootNavigation()
  const { orgId } = useCurrentUser()
  const now = useNow()
  const fieldStatus = useFieldStatus(job, { hidesStep: hidesStatus })
  usePrefetchJob(job)

  const completedStatus = useCompletedWorkStatus(job)
  const status = completedStatus ?? describeJobStatus(job)
  const isRestaurantUser = orgId !== null
  const isPast = job.nextStep === "none" || completedStatus !== undefined
  const isEmergency = job.urgency === "emergency" && !isPast
  const amount =
    job.amount && !job.isNoCharge
      ? formatMoney(job.amount, job.currency)
      : undefined
  const subject = (isRestaurantUser && job.equipmentLabel) || job.categoryName
  // `street` is empty unless the user is a coordinator.
  const location = job.street || job.locationName

  function renderMark() {
    if (isEmergency) {
      return <UrgencyTag urgency="emergency" />
    }
    return job.dueDate ? <RecurringMark /> : undefined
  }

  function describeTechnician() {
    if (job.technicianName) return job.technicianName
    return job.nextStep === "start_visit" && t("schedule:needsTechnician")
  }

  function describeDate() {
    if (isPast) {
      return formatDay(getZonedDate(job.createdAt, job.timezone), job.timezone)
    }
    return job.dueDate
      ? t("dueOn", { date: formatDate(job.dueDate, "monthDay") })
      : formatTimeAgo(job.createdAt, now)
  }

  return (
    <ListRow
      title={(hidesSubject && job.description) || subject}
      status={fieldStatus?.text ?? (hidesStatus ? undefined : status.title)}
      statusColor={fieldStatus?.tone ?? status.tone}
      excerpt={hidesSubject ? undefined : job.description}
      subtitle={joinDetails([
        `#${job.jobNumber}`,
        showsTechnician && describeTechnician(),
        !isRestaurantUser && !hidesRestaurant && job.organisationName,
        !hidesLocation && location,
        detail ?? describeDate(),
        // The emergency tag takes the amount's position beside the title.
        isRestaurantUser && isEmergency && amount,
      ])}
      value={isEmergency ? undefined : amount}
      leading={
        <UnreadMessagesMark count={job.unreadMessageCount}>
          {leading ?? <CategoryIcon categoryId={job.categoryId} />}
        </UnreadMessagesMark>
      }
      trailing={renderMark()}
      onPress={() => navigation.navigate("JobDetail", { jobId: job.id })}
      {...rowProps}
    />
  )
}

export default memo(JobRow)
