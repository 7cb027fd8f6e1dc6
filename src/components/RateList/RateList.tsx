import CategoryIcon from "components/CategoryIcon/CategoryIcon"
import ListRow from "components/ListRow/ListRow"
import QueryView from "components/QueryView/QueryView"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useCategories } from "services/api/categories"
import type { RateCard } from "services/api/rateCards"
import { formatRates, groupRateCards, type RateSet } from "utils/rates"

type Props = {
  rateCards: readonly RateCard[]
  /** Makes each row pressable. Receives the rate cards that the row groups. */
  onEdit?: (rateCards: RateCard[]) => void
}

/** Renders one row for each `RateSet` of `rateCards`. */
export default function RateList({ rateCards, onEdit }: Props) {
  const { t } = useTranslation("coordinator")
  const catalog = useCategories()

  function renderRow({
    key,
    group,
    rates,
    categories,
    rateCards: cards,
  }: RateSet) {
    const onlyCategory = categories.length === 1 ? categories[0] : undefined
    const isPartial =
      !onlyCategory && categories.length < group.categories.length
    const lines = [formatRates(rates)]
    if (isPartial) lines.push(categories.map(({ name }) => name).join(", "))
    const groupTitle = t(isPartial ? "rates.partOfGroup" : "rates.wholeGroup", {
      group: group.name,
      categoryCount: categories.length,
    })

    return (
      <ListRow
        key={key}
        title={onlyCategory?.name ?? groupTitle}
        subtitle={lines.join("\n")}
        leading={
          <CategoryIcon group={group.group} categoryId={onlyCategory?.id} />
        }
        onPress={onEdit && (() => onEdit(cards))}
      />
    )
  }

  return (
    <QueryView query={catalog} isCompact>
      {(categories) => (
        <View>{groupRateCards(rateCards, categories).map(renderRow)}</View>
      )}
    </QueryView>
  )
}
