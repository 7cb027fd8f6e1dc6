import type { ScreenProps } from "navigation/types"
import PlanForm from "screens/maintenance/components/PlanForm/PlanForm"
import { usePlanForm } from "screens/maintenance/components/PlanForm/schema"
import { useApiWrite } from "services/api/useApiWrite"

export default function NewPlanScreen({ route }: ScreenProps<"NewPlan">) {
  const { locationId, ...initialTerms } = route.params
  const createPlan = useApiWrite("POST /plans")
  const form = usePlanForm(initialTerms)

  return (
    <PlanForm
      form={form}
      locationId={locationId}
      onSave={({ nextVisitDue: nextDue, ...values }, callbacks) =>
        createPlan.mutate({ ...values, nextDue, locationId }, callbacks)
      }
      isSaving={createPlan.isPending}
    />
  )
}
