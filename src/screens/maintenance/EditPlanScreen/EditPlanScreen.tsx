import FormFallbackScreen from "components/FormFallbackScreen/FormFallbackScreen"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import PlanForm from "screens/maintenance/components/PlanForm/PlanForm"
import { usePlan } from "services/api/plans"
import { useApiWrite } from "services/api/useApiWrite"

export default function EditPlanScreen({ route }: ScreenProps<"EditPlan">) {
  const { t } = useTranslation("maintenance")
  const { planId } = route.params
  const plan = usePlan(planId)
  const updatePlan = useApiWrite("PATCH /plans/{planId}", {
    params: { path: { planId } },
  })

  if (!plan.data)
    return <FormFallbackScreen title={t("planForm.edit.title")} query={plan} />
  return (
    <PlanForm
      locationId={plan.data.locationId}
      plan={plan.data}
      onSave={updatePlan.mutate}
      isSaving={updatePlan.isPending}
    />
  )
}
