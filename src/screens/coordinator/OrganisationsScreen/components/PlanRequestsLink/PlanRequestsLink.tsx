import IconTile from "components/IconTile/IconTile"
import ListRow from "components/ListRow/ListRow"
import CalendarPlus from "lucide-react-native/icons/calendar-plus"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { usePendingPlanRequests } from "services/api/plans"

/** Links to the pending plan requests, if there are any. */
export default function PlanRequestsLink() {
  const { t } = useTranslation("planRequests")
  const navigation = useRootNavigation()
  const { data: planRequests, hasNextPage } = usePendingPlanRequests()

  if (!planRequests?.length) return null
  return (
    <ListRow
      title={t("review.title")}
      subtitle={t(hasNextPage ? "review.manyWaiting" : "review.waiting", {
        total: planRequests.length,
      })}
      leading={<IconTile icon={CalendarPlus} tone="warning" />}
      onPress={() => navigation.navigate("PlanRequests")}
    />
  )
}
