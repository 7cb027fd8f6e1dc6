import Avatar from "components/Avatar/Avatar"
import DateTile from "components/DateTile/DateTile"
import IconButton from "components/IconButton/IconButton"
import ListRow from "components/ListRow/ListRow"
import RecurringMark from "components/RecurringMark/RecurringMark"
import { useArrivalEstimate } from "hooks/useArrivalEstimate"
import { useExternalLinks } from "hooks/useExternalLinks"
import Phone from "lucide-react-native/icons/phone"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { Visit } from "services/api/jobs"
import { formatArrivalTitle } from "utils/arrivalEstimate"
import { formatTimeRange } from "utils/dateFormat"
import { getZonedDate } from "utils/dates"
import { getFirstName, joinDetails } from "utils/text"

type Props = {
  visit: Visit
  dateHeading: "weekday" | "month"
}

export default function VisitRow({ visit, dateHeading }: Props) {
  const { t } = useTranslation(["restaurant", "arrival"])
  const navigation = useRootNavigation()
  const { callPhone } = useExternalLinks()
  const { jobId, timezone, technicianName: name, technicianPhone } = visit
  const estimate = useArrivalEstimate(visit.expectedArrivalAt, timezone)
  const isCallable = Boolean(
    (estimate || visit.startedAt) && name && technicianPhone
  )

  function describeStatus(): string | undefined {
    if (estimate) return formatArrivalTitle(estimate, name)
    if (!visit.startedAt) return undefined
    return name
      ? t("arrival:onSite", { name: getFirstName(name) })
      : t("visits.onSite")
  }

  function renderMarks() {
    // The status then names the technician, and the call button takes the space.
    if (isCallable) return undefined
    const recurringMark = visit.dueDate ? <RecurringMark /> : undefined
    if (!name) return recurringMark
    return (
      <>
        {recurringMark}
        <View accessible role="img" aria-label={name}>
          <Avatar name={name} userId={visit.technicianId} size="small" />
        </View>
      </>
    )
  }

  return (
    <ListRow
      title={visit.equipmentLabel ?? visit.categoryName}
      status={describeStatus()}
      statusColor={estimate?.tone ?? "success"}
      subtitle={joinDetails([
        estimate?.detail ?? formatTimeRange(visit, timezone),
        visit.locationName,
      ])}
      leading={
        <DateTile
          date={getZonedDate(visit.expectedArrivalAt ?? visit.start, timezone)}
          heading={dateHeading}
        />
      }
      trailing={renderMarks()}
      action={
        isCallable && (
          <IconButton
            icon={Phone}
            variant="round"
            label={t("home.call", { name })}
            onPress={() => callPhone(technicianPhone)}
          />
        )
      }
      onPress={() =>
        navigation.navigate("JobDetail", { jobId, tab: "schedule" })
      }
    />
  )
}
