import CategoryIcon from "components/CategoryIcon/CategoryIcon"
import ListRow from "components/ListRow/ListRow"
import { useRootNavigation } from "navigation/useRootNavigation"
import type { ComponentProps } from "react"
import { useVisitStatus } from "screens/vendor/hooks/useVisitStatus"
import type { Visit } from "services/api/jobs"
import { useVisitProgress } from "services/outbox/visitProgress"
import { formatTimeRange, formatWindow } from "utils/dateFormat"
import { joinDetails } from "utils/text"
import { isMultiDay } from "utils/timeWindows"

/** Any `ListRow` prop overrides the value derived from `visit`. */
type Props = Partial<ComponentProps<typeof ListRow>> & {
  visit: Visit
  /** For a list whose heading does not name the day. */
  showsDay?: boolean
  /** Follows the time in the subtitle. */
  detail?: string
}

/** A visit with its live state, and its time on site once it is finished. */
export default function VendorVisitRow({
  visit,
  showsDay = false,
  detail,
  ...rowProps
}: Props) {
  const navigation = useRootNavigation()
  const status = useVisitStatus(visit)
  const getProgress = useVisitProgress()
  const { startedAt, finishedAt } = getProgress(visit)
  const period =
    startedAt && finishedAt ? { start: startedAt, end: finishedAt } : visit
  const formatPeriod =
    showsDay || isMultiDay(period) ? formatWindow : formatTimeRange

  return (
    <ListRow
      title={visit.equipmentLabel ?? visit.categoryName}
      status={status?.text}
      statusColor={status?.tone}
      excerpt={finishedAt ? undefined : (visit.returnVisitNote ?? undefined)}
      subtitle={joinDetails([
        formatPeriod(period, visit.timezone),
        detail,
        `${visit.organisationName}, ${visit.locationName}`,
      ])}
      leading={<CategoryIcon categoryId={visit.categoryId} />}
      onPress={() =>
        navigation.navigate("JobDetail", {
          jobId: visit.jobId,
          tab: "schedule",
        })
      }
      {...rowProps}
    />
  )
}
