import EmptyState from "components/EmptyState/EmptyState"
import Header from "components/Header/Header"
import PagedList from "components/PagedList/PagedList"
import Screen from "components/Screen/Screen"
import { useTranslation } from "react-i18next"
import { useLocations } from "services/api/locations"
import { usePagedQuery } from "services/api/pagination"
import ChangeRow from "./components/ChangeRow/ChangeRow"

export default function ChangeLogScreen() {
  const { t } = useTranslation("account")
  // No socket event reports another member's change.
  const entries = usePagedQuery("/change-log", { staleTime: 0 })
  const locations = useLocations({ includeArchived: true }).data ?? []

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t("changeLog.title")}
          subtitle={t("changeLog.subtitle")}
        />
      }
    >
      <PagedList
        query={entries}
        items={entries.data}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => (
          <ChangeRow entry={item} locations={locations} />
        )}
        empty={
          <EmptyState
            illustration="team"
            title={t("changeLog.emptyTitle")}
            message={t("changeLog.emptyMessage")}
          />
        }
      />
    </Screen>
  )
}
