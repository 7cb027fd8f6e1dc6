import AppText from "components/AppText/AppText"
import Card from "components/Card/Card"
import Column from "components/Column/Column"
import Divider from "components/Divider/Divider"
import KeyValueRow from "components/KeyValueRow/KeyValueRow"
import Notice from "components/Notice/Notice"
import SectionHeader from "components/SectionHeader/SectionHeader"
import Pause from "lucide-react-native/icons/pause"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { formatInterval } from "screens/maintenance/planFormat"
import { getNextVisitDate, type Plan } from "services/api/plans"
import { formatDate } from "utils/dateFormat"

export default function PlanSummary({ plan }: { plan: Plan }) {
  const { t } = useTranslation(["maintenance", "common"])
  const isRunning = plan.active && !plan.isArchived

  function renderStatus() {
    if (plan.endedAt) {
      return (
        <Notice
          tone="neutral"
          title={t("plan.ended")}
          message={t("plan.endedMessage")}
        />
      )
    }
    if (plan.isArchived) {
      return (
        <Notice
          tone="neutral"
          title={t("plan.stopped")}
          message={t("plan.stoppedMessage")}
        />
      )
    }
    if (!plan.active) {
      return (
        <Notice
          tone="warning"
          icon={Pause}
          title={t("plan.paused")}
          message={t("plan.pausedMessage")}
        />
      )
    }
    return (
      <Card tone="info">
        <View accessible>
          <AppText variant="label" color="info">
            {t("plan.nextVisit")}
          </AppText>
          <AppText variant="question">
            {formatDate(getNextVisitDate(plan), "long")}
          </AppText>
        </View>
      </Card>
    )
  }

  return (
    <Column gap="md">
      {renderStatus()}
      <Card>
        {isRunning && plan.openJobDueDate && (
          <KeyValueRow
            label={t("plan.followingVisit")}
            value={formatDate(plan.nextDue)}
          />
        )}
        <KeyValueRow
          label={t("plan.repeats")}
          value={formatInterval(plan.everyDays)}
        />
        <KeyValueRow label={t("fields.vendor")} value={plan.vendorName} />
        {plan.equipmentLabel ? (
          <KeyValueRow
            label={t("fields.equipment")}
            value={plan.equipmentLabel}
          />
        ) : null}
        {plan.description ? (
          <>
            <Divider />
            <AppText selectable>{plan.description}</AppText>
          </>
        ) : null}
      </Card>
      <SectionHeader title={t("plan.visits")} />
    </Column>
  )
}
