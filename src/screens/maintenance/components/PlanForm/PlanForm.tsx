import CategoryPicker from "components/CategoryPicker/CategoryPicker"
import EquipmentField from "components/EquipmentField/EquipmentField"
import FormDateField from "components/FormDateField/FormDateField"
import FormScreen, {
  type SaveCallbacks,
} from "components/FormScreen/FormScreen"
import FormTextField from "components/FormTextField/FormTextField"
import { useCoordinatorCaption } from "hooks/useCoordinatorCaption"
import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import IntervalField from "screens/maintenance/components/IntervalField/IntervalField"
import VendorField from "screens/maintenance/components/VendorField/VendorField"
import { useLocation } from "services/api/locations"
import type { Plan } from "services/api/plans"
import { getToday } from "utils/dates"
import { type PlanFields, type usePlanForm } from "./schema"

type Props = {
  form: ReturnType<typeof usePlanForm>
  locationId: string
  /** Undefined when creating a plan. */
  plan?: Plan
  onSave: (fields: PlanFields, callbacks: SaveCallbacks) => void
  isSaving: boolean
}

export default function PlanForm({
  form,
  locationId,
  plan,
  ...saveProps
}: Props) {
  const { t } = useTranslation("maintenance")
  const coordinatorCaption = useCoordinatorCaption(locationId)
  const location = useLocation(locationId).data
  const { control } = form
  const categoryId = useWatch({ control, name: "categoryId" })
  const mode = plan ? "edit" : "new"

  return (
    <FormScreen
      {...saveProps}
      title={t(`planForm.${mode}.title`)}
      subtitle={coordinatorCaption ?? location?.name}
      form={form}
      saveLabel={t(`planForm.${mode}.save`)}
      successMessage={t(`planForm.${mode}.saved`)}
    >
      <CategoryPicker
        control={control}
        name="categoryId"
        label={t("fields.category")}
      />
      <VendorField
        control={control}
        name="vendorId"
        locationId={locationId}
        categoryId={categoryId}
      />
      <IntervalField control={control} name="everyDays" />
      <FormDateField
        control={control}
        name="nextVisitDue"
        label={t(`planForm.${mode}.dueDate`)}
        hint={t(`planForm.${mode}.dueDateHint`)}
        minDate={getToday(location?.timezone)}
      />
      <EquipmentField
        control={control}
        name="equipmentId"
        locationId={locationId}
      />
      <FormTextField
        multiline
        control={control}
        name="description"
        label={t("planForm.description")}
        placeholder={t("planForm.descriptionPlaceholder")}
      />
    </FormScreen>
  )
}
