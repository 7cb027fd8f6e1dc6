import IconTile from "components/IconTile/IconTile"
import ListRow from "components/ListRow/ListRow"
import FilePenLine from "lucide-react-native/icons/file-pen-line"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { usePagedQuery } from "services/api/pagination"

/** Links to the draft recommendations, and shows their count. */
export default function DraftQueueLink() {
  const { t } = useTranslation("maintenance")
  const navigation = useRootNavigation()
  const { data: locations, hasNextPage } = usePagedQuery(
    "/recommendations/draft-counts"
  )
  const count = locations?.reduce(
    (total, { draftCount }) => total + draftCount,
    0
  )

  function describeCount() {
    if (count === undefined) return t("drafts.hint")
    if (count === 0) return t("drafts.emptyTitle")
    return hasNextPage
      ? t("drafts.manyWaiting", { minimum: count })
      : t("drafts.waiting", { count })
  }

  return (
    <ListRow
      title={t("drafts.title")}
      subtitle={describeCount()}
      leading={
        <IconTile icon={FilePenLine} tone={count ? "warning" : "neutral"} />
      }
      onPress={() => navigation.navigate("DraftQueue")}
    />
  )
}
