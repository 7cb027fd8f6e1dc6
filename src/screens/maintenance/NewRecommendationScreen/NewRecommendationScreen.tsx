import type { ScreenProps } from "navigation/types"
import RecommendationForm from "screens/maintenance/components/RecommendationForm/RecommendationForm"
import { useRecommendationForm } from "screens/maintenance/components/RecommendationForm/schema"
import { useRecommendationWriteOptions } from "services/api/recommendations"
import { useOrganisationSummary } from "services/api/organisationSummaries"
import { useApiWrite } from "services/api/useApiWrite"

export default function NewRecommendationScreen({
  route,
}: ScreenProps<"NewRecommendation">) {
  const { locationId, orgId } = route.params
  const organisation = useOrganisationSummary(orgId)
  const createRecommendation = useApiWrite(
    "POST /recommendations",
    useRecommendationWriteOptions()
  )
  const form = useRecommendationForm()

  return (
    <RecommendationForm
      form={form}
      locationId={locationId}
      currency={organisation.data?.currency}
      onSave={(values, callbacks) =>
        createRecommendation.mutate({ ...values, locationId }, callbacks)
      }
      isSaving={createRecommendation.isPending}
    />
  )
}
