import type { ScreenProps } from "navigation/types"
import RecommendationForm from "screens/maintenance/components/RecommendationForm/RecommendationForm"
import { useCreateRecommendation } from "services/api/recommendations"
import { useOrganisationSummary } from "services/api/organisationSummaries"

export default function NewRecommendationScreen({
  route,
}: ScreenProps<"NewRecommendation">) {
  const { locationId, orgId } = route.params
  const organisation = useOrganisationSummary(orgId)
  const createRecommendation = useCreateRecommendation(locationId)

  return (
    <RecommendationForm
      locationId={locationId}
      currency={organisation.data?.currency}
      onSave={createRecommendation.mutate}
      isSaving={createRecommendation.isPending}
    />
  )
}
