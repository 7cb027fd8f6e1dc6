import Avatar from "components/Avatar/Avatar"
import Button from "components/Button/Button"
import CategoryIcon from "components/CategoryIcon/CategoryIcon"
import { useIsOnline } from "hooks/useIsOnline"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import VendorVisitRow from "screens/vendor/components/VendorVisitRow/VendorVisitRow"
import { formatTimeZone } from "utils/dateFormat"
import { type DatedVisit, needsTechnician } from "../../visitPeriods"

type Props = {
  visit: DatedVisit
  /** The schedule's day and time zone. The row names its own if they differ. */
  date: string
  timeZone: string
  onAssign: () => void
}

export default function TeamVisitRow({
  visit,
  date,
  timeZone,
  onAssign,
}: Props) {
  const { t } = useTranslation("schedule")
  const isOnline = useIsOnline()
  const { technicianId, technicianName, jobNumber } = visit

  return (
    <VendorVisitRow
      visit={visit}
      showsDay={visit.dates.from !== date}
      detail={
        visit.timezone === timeZone
          ? undefined
          : t("zoneTime", { city: formatTimeZone(visit.timezone) })
      }
      leading={
        technicianName ? (
          <View role="img" aria-label={technicianName}>
            <Avatar name={technicianName} userId={technicianId} />
          </View>
        ) : (
          <CategoryIcon categoryId={visit.categoryId} />
        )
      }
      action={
        needsTechnician(visit) && (
          <Button
            isCompact
            variant="secondary"
            label={t("assignment.assign")}
            accessibilityLabel={t("assignment.assignJob", { jobNumber })}
            isDisabled={!isOnline}
            onPress={onAssign}
          />
        )
      }
    />
  )
}
