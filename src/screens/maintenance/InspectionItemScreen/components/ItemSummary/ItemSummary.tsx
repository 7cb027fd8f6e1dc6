import Card from "components/Card/Card"
import Column from "components/Column/Column"
import IconTile from "components/IconTile/IconTile"
import ListRow from "components/ListRow/ListRow"
import Notice from "components/Notice/Notice"
import Row from "components/Row/Row"
import SectionHeader from "components/SectionHeader/SectionHeader"
import StatTile from "components/StatTile/StatTile"
import { usePermission } from "hooks/usePermission"
import CalendarSync from "lucide-react-native/icons/calendar-sync"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { INSPECTION_TONES } from "screens/maintenance/inspectionFormat"
import type { InspectionItem } from "services/api/inspections"
import { formatDate } from "utils/dateFormat"

type Props = { item: InspectionItem; locationId: string }

export default function ItemSummary({ item, locationId }: Props) {
  const { t } = useTranslation("maintenance")
  const { navigate } = useRootNavigation()
  const canManage = usePermission("manage_maintenance")
  const { categoryId, status, lastDoneOn, nextDueOn, planId } = item
  const isApplicable = status !== "not_applicable"
  const recordAction = {
    label: t("externalService.add"),
    onPress: () => navigate("ExternalService", { locationId, categoryId }),
  }

  return (
    <Column gap="md">
      <Notice
        tone={INSPECTION_TONES[status]}
        title={t(`inspection.statuses.${status}`)}
        message={
          isApplicable
            ? t("inspection.typicalInterval", { days: item.everyDays })
            : t("inspection.notApplicable")
        }
      />
      {lastDoneOn && nextDueOn && (
        <Row isWrapping align="stretch">
          <StatTile
            label={t("inspection.lastDone")}
            value={formatDate(lastDoneOn)}
          />
          <StatTile
            label={t("inspection.nextDue")}
            value={formatDate(nextDueOn)}
          />
        </Row>
      )}
      {planId && (
        <Card>
          <ListRow
            isCompact
            title={t("inspection.hasPlan")}
            leading={<IconTile icon={CalendarSync} tone="info" />}
            onPress={() => navigate("PlanDetail", { planId })}
          />
        </Card>
      )}
      <SectionHeader
        title={t("inspection.history")}
        action={canManage && isApplicable ? recordAction : undefined}
      />
    </Column>
  )
}
