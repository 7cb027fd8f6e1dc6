import Row from "components/Row/Row"
import StatTile from "components/StatTile/StatTile"
import { intervalToDuration } from "date-fns/intervalToDuration"
import { parseISO } from "date-fns/parseISO"
import { useTranslation } from "react-i18next"
import type { Equipment } from "services/api/equipment"
import type { EquipmentHistory } from "services/api/equipmentReports"
import { getToday } from "utils/dates"
import { formatNumber, formatRoundedMoney } from "utils/numberFormat"

const NO_VALUE = "–"

type Props = { equipment: Equipment; history: EquipmentHistory | undefined }

export default function EquipmentStats({ equipment, history }: Props) {
  const { t } = useTranslation(["equipment", "common"])

  function formatAge(installedOn: string) {
    const { years = 0, months = 0 } = intervalToDuration({
      start: parseISO(installedOn),
      end: parseISO(getToday(history?.timezone)),
    })
    if (years > 0) return t("common:time.years", { count: years })
    if (months > 0) return t("common:time.months", { count: months })
    return t("stats.new")
  }

  return (
    <Row isWrapping align="stretch">
      <StatTile
        label={t("stats.age")}
        value={
          equipment.installedOn ? formatAge(equipment.installedOn) : NO_VALUE
        }
      />
      <StatTile
        label={t("stats.repairs")}
        value={history ? formatNumber(history.repairCount) : NO_VALUE}
      />
      <StatTile
        label={t("stats.spent")}
        value={
          history
            ? formatRoundedMoney(history.totalSpent, history.currency)
            : NO_VALUE
        }
      />
    </Row>
  )
}
