import type { ScreenProps } from "navigation/types"
import PlanForm from "screens/maintenance/components/PlanForm/PlanForm"
import { useCreatePlan } from "services/api/plans"

export default function NewPlanScreen({ route }: ScreenProps<"NewPlan">) {
  const { locationId } = route.params
  const createPlan = useCreatePlan(locationId)

  return (
    <PlanForm
      locationId={locationId}
      onSave={createPlan.mutate}
      isSaving={createPlan.isPending}
    />
  )
}
