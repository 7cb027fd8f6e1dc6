import CategoryPicker from "components/CategoryPicker/CategoryPicker"
import EquipmentField from "components/EquipmentField/EquipmentField"
import FormChipField from "components/FormChipField/FormChipField"
import FormDecimalField from "components/FormDecimalField/FormDecimalField"
import FormScreen, {
  type SaveCallbacks,
} from "components/FormScreen/FormScreen"
import FormSwitchField from "components/FormSwitchField/FormSwitchField"
import FormTextField from "components/FormTextField/FormTextField"
import Section from "components/Section/Section"
import { useCoordinatorCaption } from "hooks/useCoordinatorCaption"
import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import IntervalField from "screens/maintenance/components/IntervalField/IntervalField"
import VendorField from "screens/maintenance/components/VendorField/VendorField"
import { useLocation } from "services/api/locations"
import type { Recommendation } from "services/api/recommendations"
import type { RecommendationFields, useRecommendationForm } from "./schema"

const PRIORITIES = ["high", "medium", "low"] as const

type Props = {
  form: ReturnType<typeof useRecommendationForm>
  locationId: string
  currency: string | undefined
  /** Undefined when creating a recommendation. */
  recommendation?: Recommendation
  onSave: (fields: RecommendationFields, callbacks: SaveCallbacks) => void
  isSaving: boolean
}

export default function RecommendationForm({
  form,
  locationId,
  currency,
  recommendation,
  ...saveProps
}: Props) {
  const { t } = useTranslation("maintenance")
  const coordinatorCaption = useCoordinatorCaption(locationId)
  const location = useLocation(locationId).data
  const { control } = form
  const [categoryId, isRecurring] = useWatch({
    control,
    name: ["categoryId", "isRecurring"],
  })
  const mode = recommendation ? "edit" : "new"

  return (
    <FormScreen
      {...saveProps}
      title={t(`recommendationForm.${mode}.title`)}
      subtitle={coordinatorCaption ?? location?.name}
      form={form}
      saveLabel={t(`recommendationForm.${mode}.save`)}
      successMessage={t(`recommendationForm.${mode}.saved`)}
    >
      <CategoryPicker
        control={control}
        name="categoryId"
        label={t("fields.category")}
        isDisabled={mode === "edit"}
      />
      <FormTextField
        control={control}
        name="title"
        label={t("recommendationForm.title")}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus("reason")}
      />
      <FormTextField
        multiline
        control={control}
        name="reason"
        label={t("recommendationForm.reason")}
        placeholder={t("recommendationForm.reasonPlaceholder")}
        hint={t("recommendationForm.languageHint")}
      />
      <FormDecimalField
        control={control}
        name="estCost"
        label={t("recommendationForm.cost")}
        currency={currency}
      />
      <EquipmentField
        control={control}
        name="equipmentId"
        locationId={locationId}
      />
      <Section title={t("recommendationForm.priority")} gap="sm">
        <FormChipField
          control={control}
          name="priority"
          label={t("recommendationForm.priority")}
          options={PRIORITIES.map((value) => ({
            value,
            label: t(`priorities.${value}`),
          }))}
        />
      </Section>
      <FormSwitchField
        control={control}
        name="isRecurring"
        title={t("recommendationForm.recurring")}
        subtitle={t("recommendationForm.recurringHint")}
      />
      {isRecurring && (
        <>
          <IntervalField control={control} name="everyDays" />
          <VendorField
            control={control}
            name="vendorId"
            locationId={locationId}
            categoryId={categoryId}
          />
        </>
      )}
    </FormScreen>
  )
}
