import FormFallbackScreen from "components/FormFallbackScreen/FormFallbackScreen"
import { useEdit } from "hooks/useEdit"
import { useLocationEquipment } from "hooks/useLocationEquipment"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import RecommendationForm from "screens/maintenance/components/RecommendationForm/RecommendationForm"
import {
  getRecommendationValues,
  useRecommendationForm,
} from "screens/maintenance/components/RecommendationForm/schema"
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
  const equipment = useLocationEquipment(recommendation.data?.locationId ?? "")
  const form = useRecommendationForm(recommendation.data)
  const saveEdit = useEdit({
    form,
    record: recommendation.data,
    getValues: getRecommendationValues,
    getValueLabels: ({ equipmentId, priority, vendorName }) => ({
      equipmentId: equipment.data?.find(({ id }) => id === equipmentId)?.label,
      priority: t(`priorities.${priority}`),
      vendorId: vendorName,
    }),
    mutation: updateRecommendation,
  })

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
      form={form}
      locationId={recommendation.data.locationId}
      currency={recommendation.data.currency}
      recommendation={recommendation.data}
      onSave={saveEdit}
      isSaving={updateRecommendation.isPending}
    />
  )
}
