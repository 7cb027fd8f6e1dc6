import CategoryIcon from "components/CategoryIcon/CategoryIcon"
import PickerSheet, {
  type PickerOption,
} from "components/PickerSheet/PickerSheet"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { type Category, useCategories } from "services/api/categories"
import {
  groupCategories,
  type GroupedCategories,
  isGeneralCategory,
  searchCategories,
} from "utils/categorySearch"
import { normalizeSearchText } from "utils/text"

type Props = SheetVisibilityProps & {
  title: string
  /** Adds checkboxes, and a row that selects each whole group. */
  isMultiple?: boolean
  selectedIds: readonly string[]
  onChange: (categoryIds: string[]) => void
  /** Categories that match this text, such as an equipment label, are listed first. */
  suggestionText?: string
}

function createOption({ id, name, groupName }: Category): PickerOption<string> {
  return {
    value: id,
    label: name,
    subtitle: name === groupName ? undefined : groupName,
    leading: <CategoryIcon categoryId={id} tone="neutral" />,
  }
}

export default function CategorySheet({
  isMultiple = false,
  selectedIds,
  onChange,
  suggestionText = "",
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

  function createGroupedOption(category: Category): PickerOption<string> {
    return createOption(
      isGeneralCategory(category)
        ? { ...category, name: t("categories.other") }
        : category
    )
  }

  function listGroupOptions({
    group,
    name,
    categories: members,
  }: GroupedCategories): PickerOption<string>[] {
    return [
      {
        value: group,
        label: t("categories.wholeGroup", { group: name }),
        subtitle: t("categories.count", { count: members.length }),
        leading: <CategoryIcon group={group} />,
      },
      ...members.map(createGroupedOption),
    ]
  }

  function listSearchOptions(): PickerOption<string>[] {
    const matchingGroups = groups.filter(
      ({ name }) =>
        isMultiple &&
        normalizeSearchText(name).startsWith(normalizeSearchText(searchText))
    )
    const otherMatches = searchCategories(categories, searchText).filter(
      (category) =>
        matchingGroups.every(({ group }) => group !== category.group)
    )
    return [
      ...matchingGroups.flatMap(listGroupOptions),
      ...otherMatches.map(createOption),
    ]
  }

  function listOptions(): PickerOption<string>[] {
    if (searchText.trim()) return listSearchOptions()
    if (isMultiple) return groups.flatMap(listGroupOptions)
    const suggestions = suggestionText
      ? searchCategories(categories, suggestionText)
      : []
    const otherCategories = groups
      .flatMap((group) => group.categories)
      .filter((category) => !suggestions.includes(category))
    return [
      ...suggestions.map(createOption),
      ...otherCategories.map(createGroupedOption),
    ]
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
      onSelect={isMultiple ? handleToggle : (value) => onChange([value])}
      onSearch={setSearchText}
    />
  )
}
