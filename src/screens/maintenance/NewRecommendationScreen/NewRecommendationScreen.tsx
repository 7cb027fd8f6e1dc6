import type { ScreenProps } from "navigation/types"
import RecommendationForm from "screens/maintenance/components/RecommendationForm/RecommendationForm"
import { useCreateRecommendation } from "services/api/recommendations"
import { useRestaurant } from "services/api/restaurants"

export default function NewRecommendationScreen({
  route,
}: ScreenProps<"NewRecommendation">) {
  const { locationId, orgId } = route.params
  const restaurant = useRestaurant(orgId)
  const createRecommendation = useCreateRecommendation(locationId)

  return (
    <RecommendationForm
      locationId={locationId}
      currency={restaurant.data?.currency}
      onSave={createRecommendation.mutate}
      isSaving={createRecommendation.isPending}
    />
  )
}
