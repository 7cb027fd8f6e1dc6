import CategoryIcon from "components/CategoryIcon/CategoryIcon"
import type { FormFieldProps } from "components/FormTextField/types"
import PickerSheet from "components/PickerSheet/PickerSheet"
import SelectField from "components/SelectField/SelectField"
import { useDisclosure } from "hooks/useDisclosure"
import { useGroupNames } from "hooks/useGroupNames"
import { type FieldValues, useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { type CategoryGroup, useCategories } from "services/api/categories"
import { groupCategories } from "utils/categorySearch"

export default function GroupsField<Values extends FieldValues, Output>({
  control,
  name,
}: FormFieldProps<Values, Output>) {
  const { t } = useTranslation("myVendors")
  const { field, fieldState } = useController({ control, name })
  const categories = useCategories()
  const { formatGroups } = useGroupNames()
  const sheet = useDisclosure()
  const selectedGroups: CategoryGroup[] = field.value

  function toggleGroup(group: CategoryGroup) {
    field.onChange(
      selectedGroups.includes(group)
        ? selectedGroups.filter((selectedGroup) => selectedGroup !== group)
        : [...selectedGroups, group]
    )
  }

  return (
    <View>
      <SelectField
        label={t("suggest.groups")}
        valueLabel={formatGroups(selectedGroups) || undefined}
        error={fieldState.error?.message}
        onPress={sheet.open}
      />
      <PickerSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t("suggest.groups")}
        query={categories}
        options={groupCategories(categories.data ?? []).map((entry) => ({
          value: entry.group,
          label: entry.name,
          keywords: entry.categories
            .flatMap(({ keywords }) => keywords)
            .join(" "),
          leading: <CategoryIcon group={entry.group} />,
        }))}
        values={selectedGroups}
        onSelect={toggleGroup}
      />
    </View>
  )
}
