import Column from "components/Column/Column"
import EmptyState from "components/EmptyState/EmptyState"
import TextButton from "components/TextButton/TextButton"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import type { Equipment } from "services/api/equipment"
import type { EquipmentHistory } from "services/api/equipmentReports"
import HistoryRow from "../HistoryRow/HistoryRow"

type Props = { equipment: Equipment; history: EquipmentHistory }

export default function HistoryList({ equipment, history }: Props) {
  const { t } = useTranslation("equipment")
  const navigation = useRootNavigation()
  const entries = [...history.jobs, ...history.selfCheckFixes].sort(
    (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)
  )

  function handleSeeAll() {
    navigation.navigate("FilteredJobs", {
      title: equipment.label,
      filters: { equipmentId: equipment.id },
    })
  }

  if (entries.length === 0) {
    return (
      <EmptyState
        isCompact
        illustration="maintenance"
        title={t("history.emptyTitle")}
        message={equipment.isArchived ? undefined : t("history.emptyMessage")}
      />
    )
  }
  return (
    <Column>
      {entries.map((entry) => (
        <HistoryRow key={entry.id} entry={entry} timeZone={history.timezone} />
      ))}
      {history.jobCount > history.jobs.length && (
        <TextButton
          isCentered
          label={t("history.seeAll", { total: history.jobCount })}
          onPress={handleSeeAll}
        />
      )}
    </Column>
  )
}
