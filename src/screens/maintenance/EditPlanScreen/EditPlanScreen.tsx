import FormFallbackScreen from "components/FormFallbackScreen/FormFallbackScreen"
import { useEdit } from "hooks/useEdit"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import PlanForm from "screens/maintenance/components/PlanForm/PlanForm"
import {
  getPlanValues,
  usePlanForm,
} from "screens/maintenance/components/PlanForm/schema"
import { usePlan } from "services/api/plans"
import { useApiWrite } from "services/api/useApiWrite"
import { formatDate } from "utils/dateFormat"

export default function EditPlanScreen({ route }: ScreenProps<"EditPlan">) {
  const { t } = useTranslation("maintenance")
  const { planId } = route.params
  const plan = usePlan(planId)
  const updatePlan = useApiWrite("PATCH /plans/{planId}", {
    params: { path: { planId } },
  })
  const form = usePlanForm(plan.data)
  const saveEdit = useEdit({
    form,
    record: plan.data,
    getValues: getPlanValues,
    getValueLabels: (latestPlan) => ({
      categoryId: latestPlan.categoryName,
      vendorId: latestPlan.vendorName,
      nextVisitDue: formatDate(latestPlan.nextVisitDue),
      equipmentId: latestPlan.equipmentLabel,
    }),
    mutation: updatePlan,
  })

  if (!plan.data)
    return <FormFallbackScreen title={t("planForm.edit.title")} query={plan} />
  return (
    <PlanForm
      form={form}
      locationId={plan.data.locationId}
      plan={plan.data}
      onSave={saveEdit}
      isSaving={updatePlan.isPending}
    />
  )
}
