import CategoryIcon from "components/CategoryIcon/CategoryIcon"
import PickerSheet, {
  type PickerOption,
} from "components/PickerSheet/PickerSheet"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import {
  type Category,
  type CategoryGroup,
  useCategories,
} from "services/api/categories"
import {
  groupCategories,
  type GroupedCategories,
  searchCategories,
} from "utils/categorySearch"
import { normalizeSearchText } from "utils/text"

const ALL_CATEGORIES = ""

/** A whole group, or one of its categories. */
export type CategoryFilter = {
  categoryGroup?: CategoryGroup
  categoryId?: string
}

type Props = SheetVisibilityProps & {
  value: CategoryFilter | null
  onChange: (value: CategoryFilter | null) => void
}

/** As a filter, the category "Plumbing" would omit the rest of its group. */
function isNamedAfterGroup({ name, groupName }: Category): boolean {
  return name === groupName
}

function createCategoryOption({
  id,
  name,
  groupName,
}: Category): PickerOption<string> {
  return {
    value: id,
    label: name,
    subtitle: groupName,
    leading: <CategoryIcon categoryId={id} tone="neutral" />,
  }
}

export default function CategoryFilterSheet({
  value,
  onChange,
  ...sheetProps
}: Props) {
  const { t } = useTranslation(["restaurant", "request"])
  const query = useCategories()
  const [searchText, setSearchText] = useState("")
  const categories = query.data ?? []
  const search = normalizeSearchText(searchText)
  const matchingCategories = search
    ? searchCategories(categories, search)
    : categories
  const matchingGroups = groupCategories(categories).filter(
    ({ name }) =>
      normalizeSearchText(name).includes(search) ||
      matchingCategories.some((category) => category.name === name)
  )

  function createGroupOption({
    group,
    name,
  }: GroupedCategories): PickerOption<string> {
    return {
      value: group,
      label: name,
      subtitle: t("request:categories.general"),
      leading: <CategoryIcon group={group} />,
    }
  }

  function handleSelect(selectedValue: string) {
    if (selectedValue === ALL_CATEGORIES) return onChange(null)
    const selectedGroup = matchingGroups.find(
      ({ group }) => group === selectedValue
    )
    onChange(
      selectedGroup
        ? { categoryGroup: selectedGroup.group }
        : { categoryId: selectedValue }
    )
  }

  return (
    <PickerSheet
      {...sheetProps}
      title={t("jobs.category")}
      options={[
        ...(search
          ? []
          : [{ value: ALL_CATEGORIES, label: t("jobs.allCategories") }]),
        ...matchingGroups.map(createGroupOption),
        ...matchingCategories
          .filter((category) => !isNamedAfterGroup(category))
          .map(createCategoryOption),
      ]}
      query={query}
      value={value?.categoryGroup ?? value?.categoryId ?? ALL_CATEGORIES}
      onSelect={handleSelect}
      onSearch={setSearchText}
    />
  )
}
