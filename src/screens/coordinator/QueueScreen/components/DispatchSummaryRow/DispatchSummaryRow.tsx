import AppText from "components/AppText/AppText"
import Column from "components/Column/Column"
import Icon from "components/Icon/Icon"
import Row from "components/Row/Row"
import TextButton from "components/TextButton/TextButton"
import Zap from "lucide-react-native/icons/zap"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { useDispatchSummary } from "services/api/dispatch"

export default function DispatchSummaryRow() {
  const { t } = useTranslation("dispatch")
  const navigation = useRootNavigation()
  const { data: summary } = useDispatchSummary(1)

  function describeSummary() {
    if (!summary) return t("rules.title")
    const { jobCount, dispatchedCount } = summary
    return jobCount === 0
      ? t("summary.emptyDay")
      : t("summary.today", { dispatchedCount, count: jobCount })
  }

  return (
    <Row>
      <Icon icon={Zap} size={18} color="success" />
      <Column isFlexible>
        <AppText variant="label">{describeSummary()}</AppText>
      </Column>
      <TextButton
        label={t("rules.link")}
        onPress={() => navigation.navigate("DispatchRules")}
      />
    </Row>
  )
}
