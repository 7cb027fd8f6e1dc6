import FormFallbackScreen from "components/FormFallbackScreen/FormFallbackScreen"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import RecommendationForm from "screens/maintenance/components/RecommendationForm/RecommendationForm"
import {
  useRecommendation,
  useRecommendationWriteOptions,
} from "services/api/recommendations"
import { useApiWrite } from "services/api/useApiWrite"

export default function EditRecommendationScreen({
  route,
}: ScreenProps<"EditRecommendation">) {
  const { t } = useTranslation("maintenance")
  const { recommendationId } = route.params
  const recommendation = useRecommendation(recommendationId)
  const updateRecommendation = useApiWrite(
    "PATCH /recommendations/{recommendationId}",
    {
      ...useRecommendationWriteOptions(),
      params: { path: { recommendationId } },
    }
  )

  if (!recommendation.data) {
    return (
      <FormFallbackScreen
        title={t("recommendationForm.edit.title")}
        query={recommendation}
      />
    )
  }
  return (
    <RecommendationForm
      locationId={recommendation.data.locationId}
      currency={recommendation.data.currency}
      recommendation={recommendation.data}
      onSave={updateRecommendation.mutate}
      isSaving={updateRecommendation.isPending}
    />
  )
}
