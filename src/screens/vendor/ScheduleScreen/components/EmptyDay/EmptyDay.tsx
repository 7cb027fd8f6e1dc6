import EmptyState from "components/EmptyState/EmptyState"
import { useTranslation } from "react-i18next"
import type { Member } from "services/api/team"
import { formatDay } from "utils/dateFormat"
import type { DatedVisit } from "../../visitPeriods"

type Props = {
  date: string
  /** Earliest first. */
  visits: DatedVisit[]
  technician: Member | undefined
  onDateChange: (date: string) => void
}

/** Links to the next day with a visit, of `technician` if one is selected. */
export default function EmptyDay({
  date,
  visits,
  technician,
  onDateChange,
}: Props) {
  const { t } = useTranslation(["schedule", "vendor"])
  const nextDate = visits.find(
    ({ dates, technicianId }) =>
      dates.from > date && (!technician || technicianId === technician.id)
  )?.dates.from

  return (
    <EmptyState
      isCompact
      illustration="calendar"
      title={
        technician
          ? t("empty.technicianTitle", { name: technician.name })
          : t("empty.title")
      }
      message={
        nextDate || technician ? undefined : t("vendor:schedule.emptyMessage")
      }
      action={
        nextDate
          ? {
              variant: "secondary",
              label: t("empty.nextVisit", { day: formatDay(nextDate) }),
              onPress: () => onDateChange(nextDate),
            }
          : undefined
      }
    />
  )
}
