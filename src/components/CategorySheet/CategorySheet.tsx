import CategoryIcon from "components/CategoryIcon/CategoryIcon"
import PickerSheet, {
  type PickerOption,
} from "components/PickerSheet/PickerSheet"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { type Category, useCategories } from "services/api/categories"
import { groupCategories, searchCategories } from "utils/categorySearch"

type Props = SheetVisibilityProps & {
  title: string
  /** Adds checkboxes, and a row that selects each whole group. */
  isMultiple?: boolean
  selectedIds: readonly string[]
  onChange: (categoryIds: string[]) => void
  footer?: ReactNode
}

function createOption({ id, name, groupName }: Category): PickerOption<string> {
  return {
    value: id,
    label: name,
    subtitle: groupName,
    leading: <CategoryIcon categoryId={id} tone="neutral" />,
  }
}

export default function CategorySheet({
  isMultiple = false,
  selectedIds,
  onChange,
  ...sheetProps
}: Props) {
  const { t } = useTranslation("request")
  const query = useCategories()
  const [searchText, setSearchText] = useState("")
  const categories = query.data ?? []
  const groups = groupCategories(categories)
  const selectedValues = [
    ...selectedIds,
    ...groups
      .filter((group) =>
        group.categories.every(({ id }) => selectedIds.includes(id))
      )
      .map(({ group }) => group),
  ]

  function listOptions(): PickerOption<string>[] {
    if (searchText.trim())
      return searchCategories(categories, searchText).map(createOption)
    if (!isMultiple) return categories.map(createOption)
    return groups.flatMap(({ group, name, categories: members }) => [
      {
        value: group,
        label: t("categories.wholeGroup", { group: name }),
        subtitle: t("categories.count", { count: members.length }),
        leading: <CategoryIcon group={group} />,
      },
      ...members.map(createOption),
    ])
  }

  function handleToggle(value: string) {
    const members = groups.find(({ group }) => group === value)?.categories
    const toggledIds = members?.map(({ id }) => id) ?? [value]
    const otherIds = selectedIds.filter((id) => !toggledIds.includes(id))
    onChange(
      selectedValues.includes(value) ? otherIds : [...otherIds, ...toggledIds]
    )
  }

  return (
    <PickerSheet
      {...sheetProps}
      options={listOptions()}
      query={query}
      value={selectedIds[0]}
      values={isMultiple ? selectedValues : undefined}
      onSelect={isMultiple ? handleToggle : (id) => onChange([id])}
      onSearch={setSearchText}
    />
  )
}
