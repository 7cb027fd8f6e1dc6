import CategoryIcon from "components/CategoryIcon/CategoryIcon"
import ListRow from "components/ListRow/ListRow"
import RecurringMark from "components/RecurringMark/RecurringMark"
import UnreadMessagesMark from "components/UnreadMessagesMark/UnreadMessagesMark"
import UrgencyTag from "components/UrgencyTag/UrgencyTag"
import { useRootNavigation } from "navigation/useRootNavigation"
import { type ComponentProps, memo } from "react"
import { useTranslation } from "react-i18next"
import { type JobSummary, usePrefetchJob } from "services/api/jobs"
import { useCurrentUser } from "services/session/useCurrentUser"
import { formatDate, formatDay } from "utils/dateFormat"
import { getZonedDate } from "utils/dates"
import { describeJobStatus } from "utils/jobStatus"
import { formatMoney } from "utils/numberFormat"
import { joinDetails } from "utils/text"

/** Any `ListRow` prop overrides the value derived from `job`. */
type Props = Partial<ComponentProps<typeof ListRow>> & { job: JobSummary }

function JobRow({ job, leading, ...rowProps }: Props) {
  const { t } = useTranslation("jobStatus")
  const navigation = useRootNavigation()
  const { role, orgId } = useCurrentUser()
  usePrefetchJob(job)

  const status = describeJobStatus(job, role)
  const isRestaurantUser = orgId !== null
  const isPast = job.nextStep === "none"
  const isEmergency = job.urgency === "emergency" && !isPast
  const amount = isEmergency || job.isNoCharge ? null : job.amount

  function renderMark() {
    if (isEmergency) {
      return <UrgencyTag urgency="emergency" />
    }
    return job.dueDate ? <RecurringMark /> : undefined
  }

  function describeDate() {
    if (isPast) {
      return formatDay(getZonedDate(job.createdAt, job.timezone), job.timezone)
    }
    return (
      job.dueDate && t("dueOn", { date: formatDate(job.dueDate, "monthDay") })
    )
  }

  return (
    <ListRow
      title={(isRestaurantUser && job.equipmentLabel) || job.categoryName}
      status={status.title}
      statusColor={status.tone}
      subtitle={joinDetails([
        `#${job.jobNumber}`,
        isRestaurantUser ? job.locationName : job.organisationName,
        describeDate(),
      ])}
      value={amount ? formatMoney(amount, job.currency) : undefined}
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
