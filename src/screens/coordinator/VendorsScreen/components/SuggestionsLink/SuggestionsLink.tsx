import IconTile from "components/IconTile/IconTile"
import ListRow from "components/ListRow/ListRow"
import Handshake from "lucide-react-native/icons/handshake"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { usePendingSuggestions } from "services/api/vendorPreferences"

/** Links to the pending vendor suggestions, and shows their count. */
export default function SuggestionsLink() {
  const { t } = useTranslation("myVendors")
  const navigation = useRootNavigation()
  const { data: suggestions, hasNextPage } = usePendingSuggestions()
  const total = suggestions?.length

  function describeCount() {
    if (total === undefined) return t("review.hint")
    if (total === 0) return t("review.emptyTitle")
    return t(hasNextPage ? "review.manyWaiting" : "review.waiting", { total })
  }

  return (
    <ListRow
      title={t("review.title")}
      subtitle={describeCount()}
      leading={
        <IconTile icon={Handshake} tone={total ? "warning" : "neutral"} />
      }
      onPress={() => navigation.navigate("VendorSuggestions")}
    />
  )
}
