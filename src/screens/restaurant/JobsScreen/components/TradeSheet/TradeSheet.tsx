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

const ALL_TRADES = ""

/** A whole trade, or one of its services. */
export type TradeFilter = { categoryGroup?: CategoryGroup; categoryId?: string }

type Props = SheetVisibilityProps & {
  value: TradeFilter | null
  onChange: (value: TradeFilter | null) => void
}

/** As a filter, the service "Plumbing" would miss the trade's other services. */
function isNamedAfterTrade({ name, groupName }: Category): boolean {
  return name === groupName
}

function createServiceOption({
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

export default function TradeSheet({ value, onChange, ...sheetProps }: Props) {
  const { t } = useTranslation(["restaurant", "request"])
  const query = useCategories()
  const [searchText, setSearchText] = useState("")
  const categories = query.data ?? []
  const search = normalizeSearchText(searchText)
  const services = search ? searchCategories(categories, search) : categories
  const trades = groupCategories(categories).filter(
    ({ name }) =>
      normalizeSearchText(name).includes(search) ||
      services.some((service) => service.name === name)
  )

  function createTradeOption({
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
    if (selectedValue === ALL_TRADES) return onChange(null)
    const trade = trades.find(({ group }) => group === selectedValue)
    onChange(
      trade ? { categoryGroup: trade.group } : { categoryId: selectedValue }
    )
  }

  return (
    <PickerSheet
      {...sheetProps}
      title={t("jobs.category")}
      options={[
        ...(search
          ? []
          : [{ value: ALL_TRADES, label: t("jobs.allCategories") }]),
        ...trades.map(createTradeOption),
        ...services
          .filter((service) => !isNamedAfterTrade(service))
          .map(createServiceOption),
      ]}
      query={query}
      value={value?.categoryGroup ?? value?.categoryId ?? ALL_TRADES}
      onSelect={handleSelect}
      onSearch={setSearchText}
    />
  )
}
