import CategoryIcon from "components/CategoryIcon/CategoryIcon"
import EmptyState from "components/EmptyState/EmptyState"
import Header from "components/Header/Header"
import ListRow from "components/ListRow/ListRow"
import PagedList from "components/PagedList/PagedList"
import Screen from "components/Screen/Screen"
import { useGroupNames } from "hooks/useGroupNames"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { getTimeZone } from "react-native-localize"
import {
  usePendingSuggestions,
  type VendorSuggestion,
} from "services/api/vendorPreferences"
import { formatDay } from "utils/dateFormat"
import { getZonedDate } from "utils/dates"
import { joinDetails } from "utils/text"

export default function VendorSuggestionsScreen({
  navigation,
}: ScreenProps<"VendorSuggestions">) {
  const { t } = useTranslation("myVendors")
  const { formatGroups } = useGroupNames()
  const suggestions = usePendingSuggestions()

  function renderRow({ item }: { item: VendorSuggestion }) {
    return (
      <ListRow
        title={item.name}
        subtitle={joinDetails([
          formatGroups(item.categoryGroups),
          item.organisationName,
          formatDay(getZonedDate(item.createdAt, getTimeZone())),
        ])}
        leading={<CategoryIcon group={item.categoryGroups[0]} />}
        onPress={() =>
          navigation.navigate("VendorSuggestion", { suggestionId: item.id })
        }
      />
    )
  }

  return (
    <Screen isScrollable={false} header={<Header title={t("review.title")} />}>
      <PagedList
        query={suggestions}
        items={suggestions.data}
        keyExtractor={(suggestion) => suggestion.id}
        renderItem={renderRow}
        empty={
          <EmptyState
            illustration="inbox"
            title={t("review.emptyTitle")}
            message={t("review.emptyMessage")}
          />
        }
      />
    </Screen>
  )
}
