import { zodResolver } from "@hookform/resolvers/zod"
import CategoryPicker from "components/CategoryPicker/CategoryPicker"
import FormTextField from "components/FormTextField/FormTextField"
import Sheet from "components/Sheet/Sheet"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { type Equipment, useCreateEquipment } from "services/api/equipment"
import { createChoiceSchema, createTextSchema } from "utils/validation"
import { z } from "zod/v3"

const schema = z.object({
  label: createTextSchema({ max: 120 }),
  categoryId: createChoiceSchema(),
  area: createTextSchema({ min: 0, max: 120 }),
})

type Props = {
  isOpen: boolean
  onClose: () => void
  locationId: string
  suggestedCategoryId?: string
  /** Called after the sheet is dismissed. */
  onAdded: (equipment: Equipment) => void
}

export default function AddEquipmentSheet({
  isOpen,
  onClose,
  locationId,
  suggestedCategoryId = "",
  onAdded,
}: Props) {
  const { t } = useTranslation("request")
  const createEquipment = useCreateEquipment({ showsErrorInline: true })
  const { control, getValues, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    values: { label: "", categoryId: suggestedCategoryId, area: "" },
    resetOptions: { keepDirtyValues: true },
  })

  const handleAdd = handleSubmit((values) =>
    createEquipment.mutate({ ...values, locationId }, { onSuccess: onClose })
  )

  function handleDismissed() {
    if (createEquipment.data) onAdded(createEquipment.data)
    createEquipment.reset()
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onDismissed={handleDismissed}
      title={t("categoryStep.addEquipment")}
      error={createEquipment.error}
      isOnlineOnly
      primary={{
        label: t("equipment.submit"),
        onPress: handleAdd,
        isLoading: createEquipment.isPending,
        isDisabled: createEquipment.isSuccess,
      }}
    >
      <FormTextField
        control={control}
        name="label"
        label={t("equipment.name")}
        placeholder={t("equipment.namePlaceholder")}
      />
      <CategoryPicker
        control={control}
        name="categoryId"
        label={t("categories.label")}
        getSuggestionText={() => getValues("label")}
      />
      <FormTextField
        control={control}
        name="area"
        label={t("equipment.area")}
        placeholder={t("equipment.areaPlaceholder")}
      />
    </Sheet>
  )
}
