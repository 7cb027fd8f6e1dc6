import FormPickerField from "components/FormPickerField/FormPickerField"
import type { FormFieldProps } from "components/FormTextField/types"
import { useLocationEquipment } from "hooks/useLocationEquipment"
import type { FieldValues } from "react-hook-form"
import { useTranslation } from "react-i18next"
import type { Equipment } from "services/api/equipment"

type Props<Values extends FieldValues, Output> = FormFieldProps<
  Values,
  Output
> & {
  locationId: string
  /** Shown while the selected equipment is not among the options. */
  placeholder?: string
  /** Not called when the user selects no equipment. */
  onSelect?: (equipment: Equipment) => void
}

/** The field's value is an equipment ID, or null for none. */
export default function EquipmentField<Values extends FieldValues, Output>({
  locationId,
  onSelect,
  ...fieldProps
}: Props<Values, Output>) {
  const { t } = useTranslation("maintenance")
  const equipmentQuery = useLocationEquipment(locationId)
  const options = equipmentQuery.data
    ? [
        { value: null, label: t("fields.noEquipment") },
        ...equipmentQuery.data.map((equipment) => ({
          value: equipment.id,
          label: equipment.label,
          subtitle: equipment.area,
        })),
      ]
    : []

  function handleSelect(equipmentId: string | null) {
    const equipment = equipmentQuery.data?.find(({ id }) => id === equipmentId)
    if (equipment) onSelect?.(equipment)
  }

  return (
    <FormPickerField<Values, Output, string | null>
      {...fieldProps}
      label={t("fields.equipment")}
      query={equipmentQuery}
      options={options}
      onSelect={handleSelect}
    />
  )
}
