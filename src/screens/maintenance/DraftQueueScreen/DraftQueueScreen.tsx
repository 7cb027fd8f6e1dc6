import Avatar from "components/Avatar/Avatar"
import EmptyState from "components/EmptyState/EmptyState"
import Header from "components/Header/Header"
import IconButton from "components/IconButton/IconButton"
import ListRow from "components/ListRow/ListRow"
import PagedList from "components/PagedList/PagedList"
import Screen from "components/Screen/Screen"
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { usePagedQuery } from "services/api/pagination"
import type { Schemas } from "services/api/types"
import { joinDetails } from "utils/text"

export default function DraftQueueScreen({
  navigation,
}: ScreenProps<"DraftQueue">) {
  const { t } = useTranslation("maintenance")
  const counts = usePagedQuery("/recommendations/draft-counts")

  function renderLocation({
    locationId,
    locationName,
    organisationName,
    draftCount,
    highPriorityCount,
  }: Schemas["DraftCount"]) {
    return (
      <ListRow
        title={joinDetails([organisationName, locationName])}
        status={
          highPriorityCount > 0
            ? t("drafts.highPriority", { total: highPriorityCount })
            : undefined
        }
        statusColor="warning"
        subtitle={t("drafts.waiting", { count: draftCount })}
        leading={<Avatar name={organisationName} />}
        onPress={() =>
          navigation.navigate("LocationMaintenance", { locationId })
        }
      />
    )
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t("drafts.title")}
          trailing={
            <IconButton
              icon={SlidersHorizontal}
              label={t("rules.title")}
              onPress={() => navigation.navigate("MaintenanceRules")}
            />
          }
        />
      }
    >
      <PagedList
        query={counts}
        items={counts.data}
        keyExtractor={(row) => row.locationId}
        renderItem={({ item }) => renderLocation(item)}
        empty={
          <EmptyState
            illustration="inbox"
            title={t("drafts.emptyTitle")}
            message={t("drafts.emptyMessage")}
          />
        }
      />
    </Screen>
  )
}
