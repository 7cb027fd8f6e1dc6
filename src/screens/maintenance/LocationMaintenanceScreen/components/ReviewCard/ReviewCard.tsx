import type { ButtonProps } from "components/Button/Button"
import IconText from "components/IconText/IconText"
import Notice from "components/Notice/Notice"
import AlarmClock from "lucide-react-native/icons/alarm-clock"
import Clock from "lucide-react-native/icons/clock"
import Truck from "lucide-react-native/icons/truck"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import CardActions from "screens/maintenance/components/CardActions/CardActions"
import RecommendationCard from "screens/maintenance/components/RecommendationCard/RecommendationCard"
import {
  getTerms,
  type Recommendation,
  useReviewRecommendation,
} from "services/api/recommendations"
import { showToast } from "services/toast/toast"
import { formatDate } from "utils/dateFormat"

type Props = {
  recommendation: Recommendation
  onDiscard: (recommendation: Recommendation) => void
}

export default function ReviewCard({ recommendation, onDiscard }: Props) {
  const { t } = useTranslation(["maintenance", "common"])
  const navigation = useRootNavigation()
  const { id: recommendationId, snoozeUntil, vendorName } = recommendation
  const publish = useReviewRecommendation(recommendationId)
  const isDraft = recommendation.status === "draft"
  const hasCost = recommendation.estCost !== null

  const publishButton = {
    label: t("review.publish"),
    isIrreversible: true,
    actionKey: `${recommendationId} ${recommendation.estCost}`,
    isLoading: publish.isPending,
    onPress: () =>
      publish.mutate(
        { decision: "publish", expectedValues: getTerms(recommendation) },
        {
          onSuccess: () =>
            showToast({
              message: t("recommendationForm.new.saved"),
              tone: "success",
            }),
        }
      ),
  }
  const editButton: ButtonProps = {
    label: t("common:actions.edit"),
    variant: "secondary",
    onPress: () =>
      navigation.navigate("EditRecommendation", { recommendationId }),
  }

  return (
    <RecommendationCard hidesLocation recommendation={recommendation}>
      {vendorName ? <IconText icon={Truck} text={vendorName} /> : null}
      {snoozeUntil && (
        <IconText
          icon={AlarmClock}
          text={t("snoozed.until", {
            date: formatDate(snoozeUntil, "monthDay"),
          })}
        />
      )}
      {!hasCost && <Notice tone="warning" message={t("review.noLocalRates")} />}
      {recommendation.isRequestPending ? (
        <IconText icon={Clock} text={t("decisions.requestPending")} />
      ) : (
        <CardActions
          title={recommendation.title}
          buttons={
            isDraft && hasCost ? [publishButton, editButton] : [editButton]
          }
          removal={{
            label: t(
              isDraft ? "review.discard.label" : "review.withdraw.label"
            ),
            onPress: () => onDiscard(recommendation),
          }}
        />
      )}
    </RecommendationCard>
  )
}
