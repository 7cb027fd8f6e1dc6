import AppText from "components/AppText/AppText"
import Avatar from "components/Avatar/Avatar"
import Header from "components/Header/Header"
import IconText from "components/IconText/IconText"
import IconTile from "components/IconTile/IconTile"
import ListRow from "components/ListRow/ListRow"
import QueryView from "components/QueryView/QueryView"
import Screen from "components/Screen/Screen"
import Section from "components/Section/Section"
import { useItemSheet } from "hooks/useItemSheet"
import Zap from "lucide-react-native/icons/zap"
import ZapOff from "lucide-react-native/icons/zap-off"
import { useTranslation } from "react-i18next"
import { type DispatchRule, useDispatchSummary } from "services/api/dispatch"
import type { Schemas } from "services/api/types"
import { useApiQuery } from "services/api/useApiQuery"
import { HOLD_ICONS, HOLD_REASONS } from "../holdReasons"
import DelaySheet from "./components/DelaySheet/DelaySheet"
import DispatchShareCard from "./components/DispatchShareCard/DispatchShareCard"
import { describeDelay } from "./describeDelay"

const SUMMARY_DAY_COUNT = 7
const VENDOR_ORDER = ["callback", "preferred", "bestMatch"] as const

export default function DispatchRulesScreen() {
  const { t } = useTranslation(["dispatch", "jobStatus"])
  const query = useApiQuery("/dispatch-rules")
  const summary = useDispatchSummary(SUMMARY_DAY_COUNT)
  const delaySheet = useItemSheet<Schemas["Urgency"]>()
  const editedRule = query.data?.find(
    ({ urgency }) => urgency === delaySheet.item
  )

  function renderRule({ urgency, delayMinutes }: DispatchRule) {
    const isEnabled = delayMinutes !== null
    return (
      <ListRow
        key={urgency}
        title={t(`jobStatus:urgency.${urgency}`)}
        status={describeDelay(delayMinutes)}
        statusColor={isEnabled ? "success" : "secondary"}
        leading={
          <IconTile
            icon={isEnabled ? Zap : ZapOff}
            tone={isEnabled ? "success" : "neutral"}
          />
        }
        onPress={() => delaySheet.open(urgency)}
      />
    )
  }

  return (
    <Screen
      header={<Header title={t("rules.title")} />}
      onRefresh={() => Promise.all([query.refetch(), summary.refetch()])}
    >
      <QueryView query={query}>
        {(rules) => (
          <>
            <DispatchShareCard query={summary} />
            <Section title={t("rules.delayTitle")}>
              {rules.map(renderRule)}
            </Section>
            <Section title={t("rules.orderTitle")} gap="xs">
              {VENDOR_ORDER.map((key, index) => (
                <ListRow
                  key={key}
                  isCompact
                  title={t(`rules.order.${key}.title`)}
                  subtitle={t(`rules.order.${key}.detail`)}
                  leading={<Avatar name={String(index + 1)} />}
                />
              ))}
              <AppText variant="caption" color="secondary">
                {t("rules.eligibility")}
              </AppText>
            </Section>
            <Section title={t("rules.holdsTitle")} gap="md">
              {HOLD_REASONS.map((reason) => (
                <IconText
                  key={reason}
                  icon={HOLD_ICONS[reason]}
                  variant="body"
                  color="primary"
                  text={t(`holds.${reason}.rule`)}
                />
              ))}
            </Section>
          </>
        )}
      </QueryView>
      {editedRule && (
        <DelaySheet rule={editedRule} {...delaySheet.sheetProps} />
      )}
    </Screen>
  )
}
