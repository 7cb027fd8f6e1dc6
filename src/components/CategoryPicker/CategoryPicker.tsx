import CategorySheet from "components/CategorySheet/CategorySheet"
import SelectField from "components/SelectField/SelectField"
import type { FormFieldProps } from "components/FormTextField/types"
import { useDisclosure } from "hooks/useDisclosure"
import { type FieldValues, useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useCategory } from "services/api/categories"

type Props<Values extends FieldValues, Output> = FormFieldProps<
  Values,
  Output
> & {
  label: string
  hint?: string
  /** The field holds a list of IDs instead of one ID. */
  isMultiple?: boolean
  isDisabled?: boolean
  /** Returns the `suggestionText` for `CategorySheet`. */
  getSuggestionText?: () => string
}

export default function CategoryPicker<Values extends FieldValues, Output>({
  control,
  name,
  isMultiple = false,
  getSuggestionText,
  ...fieldProps
}: Props<Values, Output>) {
  const { t } = useTranslation("request")
  const { field, fieldState } = useController({ control, name })
  const sheet = useDisclosure()
  const selectedIds: string[] = isMultiple ? field.value : [field.value]
  const firstCategory = useCategory(selectedIds[0])

  return (
    <View>
      <SelectField
        {...fieldProps}
        valueLabel={
          selectedIds.length > 1
            ? t("categories.count", { count: selectedIds.length })
            : firstCategory?.name
        }
        error={fieldState.error?.message}
        onPress={sheet.open}
      />
      <CategorySheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={fieldProps.label}
        isMultiple={isMultiple}
        selectedIds={selectedIds}
        suggestionText={getSuggestionText?.()}
        onChange={(ids) => field.onChange(isMultiple ? ids : ids[0])}
      />
    </View>
  )
}
