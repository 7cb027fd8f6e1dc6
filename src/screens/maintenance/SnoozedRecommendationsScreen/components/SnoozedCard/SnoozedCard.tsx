import ActionButtons from "components/ActionButtons/ActionButtons"
import IconText from "components/IconText/IconText"
import { usePermission } from "hooks/usePermission"
import AlarmClock from "lucide-react-native/icons/alarm-clock"
import { useTranslation } from "react-i18next"
import RecommendationCard from "screens/maintenance/components/RecommendationCard/RecommendationCard"
import {
  type Recommendation,
  useDecideRecommendation,
} from "services/api/recommendations"
import { showToast } from "services/toast/toast"
import { formatDate } from "utils/dateFormat"

type Props = { recommendation: Recommendation }

export default function SnoozedCard({ recommendation }: Props) {
  const { t } = useTranslation("maintenance")
  const canDecide = usePermission("decide_recommendations")
  const { id, title, snoozeUntil } = recommendation
  const decideRecommendation = useDecideRecommendation(id)

  function handleReopen() {
    decideRecommendation.mutate(
      { decision: "reopen" },
      {
        onSuccess: () =>
          showToast({ message: t("snoozed.reopened"), tone: "success" }),
      }
    )
  }

  return (
    <RecommendationCard recommendation={recommendation}>
      {snoozeUntil && (
        <IconText
          icon={AlarmClock}
          text={t("snoozed.until", {
            date: formatDate(snoozeUntil, "monthDay"),
          })}
        />
      )}
      {canDecide && (
        <ActionButtons
          isOnlineOnly
          secondary={{
            isCompact: true,
            label: t("snoozed.reopen"),
            accessibilityLabel: `${t("snoozed.reopen")}: ${title}`,
            isLoading: decideRecommendation.isPending,
            onPress: handleReopen,
          }}
        />
      )}
    </RecommendationCard>
  )
}
