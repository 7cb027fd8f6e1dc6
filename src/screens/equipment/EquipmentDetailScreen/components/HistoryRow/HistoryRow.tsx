import DateTile from "components/DateTile/DateTile"
import JobRow from "components/JobRow/JobRow"
import ListRow from "components/ListRow/ListRow"
import { getYear } from "date-fns/getYear"
import { parseISO } from "date-fns/parseISO"
import { useTranslation } from "react-i18next"
import type { Schemas } from "services/api/types"
import { getToday, getZonedDate } from "utils/dates"
import { joinDetails } from "utils/text"

type Props = {
  entry: Schemas["EquipmentJob"] | Schemas["SelfCheckFix"]
  timeZone: string
}

export default function HistoryRow({ entry, timeZone }: Props) {
  const { t } = useTranslation(["equipment", "request"])
  const date = getZonedDate(entry.createdAt, timeZone)
  const dateTile = <DateTile date={date} heading="month" />
  const year = getYear(parseISO(date))
  const earlierYear =
    year < getYear(parseISO(getToday(timeZone))) && String(year)

  if ("selfCheck" in entry) {
    const selfCheckTitle = t(
      `request:selfChecks.items.${entry.selfCheck}.title`
    )
    return (
      <ListRow
        leading={dateTile}
        title={entry.description || t("history.selfCheck")}
        status={t("history.fixedBy", { check: selfCheckTitle })}
        statusColor="success"
        subtitle={joinDetails([entry.authorName, earlierYear])}
      />
    )
  }
  return (
    <JobRow
      hidesSubject
      job={entry}
      leading={dateTile}
      title={entry.workNote || entry.description}
      subtitle={joinDetails([
        `#${entry.jobNumber}`,
        entry.vendorName,
        entry.isUnrepaired && t("history.unrepaired"),
        earlierYear,
      ])}
    />
  )
}
