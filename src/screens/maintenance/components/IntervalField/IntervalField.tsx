import ChipGroup from "components/ChipGroup/ChipGroup"
import Column from "components/Column/Column"
import FormTextField from "components/FormTextField/FormTextField"
import type { FormFieldProps } from "components/FormTextField/types"
import { type FieldValues, useController } from "react-hook-form"
import { useTranslation } from "react-i18next"

const PRESET_DAYS = [7, 30, 90, 180, 365]

/** The field's value is the raw text. `intervalSchema` parses it on submit. */
export default function IntervalField<Values extends FieldValues, Output>({
  control,
  name,
}: FormFieldProps<Values, Output>) {
  const { t } = useTranslation("maintenance")
  const { field } = useController({ control, name })

  return (
    <Column gap="xs">
      <FormTextField
        selectTextOnFocus
        control={control}
        name={name}
        label={t("fields.interval")}
        inputMode="numeric"
      />
      <ChipGroup
        label={t("fields.intervalPresets")}
        columnCount={PRESET_DAYS.length}
        options={PRESET_DAYS.map((days) => ({
          value: String(days),
          label: String(days),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Column>
  )
}
