import type { ButtonProps } from "components/Button/Button"
import IconText from "components/IconText/IconText"
import { usePermission } from "hooks/usePermission"
import Clock from "lucide-react-native/icons/clock"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import CardActions from "screens/maintenance/components/CardActions/CardActions"
import {
  getTerms,
  type Recommendation,
  useDecideRecommendation,
} from "services/api/recommendations"
import { useQueuedRequests } from "services/outbox/useOutboxItems"
import { showToast } from "services/toast/toast"

type Props = {
  recommendation: Recommendation
  onAcceptPlan: (recommendation: Recommendation) => void
}

export default function DecisionActions({
  recommendation,
  onAcceptPlan,
}: Props) {
  const { t } = useTranslation(["maintenance", "common"])
  const navigation = useRootNavigation()
  const canDecide = usePermission("decide_recommendations")
  const { id, title, reason } = recommendation
  const decideRecommendation = useDecideRecommendation(id)
  const pendingDecision = decideRecommendation.isPending
    ? decideRecommendation.variables.decision
    : null
  const isRequestQueued = useQueuedRequests().some(
    ({ body }) => body.recommendationId === id
  )

  function openRequest() {
    navigation.navigate("RequestService", {
      recommendationId: id,
      locationId: recommendation.locationId,
      categoryId: recommendation.categoryId,
      equipmentId: recommendation.equipmentId ?? undefined,
      description: `${title}\n${reason}`,
    })
  }

  function buildUndoableButton(decision: "snooze" | "dismiss"): ButtonProps {
    const toast = {
      message: t(`decisions.${decision}.done`),
      action: {
        label: t("common:actions.undo"),
        onPress: () => decideRecommendation.mutate({ decision: "reopen" }),
      },
    }
    return {
      label: t(`decisions.${decision}.label`),
      isLoading: pendingDecision === decision,
      onPress: () =>
        decideRecommendation.mutate(
          { decision },
          { onSuccess: () => showToast(toast) }
        ),
    }
  }

  function buildButtons() {
    if (recommendation.isRequestPending) {
      return [
        {
          label: t("decisions.finishRequest"),
          onPress: openRequest,
          isEnabledOffline: true,
        },
      ]
    }
    const acceptButton = recommendation.everyDays
      ? {
          label: t("decisions.acceptPlan"),
          onPress: () => onAcceptPlan(recommendation),
        }
      : {
          label: t("decisions.accept"),
          isIrreversible: true,
          actionKey: `${id} ${recommendation.estCost}`,
          isLoading: pendingDecision === "accept",
          onPress: () =>
            decideRecommendation.mutate(
              { decision: "accept", expectedValues: getTerms(recommendation) },
              { onSuccess: openRequest }
            ),
        }
    return [
      acceptButton,
      { ...buildUndoableButton("snooze"), variant: "secondary" as const },
    ]
  }

  if (!canDecide) {
    const key = recommendation.isRequestPending
      ? "decisions.requestPending"
      : "decisions.approverOnly"
    return <IconText icon={Clock} text={t(key)} />
  }
  if (isRequestQueued)
    return <IconText icon={Clock} text={t("decisions.requestQueued")} />
  return (
    <CardActions
      title={title}
      buttons={buildButtons()}
      removal={buildUndoableButton("dismiss")}
    />
  )
}
