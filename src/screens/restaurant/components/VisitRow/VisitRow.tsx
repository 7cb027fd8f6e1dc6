import DateTile from "components/DateTile/DateTile"
import ListRow from "components/ListRow/ListRow"
import RecurringMark from "components/RecurringMark/RecurringMark"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import type { Visit } from "services/api/jobs"
import { formatTimeRange } from "utils/dateFormat"
import { getZonedDate } from "utils/dates"
import { joinDetails } from "utils/text"

type Props = {
  visit: Visit
  dateHeading: "weekday" | "month"
}

export default function VisitRow({ visit, dateHeading }: Props) {
  const { t } = useTranslation("restaurant")
  const navigation = useRootNavigation()
  const { jobId, timezone } = visit

  return (
    <ListRow
      title={visit.equipmentLabel ?? visit.categoryName}
      status={visit.startedAt ? t("visits.onSite") : undefined}
      statusColor="success"
      subtitle={joinDetails([
        formatTimeRange(visit, timezone),
        visit.locationName,
      ])}
      leading={
        <DateTile
          date={getZonedDate(visit.start, timezone)}
          heading={dateHeading}
        />
      }
      trailing={visit.dueDate ? <RecurringMark /> : undefined}
      onPress={() =>
        navigation.navigate("JobDetail", { jobId, tab: "schedule" })
      }
    />
  )
}
